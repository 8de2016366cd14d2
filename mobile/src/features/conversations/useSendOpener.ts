import type {MessageContent} from '@samewhere/contract';
import {useLocalWrite} from './useLocalWrite';

/** Returns a function that queues a first message. Its delivery state shows under Messages. */
export function useSendOpener() {
  const runWrite = useLocalWrite();
  return (userId: string, content: MessageContent) =>
    runWrite(engine => engine.sendMessage(userId, content));
}
