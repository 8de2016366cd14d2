import type {TribeInput, TribeRole} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../src/infrastructure/database/database';
import type {TestUser} from './fixtures';
import {TEST_CITIES} from './testDatabase';

export async function joinTestTribe(
  users: TestUser[],
  tribeId: string,
  inviteCode?: string | null,
) {
  for (const user of users) {
    await user.api.joinTribe({params: {tribeId}, body: {inviteCode}});
  }
}

/** Creates a custom tribe, which `members` join in order. */
export async function createTestTribe(
  owner: TestUser,
  {members = [], ...fields}: Partial<TribeInput> & {members?: TestUser[]} = {},
) {
  const tribe = await owner.api.createTribe({
    body: {
      name: 'Sunday Sketchers',
      description: '',
      visibility: 'open',
      ...fields,
    },
  });
  await joinTestTribe(members, tribe.id, tribe.inviteCode);
  return {
    ...tribe,
    inviteCode: tribe.inviteCode ?? '',
    inviteUrl: tribe.inviteUrl ?? '',
    params: {tribeId: tribe.id},
  };
}

export function setTribeRole(
  actor: TestUser,
  tribeId: string,
  {userId}: TestUser,
  role: TribeRole,
) {
  return actor.api.setTribeMemberRole({
    params: {tribeId, userId},
    body: {role},
  });
}

export async function getModerationNotification(user: TestUser) {
  const {items} = await user.api.listNotifications();
  return items.find(({type}) => type === 'tribe_moderation');
}

/** Adds "Member 1" to "Member `count`" in one statement; thousands of sign-ups would take too long. */
export async function insertTribeMembers(
  database: Queryable,
  tribeId: string,
  count: number,
) {
  await database.execute(sql`
    WITH new_member AS (SELECT gen_random_uuid() AS id, number FROM generate_series(1, ${count}::int) number),
         new_users AS (INSERT INTO users (id) SELECT id FROM new_member),
         new_profiles AS (
           INSERT INTO profiles (user_id, display_name, birth_date, city_id, social_enabled, romantic_enabled, active_mode)
           SELECT id, 'Member ' || number, '1995-05-10', ${TEST_CITIES.lisbon.id}, true, false, 'social' FROM new_member),
         tribe AS (UPDATE tribes SET member_count = member_count + ${count} WHERE id = ${tribeId})
    INSERT INTO tribe_members (tribe_id, user_id, last_read_sequence) SELECT ${tribeId}, id, 0 FROM new_member`);
}
