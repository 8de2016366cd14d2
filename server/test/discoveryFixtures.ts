import type {
  ExploreFilter,
  Intent,
  Mode,
  ProfileInput,
} from '@samewhere/contract';
import type {Fixtures, TestUser} from './fixtures';

export const BOTH_MODES = {social: true, romantic: true};

type AttendeeOptions = Partial<ProfileInput> & {
  intent?: Intent;
  note?: string;
};

/** Creates an approved event and a function that adds an attendee who has both modes enabled. */
export async function createEventScenario(
  fixtures: Fixtures,
  eventOptions?: Parameters<Fixtures['createApprovedEvent']>[0],
) {
  const event = await fixtures.createApprovedEvent(eventOptions);
  async function addAttendee({intent, note, ...profile}: AttendeeOptions = {}) {
    const user = await fixtures.createUser({modes: BOTH_MODES, ...profile});
    await fixtures.joinEvent([user], event.id, intent, note);
    return user;
  }
  return {event, addAttendee};
}

export async function listExploreUserIds(
  viewer: TestUser,
  mode: Mode = 'social',
  filter?: ExploreFilter,
) {
  const {items} = await viewer.api.listExploreCards({query: {mode, ...filter}});
  return items.map(card => card.userId);
}

export function sendConnect(
  sender: TestUser,
  {userId}: TestUser,
  mode: Mode = 'social',
) {
  return sender.api.createConnection({body: {userId, mode}});
}

export function sendSkip(
  viewer: TestUser,
  {userId}: {userId: string},
  mode: Mode = 'social',
) {
  return viewer.api.createSkip({params: {userId}, query: {mode}});
}

export function answerRequest(
  recipient: TestUser,
  connectionId: string,
  status: 'accepted' | 'declined',
) {
  return recipient.api.answerConnection({
    params: {connectionId},
    body: {status},
  });
}
