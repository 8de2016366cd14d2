import {randomUUID} from 'node:crypto';
import type {AppContext} from '@samewhere/server/infrastructure/context';
import sql from 'sql-template-tag';
import type {PanelData} from './types';

const SCRIPT_STEPS = [
  {label: 'Approved', type: 'event_approved', subject: 'eventId'},
  {label: 'Event changed', type: 'event_changed', subject: 'eventId'},
  {label: 'Tribe message', type: 'tribe_message', subject: 'tribeId'},
] as const;

/** The notifications refer to the most attended event, so that they open a screen. */
export async function buildPushScript({
  database,
  getCurrentTime,
}: AppContext): Promise<PanelData['pushScript']> {
  const event = await database.queryOptionalRow<{
    eventId: string;
    tribeId: string;
    title: string;
  }>(sql`
    SELECT event_id, tribes.id AS tribe_id, title
      FROM events JOIN tribes ON event_id = events.id AND kind = 'event'
     WHERE events.status = 'approved'
     ORDER BY attendee_count DESC LIMIT 1`);
  if (!event) {
    return [];
  }
  return SCRIPT_STEPS.map(({label, type, subject}) => ({
    label,
    notification: {
      id: randomUUID(),
      type,
      variant: null,
      refId: event[subject],
      actor: null,
      subjectTitle: event.title,
      read: false,
      createdAt: getCurrentTime().toISOString(),
    },
  }));
}
