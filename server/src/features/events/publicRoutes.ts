import {eventParamsSchema} from '@samewhere/contract';
import type {FastifyReply} from 'fastify';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {sendPage} from '../pages/layout';
import {renderCalendarFile} from './calendarFile';
import {findPublicEvent, type PublicEvent} from './publicEvent';
import {buildEventPage, UNAVAILABLE_EVENT_PAGE} from './publicPage';

/** Registers what a browser, a link preview or a calendar reads without signing in. */
export function registerPublicEventRoutes({context, fastify}: FeatureHost) {
  function sendUnavailablePage(reply: FastifyReply) {
    return sendPage(reply.code(404), context, UNAVAILABLE_EVENT_PAGE);
  }

  function registerRoute(
    path: string,
    sendEvent: (event: PublicEvent, reply: FastifyReply) => FastifyReply,
  ) {
    fastify.get(path, {schema: {hide: true}}, async (request, reply) => {
      // Parsed here, so that a truncated link gets a page instead of a JSON error.
      const {data: params} = eventParamsSchema.safeParse(request.params);
      const event =
        params &&
        (await findPublicEvent(
          context.database,
          params.eventId,
          context.getCurrentTime(),
        ));
      reply.header('Cache-Control', 'no-cache');
      return event ? sendEvent(event, reply) : sendUnavailablePage(reply);
    });
  }

  registerRoute('/e/:eventId', (event, reply) =>
    event.isHostSuspended
      ? sendUnavailablePage(reply)
      : sendPage(reply, context, buildEventPage(context, event)),
  );

  // Link previews keep an image URL for longer than a signed one is valid.
  registerRoute(
    '/e/:eventId/cover.jpg',
    ({summary: {coverId}, isHostSuspended}, reply) =>
      coverId && !isHostSuspended
        ? reply.redirect(context.mediaUrls.signImage(coverId).url)
        : sendUnavailablePage(reply),
  );

  // Stays available during the host's suspension, because attendees keep the event.
  registerRoute('/e/:eventId/calendar.ics', (event, reply) =>
    reply
      .type('text/calendar; charset=utf-8')
      .header('Content-Disposition', 'attachment; filename="event.ics"')
      .send(renderCalendarFile(context, event)),
  );
}
