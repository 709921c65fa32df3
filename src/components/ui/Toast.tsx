import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import {
  radii,
  shadows,
  spacing,
  toneColorNames,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { toneIcons } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';
import { useEntranceProgress } from './useEntranceProgress';

interface ToastContent {
  id: number;
  message: string;
  tone: Tone;
}

type ShowToast = (message: string, tone?: Tone) => void;

const TOAST_DURATION_MS = 4000;
const ToastContext = createContext<ShowToast | null>(null);
ToastContext.displayName = 'ToastContext';

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast(previous => ({ id: (previous?.id ?? 0) + 1, message, tone }));
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.id} {...toast} />}
    </ToastContext>
  );
}

export function useToast() {
  return useRequiredContext(ToastContext);
}

// At the top of the window, where neither a footer nor the keyboard covers it.
function Toast({ message, tone }: ToastContent) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-24, 0],
  });
  useAnnouncement(message, { onMount: true });

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        {
          top: insets.top + spacing.xs,
          backgroundColor: colors[toneColorNames[tone].foreground],
          opacity: progress,
          transform: [{ translateY }],
        },
      ]}
    >
      <Icon name={toneIcons[tone]} color="onStatus" />
      <AppText variant="bodyStrong" color="onStatus" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.raised,
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
