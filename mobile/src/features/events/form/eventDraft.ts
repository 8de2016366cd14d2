import {idSchema} from '@samewhere/contract';
import {useEffect, useMemo, useState} from 'react';
import {z} from 'zod';
import {readJsonItem, useAccountSession} from '../../../services';
import {useToast} from '../../../ui';
import {mediaDraftSchema} from '../../media';
import {eventFormValuesSchema} from './formValues';

const eventDraftSchema = z.object({
  /** Stored with the draft, so that a submit repeated after a restart creates no second event. */
  clientEventId: idSchema,
  values: eventFormValuesSchema,
  coverDrafts: z.array(mediaDraftSchema),
});
export type EventDraft = z.infer<typeof eventDraftSchema>;

/** The stored draft of a new event, or of the changes to `eventId`. */
export function useDraftStorage(eventId: string | undefined) {
  const {durableStorage} = useAccountSession();
  const {showToast} = useToast();
  return useMemo(() => {
    const key = `eventDraft:${eventId ?? 'new'}`;
    const reportFailure = () =>
      showToast('Couldn’t update the draft on this phone.', {tone: 'danger'});
    return {
      readDraft: () => readJsonItem(durableStorage, key, eventDraftSchema),
      saveDraft: (draft: EventDraft) =>
        void durableStorage
          .setItem(key, JSON.stringify(draft))
          .catch(reportFailure),
      deleteDraft: () =>
        void durableStorage.removeItem(key).catch(reportFailure),
    };
  }, [durableStorage, eventId, showToast]);
}

/** `restoredDraft` is undefined while it is being read, and null when there is none. */
export function useRestoredDraft(eventId: string | undefined) {
  const {readDraft} = useDraftStorage(eventId);
  const [restoredDraft, setRestoredDraft] = useState<EventDraft | null>();
  const discardRestoredDraft = () => setRestoredDraft(null);
  useEffect(() => {
    readDraft().then(setRestoredDraft, () => setRestoredDraft(null));
  }, [readDraft]);
  return {restoredDraft, discardRestoredDraft};
}
