import {useEffect, useState} from 'react';
import {z} from 'zod';
import {usePlatform} from '../../../platform';
import {readJsonItem, useAccountSession} from '../../../services';
import {messageContentSchema} from '../sync/outboxEntry';

const draftSchema = messageContentSchema.extend({
  /** Lets the slow-mode countdown continue after the chat is reopened. */
  lastSentAtMs: z.number().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = {text: ''};

/** The tribe's unsent text, reply and photo. Every change is stored, so the draft survives a restart. */
export function useDraft(tribeId: string) {
  const {durableStorage} = useAccountSession();
  const {crashReporter} = usePlatform();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const storageKey = `tribe-draft:${tribeId}`;

  useEffect(() => {
    readJsonItem(durableStorage, storageKey, draftSchema).then(
      storedDraft =>
        setDraft(
          current => (current === EMPTY_DRAFT && storedDraft) || current,
        ),
      crashReporter.recordError,
    );
  }, [crashReporter, durableStorage, storageKey]);

  useEffect(() => {
    if (draft !== EMPTY_DRAFT) {
      durableStorage
        .setItem(storageKey, JSON.stringify(draft))
        .catch(crashReporter.recordError);
    }
  }, [crashReporter, draft, durableStorage, storageKey]);

  return [draft, setDraft] as const;
}
