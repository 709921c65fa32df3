import { useFormContext } from 'react-hook-form';

import {
  currentPasswordInputProps,
  emailInputProps,
  getNextKeyProps,
  getSubmitKeyProps,
  newPasswordInputProps,
} from '../../components/accountInputProps';
import { FormTextField } from '../../components/ui';

type Props = {
  isNewPassword?: boolean;
  isPending: boolean;
  onSubmit: () => void;
};

/** The `email` and `password` fields of the enclosing `FormProvider`. */
export function CredentialFields({
  isNewPassword = false,
  isPending,
  onSubmit,
}: Props) {
  const { control, setFocus } = useFormContext<{
    email: string;
    password: string;
  }>();

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        {...emailInputProps}
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...(isNewPassword ? newPasswordInputProps : currentPasswordInputProps)}
        label="Password"
        {...getSubmitKeyProps(onSubmit, { isPending })}
      />
    </>
  );
}
