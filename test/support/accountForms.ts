import { fireEvent, screen } from '@testing-library/react-native';

import { createHttpClient } from '../../dev/simulator/httpClient';
import { fillField } from './interactions';
import { getStack } from './stack/getStack';

/** Types each value into the field with that label, then presses the button. */
export async function submitForm(
  buttonName: string,
  valuesByLabel: Record<string, string>,
) {
  const button = await screen.findByRole('button', { name: buttonName });
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fillField(label, value);
  }
  fireEvent.press(button);
}

/** The HTTP status of a sign-in sent directly to the server. */
export async function getSignInStatus(email: string, password: string) {
  const { apiUrl } = await getStack();
  const response = await createHttpClient(apiUrl).post(
    '/auth/sign-in',
    { email, password },
    { validateStatus: null },
  );
  return response.status;
}
