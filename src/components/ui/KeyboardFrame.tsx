import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = ViewProps & {
  /** The content ends in the bottom safe-area inset, which the keyboard may cover. */
  hasBottomInset?: boolean;
};

/** Must start at the top of the window. Edge-to-edge Android does not resize for the keyboard either. */
export function KeyboardFrame({
  hasBottomInset = true,
  style,
  ...viewProps
}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasBottomInset ? -insets.bottom : 0}
      style={[styles.frame, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
