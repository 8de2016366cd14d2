import {isDeepStrictEqual} from 'node:util';
import {
  normalizeBlockedWords,
  type ModerationActionType,
  type PostingRulesInput,
  type TribePostingRules,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {
  assertTribeModerator,
  assertTribeOpen,
  runAsTribeModerator,
  type MemberKey,
} from '../tribes/access';
import {broadcastTribeUpdate} from '../tribes/lifecycle';
import {recordTribeAction} from './tribeActions';

function readPostingRules(queryable: Queryable, tribeId: string) {
  return queryable.queryRow<TribePostingRules>(sql`
    SELECT slow_mode_seconds, is_moderators_only, blocked_words FROM tribes WHERE id = ${tribeId}`);
}

function listChanges(previous: TribePostingRules, next: TribePostingRules) {
  const settings: [keyof TribePostingRules, ModerationActionType, string][] = [
    ['slowModeSeconds', 'set_slow_mode', String(next.slowModeSeconds)],
    [
      'isModeratorsOnly',
      'set_moderators_only',
      next.isModeratorsOnly ? 'on' : 'off',
    ],
    ['blockedWords', 'set_blocked_words', String(next.blockedWords.length)],
  ];
  return settings.flatMap(([key, action, detail]) =>
    isDeepStrictEqual(previous[key], next[key]) ? [] : {action, detail},
  );
}

export async function getPostingRules(
  {database}: AppContext,
  {tribeId, userId}: MemberKey,
) {
  await assertTribeModerator(database, tribeId, userId);
  return readPostingRules(database, tribeId);
}

export function updatePostingRules(
  context: AppContext,
  caller: MemberKey,
  input: PostingRulesInput,
) {
  const {tribeId, userId: actorId} = caller;
  return runAsTribeModerator(
    context.database,
    caller,
    async (transaction, actor) => {
      assertTribeOpen(actor);
      const previous = await readPostingRules(transaction, tribeId);
      const next = {
        ...previous,
        ...input,
        blockedWords: normalizeBlockedWords(
          input.blockedWords ?? previous.blockedWords,
        ),
      };
      const {blockedWords, ...publicRules} = next;
      await transaction.execute(sql`
      UPDATE tribes
         SET slow_mode_seconds = ${next.slowModeSeconds}, is_moderators_only = ${next.isModeratorsOnly},
             blocked_words = ${blockedWords}
       WHERE id = ${tribeId}`);
      broadcastTribeUpdate(context, transaction, {
        tribeId,
        changes: publicRules,
      });
      for (const change of listChanges(previous, next)) {
        await recordTribeAction(context, transaction, {
          ...change,
          tribeId,
          actorId,
        });
      }
      return next;
    },
  );
}
