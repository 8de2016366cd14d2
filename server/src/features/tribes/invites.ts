import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {recordTribeAction} from '../moderation/tribeActions';
import {
  assertCustomTribe,
  assertNotBanned,
  assertTribeOpen,
  getTribeAccess,
  runAsTribeModerator,
  type MemberKey,
} from './access';
import {createInvalidInviteError, generateInviteCode} from './inviteCodes';
import {getTribeDetails} from './tribeDetails';
import {
  buildTribePreviewColumns,
  mapTribePreview,
  type TribePreviewRow,
} from './tribePreview';

export async function getInvitePreview(
  context: AppContext,
  viewerId: string,
  inviteCode: string,
) {
  const row = await context.database.queryOptionalRow<TribePreviewRow>(sql`
    SELECT ${buildTribePreviewColumns(viewerId, context.getCurrentTime())}
      FROM tribes tribe WHERE tribe.invite_code = ${inviteCode} AND tribe.closed_at IS NULL`);
  if (!row) {
    throw createInvalidInviteError();
  }
  assertNotBanned(await getTribeAccess(context.database, row.id, viewerId));
  return mapTribePreview(context.mediaUrls, row);
}

export function resetInviteCode(context: AppContext, caller: MemberKey) {
  const {tribeId, userId: actorId} = caller;
  return runAsTribeModerator(
    context.database,
    caller,
    async (transaction, actor) => {
      assertCustomTribe(actor);
      assertTribeOpen(actor);
      await transaction.execute(
        sql`UPDATE tribes SET invite_code = ${generateInviteCode()} WHERE id = ${tribeId}`,
      );
      await recordTribeAction(context, transaction, {
        action: 'reset_invite',
        tribeId,
        actorId,
      });
      return getTribeDetails(context, transaction, tribeId, actorId);
    },
  );
}
