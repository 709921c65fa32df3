import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useReduceMotion } from './useReduceMotion';

type Props = Pick<
  RowContentProps,
  'title' | 'subtitle' | 'icon' | 'iconTone'
> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

const THUMB_TRAVEL = 20;

/** The whole row is the switch: one touch target and one screen reader stop. */
export function ToggleRow({
  value,
  onValueChange,
  disabled,
  ...contentProps
}: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : 140,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.subtitle ?? undefined}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...contentProps} />
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.borderStrong },
          disabled && rowStyles.disabled,
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.switchThumb,
              transform: [{ translateX }],
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
