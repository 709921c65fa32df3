import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../components/ui';
import { spacing } from '../../theme';

interface Props {
  prompt: string;
  label: string;
  onPress: () => void;
  loading?: boolean;
}

export function PromptLink({ prompt, ...buttonProps }: Props) {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{prompt}</AppText>
      <Button compact variant="text" style={styles.link} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { paddingHorizontal: spacing.xs },
});
