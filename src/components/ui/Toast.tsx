import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { spacing, toneColorNames, type Tone } from '../../theme';
import { AppText } from './AppText';
import { TextIcon } from './TextIcon';
import { toneIcons } from './toneIcons';
import { TopOverlay } from './TopOverlay';
import { useAnnouncement } from './useAnnouncement';

interface ToastContent {
  id: number;
  message: string;
  tone: Tone;
}

type ShowToast = (message: string, tone?: Tone) => void;

const TOAST_DURATION_MS = 4000;
const ToastContext = createContext<ShowToast | null>(null);
ToastContext.displayName = 'ToastContext';
const ToastOffsetContext = createContext<((offset: number) => void) | null>(
  null,
);
ToastOffsetContext.displayName = 'ToastOffsetContext';

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [offset, setOffset] = useState(0);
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
      <ToastOffsetContext value={setOffset}>{children}</ToastOffsetContext>
      {toast && <Toast key={toast.id} {...toast} offset={offset} />}
    </ToastContext>
  );
}

export function useToast() {
  return useRequiredContext(ToastContext);
}

/** Returns the `onLayout` of another top overlay, below which toasts appear while it is mounted. */
export function useToastOffset() {
  const setOffset = useRequiredContext(ToastOffsetContext);
  useEffect(() => () => setOffset(0), [setOffset]);
  return (event: LayoutChangeEvent) =>
    setOffset(event.nativeEvent.layout.height + spacing.xs);
}

function Toast({ message, tone, offset }: ToastContent & { offset: number }) {
  const { colors } = useTheme();
  useAnnouncement(message, { onMount: true });

  return (
    <TopOverlay
      style={[
        styles.toast,
        {
          marginTop: offset,
          backgroundColor: colors[toneColorNames[tone].foreground],
        },
      ]}
    >
      <TextIcon name={toneIcons[tone]} color="onStatus" />
      <AppText variant="bodyStrong" color="onStatus" style={styles.message}>
        {message}
      </AppText>
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.card,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
