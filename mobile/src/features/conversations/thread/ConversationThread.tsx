import type {ConversationPreview} from '@samewhere/contract';
import {useCallback, useState} from 'react';
import type {LocalMessage} from '../engine/records';
import {usePeerRecord} from '../MessagingProvider';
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
  const {plans} = usePeerRecord(peerId);
  const {acceptedPlan} = plans;
  const draft = useMessageDraft(peerId);
  const runWrite = useLocalWrite();
  const [visibleSheet, setVisibleSheet] = useState<'plan' | 'message' | null>(
    null,
  );
  const [planTarget, setPlanTarget] = useState<PlanSheetTarget>();
  const [selectedMessage, setSelectedMessage] = useState<LocalMessage>();
  const closeSheet = () => setVisibleSheet(null);

  const openPlanSheet = useCallback((target: PlanSheetTarget) => {
    setPlanTarget(target);
    setVisibleSheet('plan');
  }, []);
  const openMessageOptions = useCallback((message: LocalMessage) => {
    setSelectedMessage(message);
    setVisibleSheet('message');
  }, []);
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
          onChange={() => openPlanSheet({basePlan: acceptedPlan})}
        />
      )}
      <MessageList
        conversation={conversation}
        onSelectOpener={draft.appendText}
        onOpenOptions={openMessageOptions}
        onAcceptPlan={acceptPlan}
        onCounterPlan={openPlanSheet}
      />
      <ConversationFooter
        conversation={conversation}
        draft={draft}
        onProposePlan={() => openPlanSheet({})}
      />
      {planTarget && (
        <PlanSheet
          // Reopening the sheet for the same target keeps what was typed.
          key={JSON.stringify(planTarget)}
          {...planTarget}
          visible={visibleSheet === 'plan'}
          sharedEvent={conversation.sharedEvent}
          onSend={content =>
            runWrite(engine => engine.sendMessage(peerId, content))
          }
          onClose={closeSheet}
        />
      )}
      {selectedMessage && (
        <MessageOptionsSheet
          visible={visibleSheet === 'message'}
          peerId={peerId}
          message={selectedMessage}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
