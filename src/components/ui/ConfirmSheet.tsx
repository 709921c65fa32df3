import type { PropsWithChildren } from 'react';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

type Props = PropsWithChildren<{
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}>;

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}: Props) {
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="text"
            disabled={loading}
            onPress={onCancel}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
