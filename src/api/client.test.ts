import { onlineManager } from '@tanstack/react-query';

import { configureApiClient } from './client';
import { connectionState } from './connectionState';
import { listModels } from './generated';

function loseNetwork() {
  onlineManager.setOnline(false);
  connectionState.set('disconnected');
}

function sendRequest(beforeResponse = () => {}) {
  return listModels({
    adapter: async config => {
      beforeResponse();
      return { config, status: 200, statusText: 'OK', headers: {}, data: [] };
    },
  });
}

beforeEach(() => {
  onlineManager.setOnline(true);
  configureApiClient({
    apiUrl: 'http://localhost',
    token: null,
    onSessionExpired: jest.fn(),
  });
});

test('stays disconnected after a response to a request from before the network loss', async () => {
  await sendRequest(loseNetwork);

  expect(connectionState.get()).toBe('disconnected');
});

test('reconnects when a request succeeds although the phone reports no network', async () => {
  loseNetwork();

  await sendRequest();

  expect(connectionState.get()).toBe('connected');
});
