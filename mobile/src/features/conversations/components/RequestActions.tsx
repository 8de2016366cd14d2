import {isolateBidi} from '../../../formatting';
import {MutationErrorBanner} from '../../../queryViews';
import {Button, ButtonRow, useToast} from '../../../ui';
import {useAnswerConnectionMutation} from '../../connections/queries';

type Answer = 'accepted' | 'declined';

interface RequestActionsProps {
  connectionId: string;
  displayName: string;
  onDeclined?(): void;
}

/** Decline and Accept for an incoming request. In a recycled row, render it with `key={connectionId}`. */
export function RequestActions({
  connectionId,
  displayName,
  onDeclined,
}: RequestActionsProps) {
  const {mutate, isPending, variables, error} = useAnswerConnectionMutation();
  const {showToast} = useToast();
  const name = isolateBidi(displayName);

  function confirmAnswer(status: Answer) {
    if (status === 'accepted') {
      showToast(`You're connected with ${name}.`);
    } else {
      showToast(`Declined. ${name} won't be told.`);
      onDeclined?.();
    }
  }

  function sendAnswer(status: Answer) {
    if (!isPending) {
      mutate({connectionId, status}, {onSuccess: () => confirmAnswer(status)});
    }
  }

  return (
    <>
      <MutationErrorBanner
        error={error}
        onRetry={() => variables && sendAnswer(variables.status)}
      />
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          small
          busy={isPending && variables.status === 'declined'}
          onPress={() => sendAnswer('declined')}
        />
        <Button
          label="Accept"
          small
          busy={isPending && variables.status === 'accepted'}
          onPress={() => sendAnswer('accepted')}
        />
      </ButtonRow>
    </>
  );
}
