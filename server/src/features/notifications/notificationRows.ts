import type {AppNotification} from '@samewhere/contract';
import type {MediaUrls} from '../../infrastructure/mediaUrls';
import {mapOptionalUser, type UserSummaryRow} from '../profiles/userSummary';

export interface NotificationRow extends Omit<
  AppNotification,
  'actor' | 'unreadCount'
> {
  actor: UserSummaryRow | null;
  unreadCount?: number | null;
}

export function mapNotification(
  mediaUrls: MediaUrls,
  row: NotificationRow,
): AppNotification {
  return {
    ...row,
    actor: mapOptionalUser(mediaUrls, row.actor),
    unreadCount: row.unreadCount ?? undefined,
  };
}
