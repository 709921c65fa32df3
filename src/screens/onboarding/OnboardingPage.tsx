import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  Illustration,
  type IllustrationName,
} from '../../components/illustrations';
import { AppText, useIsCompactLayout } from '../../components/ui';
import { spacing } from '../../theme';

export interface PageContent {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function OnboardingPage({
  illustration,
  title,
  message,
  isCurrent,
}: PageContent & { isCurrent: boolean }) {
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  return (
    <View aria-hidden={!isCurrent} style={{ width, flexGrow: 1 }}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Illustration
          name={illustration}
          width={Math.min(width - 2 * spacing.screen, height * 0.44)}
        />
        <View style={styles.texts}>
          <AppText
            variant={isCompact ? 'title' : 'hero'}
            role="heading"
            align="center"
          >
            {title}
          </AppText>
          <AppText variant="lead" color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxxl },
  texts: { gap: spacing.md, paddingHorizontal: spacing.xxl },
});
