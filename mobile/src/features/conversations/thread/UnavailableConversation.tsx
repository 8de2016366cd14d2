import {hasErrorCode} from '@samewhere/contract';
import {useAppNavigation} from '../../../navigation/types';
import {getErrorMessage} from '../../../services';
import {EmptyState} from '../../../ui';

/** Explains the server's refusal to open a conversation. */
export function UnavailableConversation({
  error,
  onReport,
}: {
  error: unknown;
  onReport(): void;
}) {
  const navigation = useAppNavigation();
  if (hasErrorCode(error, 'mode_disabled')) {
    return (
      <EmptyState
        icon="account-multiple-outline"
        title="Social mode is off"
        message="Turn it on to message people who are going to your events."
        action={{
          label: 'Open settings',
          onPress: () => navigation.popTo('Tabs', {screen: 'You'}),
        }}
      />
    );
  }
  if (hasErrorCode(error, 'forbidden')) {
    return (
      <EmptyState
        icon="calendar-account-outline"
        title="Join the same event first"
        message="You can start a conversation with people who are going to one of your events, until a week after it ends."
        action={{
          label: 'Browse events',
          onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="account-off-outline"
      tone="neutral"
      title={getErrorMessage(error)}
      message="You can't message each other. If something was wrong, you can still tell us."
      action={{
        label: 'Report this person',
        variant: 'secondary',
        onPress: onReport,
      }}
    />
  );
}
