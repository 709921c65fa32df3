import { StyleSheet, View } from 'react-native';

import {
  Illustration,
  type IllustrationName,
} from '../../components/illustrations';
import { AppText, useIsCompactLayout } from '../../components/ui';
import { spacing } from '../../theme';

type Props = {
  illustration?: IllustrationName;
  title: string;
  message?: string;
};

export function StepHeading({ illustration, title, message }: Props) {
  const isCompact = useIsCompactLayout();
  const align = illustration ? 'center' : 'left';

  return (
    <View style={styles.heading}>
      {illustration && (
        <Illustration name={illustration} width={isCompact ? 140 : 200} />
      )}
      <AppText variant="title" role="heading" align={align}>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" align={align}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
});
