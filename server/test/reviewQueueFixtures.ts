import type {ReviewDecision, TribeMessage} from '@samewhere/contract';
import {createChatTribe} from './chatFixtures';
import type {Fixtures, TestUser} from './fixtures';

/** Held when a new member sends it. */
export const LINK_TEXT = 'Trail map: https://example.com/ridge';

export function createReviewer({api}: TestUser, tribeId: string) {
  return {
    listQueue: async (kind: 'held' | 'reported') =>
      (await api.listReviewQueue({params: {tribeId}, query: {kind}})).items,
    reviewMessage: ({id: messageId}: TribeMessage, decision: ReviewDecision) =>
      api.reviewTribeMessage({params: {tribeId, messageId}, body: {decision}}),
  };
}

export async function createReviewScenario(fixtures: Fixtures) {
  const {
    tribeId,
    members: [host, nico, ...reporters],
  } = await createChatTribe(fixtures, [
    'Host',
    'Nico',
    'Reporter A',
    'Reporter B',
    'Reporter C',
  ]);
  return {
    tribeId,
    params: {tribeId},
    host,
    nico,
    reporters,
    ...createReviewer(host, tribeId),
  };
}

export async function listAdminReportTargetIds(fixtures: Fixtures) {
  const {api} = await fixtures.getAdmin();
  return (await api.listReports({query: {limit: 100}})).items.map(
    ({targetId}) => targetId,
  );
}
