import {
  createFakePushGateway,
  type FakePushGateway,
} from '../fakes/pushGateway';
import { renderApp } from './renderApp';
import { getStack, type TestUser } from './stack/getStack';
import { waitUntil } from './waitUntil';

/** Launches the app on a phone that receives the server's pushes. */
export async function renderAppWithPush(
  user: TestUser,
  pushGateway: FakePushGateway = createFakePushGateway(),
) {
  const stack = await getStack();
  stack.onPush(pushGateway.send);
  const app = await renderApp({ user, services: { pushGateway } });
  await waitUntil(
    async () =>
      app.answeredPaths.includes('/push-token') && app.getOpenStreamCount() > 0,
    {
      description: 'the push token registration and the event stream',
    },
  );
  return { app, pushGateway };
}
