import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  AppText,
  Button,
  FocusedStatusBar,
  useAnnouncement,
  useReduceMotion,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { markOnboardingSeen } from '../../services/onboardingStore';
import { radii, spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { OnboardingPage, type PageContent } from './OnboardingPage';

const PAGES: PageContent[] = [
  {
    illustration: 'remoteStart',
    title: 'Start a wash from anywhere',
    message:
      'Pick a course, follow its progress and get notified when it’s done.',
  },
  {
    illustration: 'reserveFinish',
    title: 'Done right when you get home',
    message: 'Load it in the morning and choose the time it should finish.',
  },
  {
    illustration: 'assistant',
    title: 'The right care for every load',
    message: 'Match a care label to a course and see when to dry outside.',
  },
];

export function OnboardingScreen({
  navigation,
}: RootStackScreenProps<'Onboarding'>) {
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  const pager = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex >= PAGES.length - 1;
  useAnnouncement(PAGES[pageIndex]?.title);

  function showNextPage() {
    pager.current?.scrollTo({
      x: (pageIndex + 1) * width,
      animated: !isMotionReduced,
    });
  }

  function finishOnboarding() {
    // A failed write only repeats the introduction at the next launch.
    markOnboardingSeen().catch(() => {});
    navigation.replace('SignIn');
  }

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.card }]}>
      <FocusedStatusBar style={isDark ? 'light' : 'dark'} />
      <View style={styles.header}>
        <AppText variant="title" color="primary" maxFontSizeMultiplier={1.4}>
          Spinwell
        </AppText>
        {!isLastPage && (
          <Button variant="text" label="Skip" onPress={finishOnboarding} />
        )}
      </View>
      <ScrollView
        ref={pager}
        aria-label="Introduction"
        tabIndex={0}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={styles.screen}
      >
        {PAGES.map((page, index) => (
          <OnboardingPage
            key={page.title}
            {...page}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`}
          style={styles.dots}
        >
          {PAGES.map((page, index) => (
            <View
              key={page.title}
              style={[
                styles.dot,
                index === pageIndex
                  ? { width: 24, backgroundColor: colors.primary }
                  : { backgroundColor: colors.borderStrong },
              ]}
            />
          ))}
        </View>
        <Button
          label={isLastPage ? 'Get started' : 'Next'}
          onPress={isLastPage ? finishOnboarding : showNextPage}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  footer: { gap: spacing.xxl, padding: spacing.screen },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
