import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is visible and enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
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
