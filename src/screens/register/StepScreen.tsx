import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Screen, useAnnouncement } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

export type StepPosition = {
  title: string;
  stepNumber: number;
  stepCount: number;
};

type Props = PropsWithChildren<{
  position: StepPosition;
  footer?: ReactNode;
  onBack?: () => void;
}>;

export function StepScreen({ position, footer, onBack, children }: Props) {
  const { colors } = useTheme();
  const { title, stepNumber, stepCount } = position;
  const stepLabel = `Step ${stepNumber} of ${stepCount}`;
  useAnnouncement(stepLabel, { onMount: true });

  const progress = (
    <View
      style={[
        styles.progress,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor:
                index < stepNumber ? colors.primary : colors.neutralTint,
            },
          ]}
        />
      ))}
      <AppText
        variant="caption"
        tabular
        maxFontSizeMultiplier={1.4}
        style={styles.stepLabel}
      >
        {stepLabel}
      </AppText>
    </View>
  );

  return (
    <Screen title={title} top={progress} footer={footer} onBack={onBack}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
  stepLabel: { paddingLeft: spacing.sm },
});
