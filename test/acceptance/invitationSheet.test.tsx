import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

async function openInvitationSheet() {
  const stack = await getStack();
  const household = await stack.createHousehold();
  const { owner, appliance } = household;
  await stack.addMember(household);
  const app = await renderApp({ user: owner });
  await screen.findByText('Ready');
  app.navigate('Members', { applianceId: appliance.id });
  await pressButton('Invite someone');
  const code = (await screen.findByText(/^\w{4}-\w{4}$/)).props.children;
  return {
    stack,
    owner,
    code,
    path: `/appliances/${appliance.id}/invitations`,
  };
}

it('names the user who joined with the code', async () => {
  const { stack, code } = await openInvitationSheet();
  const invitee = await stack.createUser({ displayName: 'Kim' });

  await invitee.api.post('/invitations/accept', { code });

  expect(await screen.findByText('Kim joined')).toBeVisible();
  expect(screen.queryByText(code)).not.toBeOnTheScreen();
  expect(screen.queryByText('Share invitation')).not.toBeOnTheScreen();
});

it('withdraws a code that another session revoked', async () => {
  const { owner, code, path } = await openInvitationSheet();
  const [{ id }] = (await owner.api.get(path)).data;

  await owner.api.delete(`${path}/${id}`);

  expect(await screen.findByText('This code no longer works')).toBeVisible();
  expect(screen.queryByText(code)).not.toBeOnTheScreen();
});
