import {idSchema} from '@samewhere/contract';
import {z} from 'zod';
import {mediaDraftSchema} from '../../media';
import {eventFormValuesSchema} from './formValues';

export const eventDraftSchema = z.object({
  /** Stored with the draft, so that a submit repeated after a restart creates no second event. */
  clientEventId: idSchema,
  values: eventFormValuesSchema,
  coverDrafts: z.array(mediaDraftSchema),
});
export type EventDraft = z.infer<typeof eventDraftSchema>;

/** Names the stored draft of a new event, or of the changes to `eventId`. */
export const getEventDraftKey = (eventId = 'new') => `eventDraft:${eventId}`;
