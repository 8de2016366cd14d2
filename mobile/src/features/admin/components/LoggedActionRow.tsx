import type {LoggedAction} from '@samewhere/contract';
import {formatListTimestamp, isolateBidi} from '../../../formatting';
import {IconTile, ListRow} from '../../../ui';
import {describeModerationAction} from '../../moderation/actionText';

export function LoggedActionRow({entry}: {entry: LoggedAction}) {
  const {icon, tone, title, detail} = describeModerationAction(
    entry,
    entry.actor?.displayName ?? 'A deleted user',
    // A report about a small group names the group, in `detail`, and no user.
    entry.targetUser?.displayName ??
      (entry.action === 'dismiss_reports' && entry.detail
        ? entry.detail
        : 'a deleted user'),
  );
  const subtitleParts = [...new Set([entry.tribeName ?? '', detail])].filter(
    Boolean,
  );
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitleParts.map(isolateBidi).join(' · ') || undefined}
      value={formatListTimestamp(entry.createdAt)}
    />
  );
}
