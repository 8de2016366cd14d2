import html from 'html-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {PageContent} from '../pages/layout';
import type {PublicEvent} from './publicEvent';
import {buildPublicEventUrls} from './publicUrls';

export const UNAVAILABLE_EVENT_PAGE: PageContent = {
  title: 'Event not available',
  body: html`<h1>This event isn’t available</h1>
    <p>It may have been cancelled, or the link may be incomplete.</p>`,
};

// The times are already local to the city, so they are formatted without a conversion.
const wallClockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'UTC',
  dateStyle: 'full',
  timeStyle: 'short',
});

export function buildEventPage(
  context: AppContext,
  {summary, ...event}: PublicEvent,
): PageContent {
  // `html` drops escaped values inside URL attributes. These URLs hold no user text, so they are inserted as they are.
  const {shareUrl, calendarUrl} = buildPublicEventUrls(
    context.config,
    summary.id,
  );
  const cover = context.mediaUrls.signOptionalImage(summary.coverId);
  const timeRange = wallClockFormat.formatRange(
    new Date(`${summary.startLocal}Z`),
    new Date(`${summary.endLocal}Z`),
  );
  const hasEnded = new Date(event.endAt) <= context.getCurrentTime();
  return {
    title: summary.title,
    description: `${timeRange} · ${event.venue}, ${event.cityName}`,
    imageUrl: cover && `${shareUrl}/cover.jpg`,
    body: html`$${cover ? html`<img class="cover" src="$${cover.url}" alt="" />` : ''}
      <p class="overline">${event.categoryName} · ${event.cityName}</p>
      <h1 dir="auto">${summary.title}</h1>
      $${hasEnded ? html`<p class="notice">This event has ended.</p>` : ''}
      <section class="card">
        <p><strong>${timeRange}</strong><br />${event.cityName} time</p>
        <p><strong dir="auto">${event.venue}</strong><br />${event.cityName}</p>
      </section>
      <p class="multiline" dir="auto">${event.description}</p>
      <a class="button" href="samewhere://events/$${summary.id}"
        >Open in Samewhere</a
      >
      $${hasEnded ? '' : html`<a class="button secondary" href="$${calendarUrl}">Add to calendar</a>`}
      <p>
        Join in the Samewhere app to meet the people going for the same reason
        as you.
      </p>`,
  };
}
