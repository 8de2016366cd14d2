import ical from 'ical-generator';
import type {AppContext} from '../../infrastructure/context';
import type {PublicEvent} from './publicEvent';
import {buildPublicEventUrls} from './publicUrls';

/** The id and sequence let a calendar update an entry that was imported before. */
export function renderCalendarFile(
  context: AppContext,
  {summary, ...event}: PublicEvent,
) {
  return ical({
    prodId: {company: 'Samewhere', product: 'Samewhere'},
    events: [
      {
        id: summary.id,
        sequence: event.revision,
        stamp: context.getCurrentTime(),
        start: new Date(event.startAt),
        end: new Date(event.endAt),
        summary: summary.title,
        description: event.description,
        location: `${event.venue}, ${event.cityName}`,
        url: buildPublicEventUrls(context.config, summary.id).shareUrl,
      },
    ],
  }).toString();
}
