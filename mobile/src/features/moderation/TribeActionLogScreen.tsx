import type {TribeAction} from '@samewhere/contract';
import {formatListTimestamp, isolateBidi} from '../../formatting';
import type {StackScreenProps} from '../../navigation/types';
import {createGroupedListProps, PagedList} from '../../queryViews';
import {usePageItems} from '../../services';
import {EmptyState, IconTile, ListRow} from '../../ui';
import {listStyles} from '../tribes/components/listStyles';
import {useTribeQuery} from '../tribes/queries';
import {describeModerationAction} from './actionText';
import {HostToolScreen} from './components/HostToolScreen';
import {getModeratedUserName} from './moderationText';
import {useTribeActionsQuery} from './queries';

function renderEntry(entry: TribeAction) {
  const {title, detail, icon, tone} = describeModerationAction(
    entry,
    getModeratedUserName(entry.actor),
    getModeratedUserName(entry.target),
  );
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={detail ? isolateBidi(detail) : undefined}
      value={formatListTimestamp(entry.createdAt)}
    />
  );
}

export function TribeActionLogScreen({
  route,
}: StackScreenProps<'TribeActionLog'>) {
  const {tribeId} = route.params;
  const tribe = useTribeQuery(tribeId).data;
  const query = useTribeActionsQuery(tribeId);
  const entries = usePageItems(query.data);
  return (
    <HostToolScreen title="Action log" tribe={tribe} query={query}>
      <PagedList
        contentContainerStyle={listStyles.belowNavigationBar}
        query={query}
        {...createGroupedListProps(entries, entry => entry.id, renderEntry)}
        emptyState={
          <EmptyState
            icon="history"
            title="No actions yet"
            message="Everything that hosts, moderators and admins do in this tribe is listed here."
          />
        }
      />
    </HostToolScreen>
  );
}
