import type {MessageReference} from '@samewhere/contract';
import {
  pinMessage,
  removeMessage,
} from '@samewhere/server/features/chat/messageActions';
import {advanceReadMarkers} from '@samewhere/server/features/chat/readMarkers';
import {LOGINS} from '../content/logins';
import type {PersonKey} from '../content/people';
import type {DemoMessage} from '../content/types';
import {createReports} from './reports';
import {listEntries, type StepContext} from './scenario';

const TIMEOUT_MINUTES = 24 * 60;

/** Adds the message's reactions and votes. */
export async function addResponses(
  {getUser, recordResponse}: StepContext,
  reference: MessageReference,
  {reactions, poll = {}}: DemoMessage,
) {
  const responses = [
    ...listEntries(reactions).map(([emoji, people]) => ({
      people,
      input: {...reference, emoji, isActive: true},
    })),
    ...Object.values(poll).map((people, optionIndex) => ({
      people,
      input: {...reference, optionIndex},
    })),
  ];
  for (const {people, input} of responses) {
    await Promise.all(
      people.map(async person =>
        recordResponse((await getUser(person)).userId, input),
      ),
    );
  }
}

/** Advances the read marker of each panel login that is a member of the tribe. */
export async function markMessageRead(
  {getUser, appContext}: StepContext,
  reference: MessageReference,
) {
  for (const {person} of LOGINS) {
    const {userId} = await getUser(person);
    await advanceReadMarkers(appContext.database, [{...reference, userId}]);
  }
}

export async function moderateMessage(
  context: StepContext,
  reference: MessageReference,
  message: DemoMessage,
  moderator: PersonKey,
) {
  const {api, userId} = await context.getUser(moderator);
  const {tribeId, messageId} = reference;
  if (message.report) {
    await createReports(context, message.report, {
      targetType: 'tribe_message',
      targetId: messageId,
    });
  }
  if (message.isPinned) {
    await pinMessage(context.appContext, userId, reference);
  }
  if (message.timeoutReason) {
    await api.timeOutTribeMember({
      params: {tribeId},
      body: {
        target: {messageId},
        reason: message.timeoutReason,
        durationMinutes: TIMEOUT_MINUTES,
      },
    });
  }
  if (message.banReason) {
    await api.banTribeMember({
      params: {tribeId},
      body: {target: {messageId}, reason: message.banReason},
    });
  }
  if (message.isRemoved) {
    await removeMessage(context.appContext, userId, reference);
  }
}
