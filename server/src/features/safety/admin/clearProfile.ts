import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Transaction} from '../../../infrastructure/database/database';
import {createNotifications} from '../../notifications/createNotifications';
import {deleteUploads} from '../../uploads/service';
import {listRelatedUserIds} from '../visibilityChanges';

/** Erases a locked user's bio, event notes, photos and video, and notifies the user. */
export async function clearProfile(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const profile = await transaction.queryOptionalRow<{
    uploadIds: (string | null)[];
  }>(sql`
    SELECT photo_ids || video_id AS upload_ids FROM profiles WHERE user_id = ${userId} FOR NO KEY UPDATE`);
  if (!profile) {
    return;
  }
  await transaction.execute(sql`
    WITH cleared_notes AS (UPDATE attendances SET note = '' WHERE user_id = ${userId} AND note <> '')
    UPDATE profiles SET bio = '', photo_ids = '{}', video_id = NULL, updated_at = ${context.getCurrentTime()}
     WHERE user_id = ${userId}`);
  await deleteUploads(transaction, profile.uploadIds);
  await createNotifications(context, transaction, {
    userIds: [userId],
    type: 'profile_cleared',
    refId: userId,
  });
  const relatedUserIds = await listRelatedUserIds(transaction, userId);
  transaction.runAfterCommit(() => {
    context.realtime.invalidateResources([userId], ['account']);
    context.realtime.invalidateResources(
      [userId, ...relatedUserIds],
      [
        'profiles',
        'events',
        'explore',
        'groups',
        'tribes',
        'connections',
        'conversations',
      ],
    );
  });
}
