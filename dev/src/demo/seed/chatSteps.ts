import {tribeMessageInputSchema} from '@samewhere/contract';
import {deriveMessageId} from '@samewhere/server/features/chat/sending/messageId';
import type {PersonKey} from '../content/people';
import type {DemoMessage, DemoThread} from '../content/types';
import {addResponses, markMessageRead, moderateMessage} from './messageActions';
import {getTribeParams, type Step, type StepContext} from './scenario';

const MESSAGE_INTERVAL_HOURS = 4 / 60;

interface ChatOptions {
  threads?: DemoThread[];
  moderator: PersonKey;
  /** Defaults to the tribe that the scenario created. */
  getTribeId?(context: StepContext, member: PersonKey): Promise<string>;
}

async function postMessage(
  {getUser, deriveClientId, sendMessage}: StepContext,
  tribeId: string,
  {author, text, image, replyTo, mentions, poll}: DemoMessage,
  earlierMessages: DemoMessage[],
) {
  const getUserId = async (person: PersonKey) => (await getUser(person)).userId;
  const getClientKey = (index: number) => ({
    tribeId,
    clientMessageId: deriveClientId(`message:${index}`),
  });
  const quotedIndex = earlierMessages.findLastIndex(
    message => message.author === replyTo,
  );
  const {userId, uploadImage} = await getUser(author);
  const input = tribeMessageInputSchema.parse({
    ...getClientKey(earlierMessages.length),
    text,
    imageId: image && (await uploadImage(`covers/${image}`)),
    replyToId:
      replyTo &&
      deriveMessageId(await getUserId(replyTo), getClientKey(quotedIndex)),
    mentionedUserIds: mentions && (await Promise.all(mentions.map(getUserId))),
    pollOptions: poll && Object.keys(poll),
  });
  return sendMessage(userId, input);
}

export function buildChatSteps({
  threads = [],
  moderator,
  getTribeId = async context => getTribeParams(context).tribeId,
}: ChatOptions): Step[] {
  const messages = threads.flatMap(thread =>
    thread.messages.map((message, index) => ({
      ...message,
      hoursAgo: thread.hoursAgo - index * MESSAGE_INTERVAL_HOURS,
      isLastRead: !thread.isUnread && index === thread.messages.length - 1,
    })),
  );
  return messages.map((message, index) => ({
    hoursAgo: message.hoursAgo,
    async runStep(context) {
      const tribeId = await getTribeId(context, message.author);
      const {id: messageId} = await postMessage(
        context,
        tribeId,
        message,
        messages.slice(0, index),
      );
      const reference = {tribeId, messageId};
      await addResponses(context, reference, message);
      if (message.isLastRead) {
        await markMessageRead(context, reference);
      }
      await moderateMessage(context, reference, message, moderator);
    },
  }));
}
