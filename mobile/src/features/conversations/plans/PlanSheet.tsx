import type {MessageContent, Plan, SharedEvent} from '@samewhere/contract';
import {formatEventTitleAndStart} from '../../../formatting';
import {BottomSheet, Button, type SheetProps} from '../../../ui';
import {createCounterProposal, createProposal} from './planContent';
import {PlanFields} from './PlanFields';
import {usePlanForm} from './usePlanForm';

export interface PlanSheetTarget {
  basePlan?: Plan;
  /** Set when the plan counters the peer's proposal. */
  proposalId?: string;
}

interface PlanSheetProps extends SheetProps, PlanSheetTarget {
  sharedEvent: SharedEvent | null;
  onSend(content: MessageContent): void;
}

export function PlanSheet({
  sharedEvent,
  basePlan,
  proposalId,
  onSend,
  ...sheetProps
}: PlanSheetProps) {
  const form = usePlanForm(sharedEvent, sendPlan, basePlan);

  function sendPlan(plan: Plan) {
    if (sheetProps.visible) {
      sheetProps.onClose();
      onSend(
        proposalId
          ? createCounterProposal(plan, proposalId)
          : createProposal(plan),
      );
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={basePlan ? 'Suggest a change' : 'Propose a plan'}
      subtitle={
        sharedEvent
          ? formatEventTitleAndStart(sharedEvent)
          : 'Pick a time and a place to meet.'
      }
      footer={
        <Button
          label={basePlan ? 'Send suggestion' : 'Send plan'}
          icon="send"
          onPress={form.submitForm}
        />
      }>
      <PlanFields form={form} sharedEvent={sharedEvent} />
    </BottomSheet>
  );
}
