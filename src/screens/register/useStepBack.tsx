import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { ConfirmSheet } from '../../components/ui';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
};

/**
 * Routes Android's back button to `goBack` and disables the swipe that would close the screen.
 * With a `confirmation`, `goBack` opens `confirmSheet` before it calls `onBack`.
 */
export function useStepBack(onBack: () => void, confirmation?: Confirmation) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const goBack = useCallback(() => {
    Keyboard.dismiss();
    if (confirmation) setIsConfirming(true);
    else onBack();
  }, [confirmation, onBack]);

  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: undefined });
    }, [navigation]),
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          goBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [goBack]),
  );

  const confirmSheet = confirmation && (
    <ConfirmSheet
      {...confirmation}
      destructive
      visible={isConfirming}
      onConfirm={() => {
        setIsConfirming(false);
        onBack();
      }}
      onCancel={() => setIsConfirming(false)}
    />
  );

  return { goBack, confirmSheet };
}
