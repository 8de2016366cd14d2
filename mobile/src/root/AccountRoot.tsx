import {ChatProvider} from '../features/chat/ChatProvider';
import {MessagingProvider} from '../features/conversations/MessagingProvider';
import {NotificationBanner} from '../features/notifications/components/NotificationBanner';
import {onboardingScreens} from '../features/onboarding/screens';
import type {PendingLink} from '../navigation/usePendingLink';
import {QueryErrorState} from '../queryViews';
import {useAccountQuery} from '../services';
import {Screen} from '../ui';
import {LaunchScreen} from './LaunchScreen';
import {mainScreens} from './mainScreens';
import {StackNavigator} from './StackNavigator';

/** Leads to onboarding until the account has a profile, then to the tabs. */
export function AccountRoot({pendingLink}: {pendingLink: PendingLink}) {
  // Selecting one flag keeps a profile change, such as a mode switch, from rendering the navigator.
  const {
    data: hasProfile,
    error,
    refetch,
  } = useAccountQuery(({profile}) => Boolean(profile));

  if (hasProfile === undefined) {
    return error ? (
      <Screen>
        <QueryErrorState error={error} onRetry={refetch} />
      </Screen>
    ) : (
      <LaunchScreen />
    );
  }
  if (!hasProfile) {
    return <StackNavigator screens={onboardingScreens} />;
  }
  return (
    <MessagingProvider>
      <ChatProvider>
        <StackNavigator screens={mainScreens} pendingLink={pendingLink}>
          <NotificationBanner />
        </StackNavigator>
      </ChatProvider>
    </MessagingProvider>
  );
}
