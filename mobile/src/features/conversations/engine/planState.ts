import type {LocalMessage, PlanState} from './records';

/** Opens and closes proposals when `message` is stored. */
export function applyProposal(
  state: PlanState,
  {id, isOwn, plan}: LocalMessage,
): PlanState {
  if (!plan) {
    return state;
  }
  const senderField = isOwn ? 'ownProposalId' : 'peerProposalId';
  const recipientField = isOwn ? 'peerProposalId' : 'ownProposalId';
  const isAnswered =
    plan.action !== 'propose' && plan.proposalId === state[recipientField];
  return {
    ...state,
    [senderField]: plan.action === 'accept' ? null : id,
    [recipientField]: isAnswered ? null : state[recipientField],
  };
}

/** Applies an acceptance once both phones hold it. Crossing acceptances give the same result in either order. */
export function applyAcceptance(
  state: PlanState,
  {plan}: LocalMessage,
): PlanState {
  if (plan?.action !== 'accept') {
    return state;
  }
  const current = state.acceptedPlan;
  const isNewer =
    !current ||
    plan.revision > current.revision ||
    (plan.revision === current.revision &&
      plan.proposalId > current.proposalId);
  return isNewer ? {...state, acceptedPlan: plan} : state;
}

export type ProposalStatus = ReturnType<typeof getProposalStatus>;

export function getProposalStatus(state: PlanState, proposalId: string) {
  switch (proposalId) {
    case state.acceptedPlan?.proposalId:
      return 'accepted';
    case state.ownProposalId:
      return 'awaiting_peer';
    case state.peerProposalId:
      return 'awaiting_viewer';
    default:
      return 'closed';
  }
}
