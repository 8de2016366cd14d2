import type {Connection} from '@samewhere/contract';
import {MutationErrorBanner} from '../../../queryViews';
import {MODE_DESCRIPTORS} from '../../../theme';
import {Banner} from '../../../ui';
import {
  useAnswerConnectionMutation,
  useEndConnectionMutation,
} from '../../connections/queries';

const MESSAGES = {
  social: {accepted: "You're connected.", sent: 'You sent a request.'},
  romantic: {
    accepted: 'You both connected in Romantic.',
    sent: "You sent Connect. It's private until it's mutual.",
  },
};

/** Where the viewer stands with a person in one mode, with the next step if there is one. */
export function ConnectionBanner({connection}: {connection: Connection}) {
  const {id: connectionId, mode, status, isIncomingRequest} = connection;
  const answerMutation = useAnswerConnectionMutation();
  const endMutation = useEndConnectionMutation();
  const bannerProps = {tone: mode, icon: MODE_DESCRIPTORS[mode].icon};
  if (status === 'accepted') {
    return <Banner {...bannerProps} message={MESSAGES[mode].accepted} />;
  }
  const action = isIncomingRequest
    ? {
        label: 'Accept',
        onPress: () =>
          answerMutation.mutate({connectionId, status: 'accepted'}),
      }
    : {label: 'Withdraw', onPress: () => endMutation.mutate(connectionId)};
  return (
    <>
      <Banner
        {...bannerProps}
        message={
          isIncomingRequest ? 'They sent you a request.' : MESSAGES[mode].sent
        }
        action={action}
      />
      <MutationErrorBanner
        error={answerMutation.error ?? endMutation.error}
        onRetry={action.onPress}
      />
    </>
  );
}
