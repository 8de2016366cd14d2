import type {DemoTribe} from '../content/types';
import {buildChatSteps} from './chatSteps';
import {getEventScenarioKey} from './eventScenario';
import {getTribeParams, type Scenario, type StepContext} from './scenario';

const CREATION_HOURS_AGO = 6 * 24;

async function createTribe(
  context: StepContext,
  {name, description, visibility, cover, owner, linkedEventTitle}: DemoTribe,
) {
  const {api, uploadImage} = await context.getUser(owner);
  // The route has no idempotency key, so a repeated step looks for its earlier result.
  const {items: ownTribes} = await api.listTribes();
  const tribe =
    ownTribes.find(ownTribe => ownTribe.name === name) ??
    (await api.createTribe({
      body: {
        name,
        description,
        visibility,
        coverId: await uploadImage(`covers/${cover}`),
        eventId:
          linkedEventTitle &&
          context.getScenarioIds(getEventScenarioKey(linkedEventTitle)).eventId,
      },
    }));
  context.ids.tribeId = tribe.id;
}

async function addMembers(context: StepContext, tribe: DemoTribe) {
  const params = getTribeParams(context);
  const owner = await context.getUser(tribe.owner);
  const {inviteCode} = await owner.api.getTribe({params});
  for (const member of tribe.members) {
    const {api} = await context.getUser(member);
    await api.joinTribe({params, body: {inviteCode}});
    if (member === tribe.mutedBy) {
      await api.updateTribeMembership({params, body: {muted: true}});
    }
  }
}

export function buildTribeScenario(tribe: DemoTribe): Scenario {
  return {
    key: `tribe:${tribe.name}`,
    steps: [
      {
        hoursAgo: CREATION_HOURS_AGO,
        runStep: context => createTribe(context, tribe),
      },
      {
        hoursAgo: CREATION_HOURS_AGO - 1,
        runStep: context => addMembers(context, tribe),
      },
      ...buildChatSteps({threads: tribe.chat, moderator: tribe.owner}),
    ],
  };
}
