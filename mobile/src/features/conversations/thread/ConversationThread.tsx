import type {ConversationPreview} from '@samewhere/contract';
import {useCallback} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useSheetTarget} from '../../../ui';
import type {LocalMessage} from '../engine/records';
import {usePeerField} from '../MessagingProvider';
import {AcceptedPlanBar} from '../plans/AcceptedPlanBar';
import {createAcceptance} from '../plans/planContent';
import {PlanSheet, type PlanSheetTarget} from '../plans/PlanSheet';
import {useLocalWrite} from '../useLocalWrite';
import {ConversationFooter} from './ConversationFooter';
import {MessageList} from './MessageList';
import {MessageOptionsSheet} from './MessageOptionsSheet';
import {useMessageDraft} from './useMessageDraft';

/** Everything below the header of a conversation that the user may write in. */
export function ConversationThread({
  conversation,
}: {
  conversation: ConversationPreview;
}) {
  const peerId = conversation.peer.userId;
  const plans = usePeerField(peerId, 'plans');
  const {acceptedPlan} = plans;
  const draft = useMessageDraft(peerId);
  const runWrite = useLocalWrite();
  const planSheet = useSheetTarget<PlanSheetTarget>();
  const optionsSheet = useSheetTarget<LocalMessage>();
  const proposePlan = useLatestCallback(() => planSheet.openSheet({}));
  const acceptPlan = useCallback(
    ({basePlan, proposalId}: Required<PlanSheetTarget>) =>
      runWrite(engine =>
        engine.sendMessage(
          peerId,
          createAcceptance(basePlan, proposalId, plans),
        ),
      ),
    [runWrite, peerId, plans],
  );

  return (
    <>
      {acceptedPlan && (
        <AcceptedPlanBar
          plan={acceptedPlan}
          onChange={() => planSheet.openSheet({basePlan: acceptedPlan})}
        />
      )}
      <MessageList
        conversation={conversation}
        onSelectOpener={draft.appendText}
        onOpenOptions={optionsSheet.openSheet}
        onAcceptPlan={acceptPlan}
        onCounterPlan={planSheet.openSheet}
      />
      <ConversationFooter
        conversation={conversation}
        draft={draft}
        onProposePlan={proposePlan}
      />
      {planSheet.target && (
        <PlanSheet
          // Reopening the sheet for the same target keeps what was typed.
          key={JSON.stringify(planSheet.target)}
          {...planSheet.target}
          {...planSheet.sheetProps}
          sharedEvent={conversation.sharedEvent}
          onSend={content =>
            runWrite(engine => engine.sendMessage(peerId, content))
          }
        />
      )}
      {optionsSheet.target && (
        <MessageOptionsSheet
          {...optionsSheet.sheetProps}
          peerId={peerId}
          message={optionsSheet.target}
        />
      )}
    </>
  );
}
