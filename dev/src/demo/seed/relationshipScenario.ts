import {LOGINS} from '../content/logins';
import {BLOCKS, CONNECTIONS, PROFILE_REPORTS} from '../content/relationships';
import {createReports} from './reports';
import type {Scenario, Step} from './scenario';

const LAST_VISIT_HOURS_AGO = 24;

const connectionSteps = CONNECTIONS.map(
  ({hoursAgo, mode, isMutual, ...people}): Step => ({
    hoursAgo,
    async runStep({getUser}) {
      const requester = await getUser(people.requester);
      const {api, userId} = await getUser(people.recipient);
      await requester.api.createConnection({body: {userId, mode}});
      if (isMutual) {
        await api.createConnection({body: {userId: requester.userId, mode}});
      }
      if (isMutual || mode === 'social') {
        await requester.api.createConversation({body: {userId}});
      }
    },
  }),
);

const blockSteps = BLOCKS.map(({hoursAgo, blocker, target}): Step => ({
  hoursAgo,
  async runStep({getUser}) {
    const {api} = await getUser(blocker);
    const {userId} = await getUser(target);
    await api.blockUser({params: {userId}});
  },
}));

const reportSteps = PROFILE_REPORTS.map((report): Step => ({
  hoursAgo: report.hoursAgo,
  async runStep(context) {
    const {userId} = await context.getUser(report.target);
    await createReports(context, report, {
      targetType: 'user',
      targetId: userId,
    });
  },
}));

const readNotificationSteps = LOGINS.map(({person}): Step => ({
  hoursAgo: LAST_VISIT_HOURS_AGO,
  async runStep({getUser}) {
    const {api} = await getUser(person);
    await api.markNotificationsRead({body: {}});
  },
}));

export const RELATIONSHIP_SCENARIO: Scenario = {
  key: 'relationships',
  steps: [
    ...connectionSteps,
    ...blockSteps,
    ...reportSteps,
    ...readNotificationSteps,
  ],
};
