import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, radii, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tinted?: boolean;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tinted,
  color = tinted ? 'primary' : 'text',
  disabled,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        tinted && { backgroundColor: colors.primaryTint },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={tinted ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  disabled: { opacity: 0.4 },
});
