import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../api/errors';
import type { Appliance } from '../../api/generated';
import { getSubmitKeyProps } from '../../components/accountInputProps';
import {
  Button,
  FormTextField,
  ListRow,
  Sheet,
  useToast,
} from '../../components/ui';
import { useUpdateAppliance } from '../../queries/appliances';
import { NICKNAME_HINT, nicknameFormSchema } from '../../utils/nickname';

export function NicknameRow({ appliance }: { appliance: Appliance }) {
  const showToast = useToast();
  const update = useUpdateAppliance(appliance.id);
  const [isEditing, setIsEditing] = useState(false);
  // The form outlives the sheet, so closing it by accident keeps the text.
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nicknameFormSchema),
    values: { nickname: appliance.nickname },
  });

  const submitForm = handleSubmit(values =>
    update.mutate(values, {
      onSuccess() {
        setIsEditing(false);
        showToast('Nickname saved');
      },
      onError: error =>
        setError('nickname', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <ListRow
        icon="pricetag-outline"
        title="Nickname"
        value={appliance.nickname}
        onPress={
          appliance.role === 'owner' ? () => setIsEditing(true) : undefined
        }
      />
      <Sheet
        visible={isEditing}
        title="Rename your washer"
        onClose={() => setIsEditing(false)}
        footer={
          <Button
            label="Save"
            loading={update.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormTextField
          control={control}
          name="nickname"
          label="Nickname"
          hint={NICKNAME_HINT}
          autoFocus
          autoComplete="off"
          {...getSubmitKeyProps(submitForm, update, 'done')}
        />
      </Sheet>
    </>
  );
}
