import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is visible and enabled, then presses it. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** By label, because a tab's role is `button` on iOS and `tab` on Android. */
export async function pressTab(
  name: 'Home' | 'Guide' | 'Activity' | 'Account',
): Promise<void> {
  fireEvent.press(
    await screen.findByLabelText(new RegExp(`^${name}(, \\d+ unread)?$`)),
  );
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
