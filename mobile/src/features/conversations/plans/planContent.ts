import type {MessageContent, Plan} from '@samewhere/contract';
import {formatLocalDate, formatLocalTime} from '../../../formatting';
import type {PlanState} from '../engine/records';

/** "Sat 15 May, 05:45" */
export function formatPlanTime({localTime}: Plan) {
  return `${formatLocalDate(localTime, 'EEE d MMM')}, ${formatLocalTime(localTime)}`;
}

const describePlan = (plan: Plan) =>
  `${formatPlanTime(plan)} · ${plan.meetingPoint}`;

export function createProposal(plan: Plan): MessageContent {
  return {
    text: `Plan: ${describePlan(plan)}`,
    plan: {...plan, action: 'propose'},
  };
}

export function createCounterProposal(
  plan: Plan,
  proposalId: string,
): MessageContent {
  return {
    text: `New suggestion: ${describePlan(plan)}`,
    plan: {...plan, action: 'counter', proposalId},
  };
}

export function createAcceptance(
  plan: Plan,
  proposalId: string,
  {acceptedPlan}: PlanState,
): MessageContent {
  const revision = (acceptedPlan?.revision ?? 0) + 1;
  return {
    text: `It's a plan: ${describePlan(plan)}`,
    plan: {...plan, note: '', action: 'accept', proposalId, revision},
  };
}
