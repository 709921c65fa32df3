import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

export function AdviceCard({
  title,
  steps,
  children,
}: PropsWithChildren<{ title: string; steps: string[] }>) {
  const { colors } = useTheme();
  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {title}
      </AppText>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[styles.number, { backgroundColor: colors.primaryTint }]}
          >
            <AppText variant="captionStrong" color="primary" align="center">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: 22,
    paddingVertical: spacing.xxs,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
