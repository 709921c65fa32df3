import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before a screen with unsaved input closes. Render `discardSheet`, and
 * call `allowLeave` before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function allowLeave() {
    isLeaveAllowed.current = true;
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      visible
      destructive
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowLeave };
}
