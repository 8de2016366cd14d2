import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {listAttendees} from './attendees';
import {getEventDetails} from './eventDetails';
import {
  listCategories,
  listCityEvents,
  listOwnEvents,
  listPendingEvents,
} from './eventLists';
import {cancelHostedEvent, createEvent, updateEvent} from './hosting';
import {createJoinQueue} from './joinQueue';
import {leaveEvent} from './leaving';
import {approveEvent, rejectEvent} from './review';

export function registerEventRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.listCategories, () =>
    listCategories(context.database),
  );
  router.handleRoute(routes.listEvents, ({viewer, query}) =>
    listCityEvents(context, viewer, query),
  );
  router.handleRoute(routes.listOwnEvents, ({viewer, query}) =>
    listOwnEvents(context, viewer, query),
  );
  router.handleRoute(routes.getEvent, ({viewer, params}) =>
    getEventDetails(context, viewer, params.eventId),
  );

  router.handleRoute(routes.createEvent, async ({viewer, body}) => {
    const eventId = await createEvent(context, viewer.userId, body);
    return getEventDetails(context, viewer, eventId);
  });
  router.handleRoute(routes.updateEvent, async ({viewer, params, body}) => {
    await updateEvent(context, viewer, params.eventId, body);
    return getEventDetails(context, viewer, params.eventId);
  });
  router.handleRoute(routes.cancelEvent, async ({viewer, params}) => {
    await cancelHostedEvent(context, viewer, params.eventId);
    return getEventDetails(context, viewer, params.eventId);
  });

  const joinQueue = createJoinQueue(context);
  router.handleRoute(routes.joinEvent, async ({viewer, params, body}) => {
    await joinQueue.joinEvent(params.eventId, {...body, userId: viewer.userId});
    return getEventDetails(context, viewer, params.eventId);
  });
  router.handleRoute(routes.leaveEvent, ({viewer, params}) =>
    leaveEvent(context, {...params, userId: viewer.userId}),
  );
  router.handleRoute(routes.listAttendees, ({viewer, params, query}) =>
    listAttendees(context, viewer, params.eventId, query),
  );

  router.handleRoute(routes.listPendingEvents, ({viewer, query}) =>
    listPendingEvents(context, viewer, query),
  );
  router.handleRoute(routes.approveEvent, async ({viewer, params, body}) => {
    await approveEvent(context, {...params, ...body, adminId: viewer.userId});
    return getEventDetails(context, viewer, params.eventId);
  });
  router.handleRoute(routes.rejectEvent, async ({viewer, params, body}) => {
    await rejectEvent(context, {...params, ...body, adminId: viewer.userId});
    return getEventDetails(context, viewer, params.eventId);
  });
}
