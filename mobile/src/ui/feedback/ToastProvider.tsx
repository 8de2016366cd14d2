import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {NAVIGATION_BAR_HEIGHT} from '../layout/NavigationBar';
import {Toast, type ToastOptions, type ToastProps} from './Toast';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 7000;

interface ToastController {
  showToast: (message: string, options?: ToastOptions) => void;
}

const ToastContext = createContext<ToastController | null>(null);
const ToastVisibilityContext = createContext(false);

/** `const {showToast} = useToast(); showToast('Link copied')`. */
export function useToast() {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controller;
}

/** For another overlay in the same position, which waits for the toast. */
export function useIsToastVisible() {
  return useContext(ToastVisibilityContext);
}

/** Shows one transient message under the navigation bar, where the keyboard cannot cover it. An open sheet does. */
export function ToastProvider({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<(ToastProps & {id: number}) | null>(null);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (message, options) =>
        setToast(previous => ({
          ...options,
          message,
          id: (previous?.id ?? 0) + 1,
        })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutMs =
      toast.action || toast.tone === 'danger'
        ? LONG_TIMEOUT_MS
        : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={controller}>
      <ToastVisibilityContext value={toast !== null}>
        {children}
      </ToastVisibilityContext>
      {toast && (
        <View
          style={[styles.overlay, {top: insets.top + NAVIGATION_BAR_HEIGHT}]}>
          <Toast
            key={toast.id}
            message={toast.message}
            tone={toast.tone}
            action={toast.action && {...toast.action, onPress: runAction}}
          />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    pointerEvents: 'box-none',
    position: 'absolute',
    start: spacing.screenGutter,
    end: spacing.screenGutter,
    alignItems: 'center',
    paddingTop: 8,
  },
});
