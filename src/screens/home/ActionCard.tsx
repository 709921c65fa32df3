import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  AppText,
  type IconName,
  TextIcon,
  Touchable,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { type ColorName, MIN_TOUCH_TARGET, radii, spacing } from '../../theme';

/** How far the card reaches into the header. */
export const ACTION_CARD_OVERLAP = 32;

const OUTLINE_WIDTH = 4;
const MAX_INLINE_FONT_SCALE = 1.3;

export type CardAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  loading?: boolean;
  disabled?: boolean;
};

type Tone = 'accent' | 'neutral' | 'danger';

export type ActionCardProps = {
  title: string;
  message: string;
  tone?: Tone;
  action?: CardAction;
};

const TONE_COLORS: Record<Tone, { background: ColorName; text: ColorName }> = {
  accent: { background: 'accent', text: 'onAccent' },
  neutral: { background: 'neutralTint', text: 'text' },
  danger: { background: 'dangerTint', text: 'danger' },
};

function ActionButton({
  label,
  icon,
  onPress,
  loading = false,
  disabled = false,
}: CardAction) {
  const { colors } = useTheme();
  const isDimmed = disabled && !loading;
  const textColor = isDimmed ? 'textSecondary' : 'onHeader';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isDimmed
          ? { borderColor: colors.borderStrong }
          : { backgroundColor: colors.onAccent, borderColor: colors.onAccent },
      ]}
    >
      {loading ? (
        <ActivityIndicator color={colors[textColor]} aria-hidden />
      ) : (
        <TextIcon name={icon} size={16} color={textColor} />
      )}
      <AppText variant="bodyStrong" color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The one main action for the appliance's state. */
export function ActionCard({
  title,
  message,
  tone = 'accent',
  action,
}: ActionCardProps) {
  const { colors } = useTheme();
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const { background, text } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.card,
        isInline && styles.inlineCard,
        { backgroundColor: colors[background], borderColor: colors.background },
      ]}
    >
      <View style={isInline && styles.inlineTexts}>
        <AppText variant="cardTitle" color={text} role="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color={text}>
          {message}
        </AppText>
      </View>
      {action && <ActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 80,
    gap: spacing.md,
    marginTop: -ACTION_CARD_OVERLAP,
    marginHorizontal: -OUTLINE_WIDTH,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.card + OUTLINE_WIDTH,
  },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineTexts: { flex: 1 },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
