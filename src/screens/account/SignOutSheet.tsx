import { Banner, ConfirmSheet } from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useSignOut } from '../../queries/account';

export function SignOutSheet({
  visible,
  onCancel,
}: {
  visible: boolean;
  onCancel: () => void;
}) {
  const signOut = useSignOut();
  const isConnected = useIsConnected();
  return (
    <ConfirmSheet
      visible={visible}
      title="Sign out?"
      message="You won’t be able to see or control your washers on this phone. Running and reserved washes go on."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      loading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onCancel}
    >
      {!isConnected && (
        <Banner
          tone="warning"
          message="You have no connection, so notifications may go on until you next open Spinwell online."
        />
      )}
    </ConfirmSheet>
  );
}
