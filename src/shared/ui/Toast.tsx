import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requiredContext } from '../requiredContext';
import { useServices } from '../services';
import { makeStyles, radius, space } from '../theme';
import { Text } from './Text';

const ABOVE_TAB_BAR = 72;

const readingTime = (message: string) => 2000 + message.length * 50;

const [ToastContext, useToast] = requiredContext<(message: string) => void>('Toast');
export { useToast };

/** Shows one short message at a time over its children. */
export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { clock } = useServices();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(
    () => toast && clock.after(readingTime(toast.message), () => setToast(undefined)),
    [clock, toast],
  );

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.place, { bottom }]}>
          <View role="alert" style={styles.toast}>
            <Text style={styles.message}>{toast.message}</Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = makeStyles(theme => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: theme.ink,
  },
  message: { color: theme.panel },
}));
