import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByRole>;

/** Queries again after the wait, because `fireEvent` ignores an element that has remounted since. */
async function interactWithElement(
  getElement: () => Element,
  interact: (element: Element) => void,
): Promise<void> {
  await waitFor(getElement);
  interact(getElement());
}

/** Waits until the control is visible and enabled, then presses it. */
export function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  return interactWithElement(
    () => screen.getByRole(role, { name, disabled: false }),
    fireEvent.press,
  );
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** By label, because a tab's role is `button` on iOS and `tab` on Android. */
export function pressTab(
  name: 'Home' | 'Guide' | 'Activity' | 'Account',
): Promise<void> {
  return interactWithElement(
    () => screen.getByLabelText(new RegExp(`^${name}(, \\d+ unread)?$`)),
    fireEvent.press,
  );
}

export function fillField(label: string, text: string): Promise<void> {
  return interactWithElement(
    () => screen.getByLabelText(label),
    field => fireEvent.changeText(field, text),
  );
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
