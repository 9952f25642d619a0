import { useEffect } from 'react';
import { AccessibilityInfo, Animated, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../theme/layout.js';
import { useStyles } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { useEasedValue } from './useEasedValue.js';

const DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 80;

function Toast({ toast, onDismiss }) {
  const { message, actionLabel, onAction } = toast;
  const styles = useStyles(createStyles);
  const marginBottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  const translateY = useEasedValue(0, 16);

  // `toast` is a dependency so that a repeat of the same message restarts the timer.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function handleAction() {
    onDismiss();
    onAction();
  }

  return (
    <Animated.View role="status" style={[styles.toast, { marginBottom, transform: [{ translateY }] }]}>
      <AppText style={styles.message}>{message}</AppText>
      {onAction && <Button variant="text" label={actionLabel} onPress={handleAction} />}
    </Animated.View>
  );
}

/** Stays mounted without a `toast`, because KeyboardAvoidingView misses a keyboard that opened before it mounted. */
export function ToastLayer({ toast, onDismiss }) {
  const styles = useStyles(createStyles);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {toast && <Toast toast={toast} onDismiss={onDismiss} />}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, radii }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 16,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 14 },
});
