import type {Intent} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {syncGroupRequests} from '../groups/placement';
import {lockActiveUser} from '../profiles/userLocks';
import {lockEvent, type AttendanceKey} from './repository';

/** Deletes the attendance, if there is one. The caller holds the user and event locks. */
export async function deleteAttendance(
  context: AppContext,
  transaction: Transaction,
  key: AttendanceKey,
) {
  const attendance = await transaction.queryOptionalRow<{intent: Intent}>(sql`
    WITH attendance AS (DELETE FROM attendances WHERE event_id = ${key.eventId} AND user_id = ${key.userId}
                        RETURNING event_id, intent)
    UPDATE events SET attendee_count = attendee_count - 1 FROM attendance WHERE id = attendance.event_id
    RETURNING attendance.intent`);
  if (attendance) {
    await syncGroupRequests(context, transaction, key.eventId, [
      {userId: key.userId, previousIntent: attendance.intent, intent: null},
    ]);
  }
}

export function leaveEvent(context: AppContext, key: AttendanceKey) {
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, key.userId);
    await lockEvent(transaction, key.eventId);
    await deleteAttendance(context, transaction, key);
  });
}
