import type {Config} from '../../infrastructure/config';

export function buildPublicEventUrls(config: Config, eventId: string) {
  const shareUrl = `${config.publicUrl}/e/${eventId}`;
  return {shareUrl, calendarUrl: `${shareUrl}/calendar.ics`};
}
