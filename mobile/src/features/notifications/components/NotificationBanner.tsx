import type {AppNotification} from '@samewhere/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, durations} from '../../../theme';
import {
  IconButton,
  NAVIGATION_BAR_HEIGHT,
  PressableScale,
  useAnnouncement,
  useIsToastVisible,
} from '../../../ui';
import {describeNotification} from '../describeNotification';
import {useOpenNotification} from '../useOpenNotification';
import {usePushNotifications} from '../usePushNotifications';
import {NotificationContent} from './NotificationContent';

const ENTRY_OFFSET = -24;
const BANNER_TIMEOUT_MS = 5000;

interface BannerCardProps {
  notification: AppNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Dismisses the banner after a timeout, unless it has keyboard focus. Returns the props that track the focus. */
function useDismissTimeout(onDismiss: () => void) {
  const [isFocused, setIsFocused] = useState(false);
  const dismissBanner = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isFocused) {
      const timer = setTimeout(() => dismissBanner(), BANNER_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused]);
  return {onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false)};
}

function BannerCard({notification, onOpen, onDismiss}: BannerCardProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const entryOffset = useReducedMotion() ? 0 : ENTRY_OFFSET;
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [{translateY: (1 - progress.get()) * entryOffset}],
    }),
    [progress, entryOffset],
  );
  useEffect(
    () => progress.set(withTiming(1, {duration: durations.sheetIn})),
    [progress],
  );
  const {title, detail} = describeNotification(notification);
  const summary = `${title}. ${detail}`;
  useAnnouncement(summary);
  const focusProps = useDismissTimeout(onDismiss);

  return (
    <Animated.View style={[styles.card, {top}, entryStyle]}>
      <PressableScale
        aria-label="Open notification"
        accessibilityHint={summary}
        onPress={onOpen}
        {...focusProps}
        style={styles.content}>
        <NotificationContent notification={notification} maxLineCount={2} />
      </PressableScale>
      <IconButton
        variant="plain"
        icon="close"
        iconSize={18}
        label="Hide notification"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

/** Shows each incoming notification over the current screen. Render it inside the NavigationContainer. */
export function NotificationBanner() {
  const {notification, dismissNotification} = usePushNotifications();
  const openNotification = useOpenNotification();
  const isToastVisible = useIsToastVisible();
  return (
    notification &&
    !isToastVisible && (
      <BannerCard
        key={notification.id}
        notification={notification}
        onDismiss={dismissNotification}
        onOpen={() => {
          dismissNotification();
          openNotification(notification);
        }}
      />
    )
  );
}

const useStyles = createStyleHook(({colors, radii, scheme}) => ({
  card: {
    position: 'absolute',
    start: 10,
    end: 10,
    // Clears the title and buttons of both kinds of top bar.
    marginTop: NAVIGATION_BAR_HEIGHT + 12,
    paddingEnd: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.extraLarge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: scheme === 'dark' ? colors.surfacePressed : colors.surface,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.3)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingStart: 12,
    borderRadius: radii.extraLarge,
  },
}));
