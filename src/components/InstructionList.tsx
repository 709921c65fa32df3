import { StyleSheet, View } from 'react-native';

import { AppText, Card } from './ui';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme';

export function InstructionList({ instructions }: { instructions: string[] }) {
  const { colors } = useTheme();

  return (
    <Card>
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible style={styles.row}>
          <View
            style={[styles.number, { backgroundColor: colors.primaryTint }]}
          >
            <AppText
              variant="label"
              color="primary"
              maxFontSizeMultiplier={1.2}
            >
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{instruction}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1, paddingTop: 3 },
});
