import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputFrame, type InputFrameProps } from './InputFrame';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = Omit<InputFrameProps, 'trailing' | 'isInvalid'> & {
  label: string;
  error?: string | null;
  hint?: string;
  isPassword?: boolean;
};

const passwordInputProps: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  // Otherwise iOS replaces quotes and dashes while the password is revealed.
  keyboardType: 'ascii-capable',
};

export function TextField({
  label,
  error,
  hint,
  isPassword = false,
  ...inputProps
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const description = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      <InputFrame
        aria-label={label}
        accessibilityHint={description}
        isInvalid={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...(isPassword && passwordInputProps)}
        {...inputProps}
      />
      {description ? (
        <AppText variant="secondary" color={error ? 'danger' : 'textSecondary'}>
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
