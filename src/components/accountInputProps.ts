import type { ReturnKeyTypeOptions } from 'react-native';

import { MIN_PASSWORD_LENGTH } from '../utils/accountFields';
import type { TextFieldProps } from './ui/TextField';

export const nameInputProps: TextFieldProps = {
  label: 'Name',
  icon: 'person-outline',
  hint: 'Your household sees this name.',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const emailInputProps: TextFieldProps = {
  label: 'Email',
  icon: 'mail-outline',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the field of this type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const currentPasswordInputProps: TextFieldProps = {
  label: 'Password',
  icon: 'lock-closed-outline',
  isPassword: true,
  autoComplete: 'current-password',
};

export const newPasswordInputProps: TextFieldProps = {
  label: 'New password',
  icon: 'lock-closed-outline',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
};

/** Return moves to the next field and keeps the keyboard open. */
export function getNextKeyProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}

/** Return submits the form, except while its request is pending. */
export function getSubmitKeyProps(
  submitForm: () => void,
  { isPending }: { isPending: boolean },
  returnKeyType: ReturnKeyTypeOptions = 'go',
) {
  return {
    returnKeyType,
    onSubmitEditing() {
      if (!isPending) submitForm();
    },
  };
}
