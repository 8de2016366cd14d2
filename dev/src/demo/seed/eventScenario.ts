import {CITY_IDS} from '../content/cities';
import {ADMIN_KEY} from '../content/logins';
import type {PersonKey} from '../content/people';
import type {DemoAttendees, DemoEvent} from '../content/types';
import {buildChatSteps} from './chatSteps';
import {computeEventTimes} from './eventTimes';
import {createReports} from './reports';
import {
  getEventParams,
  getTribeParams,
  listEntries,
  requireId,
  type Scenario,
  type Step,
  type StepContext,
} from './scenario';

const DEFAULT_SUBMITTED_HOURS_AGO = 7 * 24;
const PROMOTION_HOURS_AGO = 100;
const REPORT_HOURS_AGO = 10;
const RECENT_JOIN_HOURS_AGO = 0.5;
const JOIN_INTERVAL_HOURS = 0.1;
const MIN_REPEAT_DAYS = 7;

export const getEventScenarioKey = (title: string) => `event:${title}`;

async function submitEvent(context: StepContext, event: DemoEvent) {
  const {title, categoryId, venue, description, capacity} = event;
  const {api, uploadImage} = await context.getUser(event.host);
  const {id} = await api.createEvent({
    body: {
      title,
      categoryId,
      venue,
      description,
      capacity,
      ...computeEventTimes(event, context.anchorTime),
      cityId: CITY_IDS[event.city ?? 'lisbon'],
      coverId: await uploadImage(`covers/${event.cover}`),
      clientEventId: context.deriveClientId('event'),
    },
  });
  context.ids.eventId = id;
}

async function reviewEvent(
  context: StepContext,
  {rejectReason, isPending}: DemoEvent,
) {
  const {api} = await context.getUser(ADMIN_KEY);
  const params = getEventParams(context);
  let event = await api.getEvent({params});
  if (event.status === 'pending' && !isPending) {
    event = rejectReason
      ? await api.rejectEvent({params, body: {reason: rejectReason}})
      : await api.approveEvent({params});
  }
  context.ids.tribeId = event.tribeId ?? undefined;
}

async function promoteModerator(
  context: StepContext,
  {host, moderator}: DemoEvent,
) {
  if (moderator) {
    const {api} = await context.getUser(host);
    const {userId} = await context.getUser(moderator);
    await api.setTribeMemberRole({
      params: {...getTribeParams(context), userId},
      body: {role: 'moderator'},
    });
  }
}

async function reportEvent(context: StepContext, {report}: DemoEvent) {
  if (report) {
    await createReports(context, report, {
      targetType: 'event',
      targetId: getEventParams(context).eventId,
    });
  }
}

function buildJoinSteps(
  attendees: DemoAttendees | undefined,
  firstHoursAgo: number,
): Step[] {
  return listEntries(attendees)
    .flatMap(([intent, notes]) =>
      listEntries(notes).map(([person, note]) => ({
        person,
        body: {intent, note},
      })),
    )
    .map(({person, body}, index) => ({
      hoursAgo: firstHoursAgo - index * JOIN_INTERVAL_HOURS,
      async runStep(context) {
        const {api} = await context.getUser(person);
        await api.joinEvent({params: getEventParams(context), body});
      },
    }));
}

async function getSmallGroupTribeId(context: StepContext, member: PersonKey) {
  const {api} = await context.getUser(member);
  const group = await api.getSmallGroup({params: getEventParams(context)});
  return requireId(
    group.status === 'placed' ? group.tribeId : undefined,
    'the small group',
  );
}

export function buildEventScenario(event: DemoEvent): Scenario {
  const {
    dayOffset,
    durationHours,
    submittedHoursAgo = DEFAULT_SUBMITTED_HOURS_AGO,
  } = event;
  const endDayOffset = dayOffset + Math.ceil(durationHours / 24);
  return {
    key: getEventScenarioKey(event.title),
    repeatAfterDays:
      dayOffset < 0 ? undefined : Math.max(MIN_REPEAT_DAYS, endDayOffset),
    steps: [
      {
        hoursAgo: submittedHoursAgo,
        runStep: context => submitEvent(context, event),
      },
      {
        hoursAgo: submittedHoursAgo - 1,
        runStep: context => reviewEvent(context, event),
      },
      ...buildJoinSteps(event.attendees, submittedHoursAgo - 2),
      ...buildJoinSteps(event.recentAttendees, RECENT_JOIN_HOURS_AGO),
      {
        hoursAgo: PROMOTION_HOURS_AGO,
        runStep: context => promoteModerator(context, event),
      },
      {
        hoursAgo: REPORT_HOURS_AGO,
        runStep: context => reportEvent(context, event),
      },
      ...buildChatSteps({threads: event.chat, moderator: event.host}),
      ...buildChatSteps({
        threads: event.smallGroupChat,
        moderator: ADMIN_KEY,
        getTribeId: getSmallGroupTribeId,
      }),
    ],
  };
}
