import { isEqual } from 'date-fns';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/formatTime';
import type { QuickChoice } from './finishTime';

const MIN_CHOICE_WIDTH = 84;

type Props = {
  choices: QuickChoice[];
  finishAt: Date;
  onChange: (finishAt: Date) => void;
};

export function QuickChoices({ choices, finishAt, onChange }: Props) {
  const { fontScale } = useWindowDimensions();
  if (choices.length === 0) return null;

  return (
    <View role="radiogroup" aria-label="Quick choices" style={styles.choices}>
      {choices.map(choice => (
        <Card
          key={choice.label}
          role="radio"
          aria-label={`${choice.label}, ${formatTime(choice.finishAt)}`}
          selected={isEqual(choice.finishAt, finishAt)}
          onPress={() => onChange(choice.finishAt)}
          style={[styles.choice, { flexBasis: MIN_CHOICE_WIDTH * fontScale }]}
        >
          <AppText variant="cardTitle" tabular>
            {formatTime(choice.finishAt)}
          </AppText>
          <AppText variant="caption" align="center">
            {choice.label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
});
