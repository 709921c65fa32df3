import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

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

it('stays disconnected after a response to a request from before the network loss', async () => {
  await sendRequest(loseNetwork);

  expect(connectionState.get()).toBe('disconnected');
});

it('stays disconnected after a refusal of a request from before the network loss', async () => {
  const request = listModels({
    adapter: async config => {
      loseNetwork();
      const data = { code: 'notFound', message: '' };
      throw new AxiosError('', undefined, config, {}, { status: 404, data });
    },
  });

  await expect(request).rejects.toMatchObject({ code: 'notFound' });

  expect(connectionState.get()).toBe('disconnected');
});

it('reconnects when a request succeeds although the phone reports no network', async () => {
  loseNetwork();

  await sendRequest();

  expect(connectionState.get()).toBe('connected');
});
