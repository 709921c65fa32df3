import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroArtwork } from '../../components/illustrations';
import {
  AppText,
  FocusedStatusBar,
  FormScrollView,
  HeaderGradient,
  IconButton,
  KeyboardFrame,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  /** Shows a back button above a smaller picture. */
  onBack?: () => void;
}>;

const FORM_HEIGHT = 500;
const MIN_ARTWORK_HEIGHT = 84;

export function AuthLayout({ title, subtitle, onBack, children }: Props) {
  const { colors, isDark } = useTheme();
  const sheetColor = isDark ? colors.background : colors.card;
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  // The keyboard shortens the viewport, and the picture shrinks to keep the form above it.
  const [viewportHeight, setViewportHeight] = useState(
    windowHeight - insets.top,
  );
  const artworkHeight = Math.min(
    Math.max(viewportHeight - FORM_HEIGHT * fontScale, MIN_ARTWORK_HEIGHT),
    onBack ? 168 : 236,
  );

  return (
    <KeyboardFrame style={{ backgroundColor: sheetColor }}>
      <FocusedStatusBar style="light" />
      {/* Keeps the light status bar legible while the sheet scrolls up. */}
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <FormScrollView
        bounces={false}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
      >
        <HeaderGradient style={styles.hero}>
          <HeroArtwork height={artworkHeight} />
          {onBack && (
            <View style={styles.backButton}>
              <IconButton
                icon="chevron-back"
                label="Back"
                color="onHeader"
                onPress={onBack}
              />
            </View>
          )}
        </HeaderGradient>
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: sheetColor,
              paddingBottom: insets.bottom + spacing.lg,
            },
          ]}
        >
          <View style={styles.titles}>
            <AppText
              variant="title"
              color="primary"
              role="heading"
              align="center"
            >
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
      </FormScrollView>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: radii.sheet },
  backButton: { position: 'absolute', top: spacing.xs, left: spacing.sm },
  sheet: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titles: { gap: spacing.xxs, paddingBottom: spacing.xs },
});
