import ical from 'ical-generator';
import type {AppContext} from '../../infrastructure/context';
import type {PublicEvent} from './publicEvent';
import {buildPublicEventUrls} from './publicUrls';

/** RFC 5545 forbids control characters, and some parsers split lines on separators that the library does not escape. */
function sanitizeCalendarText(text: string) {
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '');
}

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
        summary: sanitizeCalendarText(summary.title),
        description: sanitizeCalendarText(event.description),
        location: sanitizeCalendarText(`${event.venue}, ${event.cityName}`),
        url: buildPublicEventUrls(context.config, summary.id).shareUrl,
      },
    ],
  }).toString();
}
