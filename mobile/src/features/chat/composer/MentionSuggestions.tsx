import type {Mention} from '@samewhere/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {
  useAccountSession,
  useDebouncedValue,
  usePageItems,
} from '../../../services';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {Avatar, PersonName, PressableScale} from '../../../ui';
import {useTribeMembersQuery} from '../../tribes/queries';
import {AVATAR_SIZE} from '../message/metrics';

const VISIBLE_ROW_COUNT = 3.5;

interface MentionSuggestionsProps {
  tribeId: string;
  search: string;
  onSelect(mention: Mention): void;
}

export function MentionSuggestions({
  tribeId,
  search,
  onSelect,
}: MentionSuggestionsProps) {
  const {userId: viewerId} = useAccountSession();
  const {data} = useTribeMembersQuery(tribeId, useDebouncedValue(search));
  const members = usePageItems(data).filter(({userId}) => userId !== viewerId);
  if (members.length === 0) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.map(member => (
        <PressableScale
          key={member.userId}
          aria-label={`Mention ${member.displayName}`}
          onPress={() =>
            onSelect({userId: member.userId, name: member.displayName})
          }
          style={styles.row}>
          <Avatar user={member} size={AVATAR_SIZE} />
          <PersonName
            name={member.displayName}
            variant="label"
            numberOfLines={1}
            style={styles.name}
          />
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, maxHeight: VISIBLE_ROW_COUNT * MIN_TOUCH_SIZE},
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 8,
  },
  name: {flex: 1},
});
