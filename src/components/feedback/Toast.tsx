import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, useThemeColors } from '../../themes';
import { Typography } from '../text/Typography';

const visibleDurationMs = 3500;
/** Clears a tab bar and a footer button above it. */
const bottomOffset = 140;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly confirms a finished action. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  // An object, so that a repeated message restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback<ShowToast>(
    message => setToast({ message }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), visibleDurationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast && (
          <Animated.View
            entering={FadeIn.duration(150)}
            style={[
              styles.toast,
              {
                marginBottom: insets.bottom + bottomOffset,
                backgroundColor: colors.text,
              },
            ]}
          >
            <Typography variant="label" color="background">
              {toast.message}
            </Typography>
          </Animated.View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: sizes.gutter,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * sizes.gutter,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
