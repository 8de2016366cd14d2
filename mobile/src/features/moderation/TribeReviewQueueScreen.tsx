import {StyleSheet, View} from 'react-native';
import {DoubleTapGuard} from '../../forms';
import type {StackScreenProps} from '../../navigation/types';
import {PagedList} from '../../queryViews';
import {usePageItems} from '../../services';
import {spacing} from '../../theme';
import {CardSkeleton, EmptyState} from '../../ui';
import {listStyles} from '../tribes/components/listStyles';
import {useTribeQuery} from '../tribes/queries';
import {HostToolScreen} from './components/HostToolScreen';
import {ReviewItemCard} from './components/ReviewItemCard';
import {REVIEW_QUEUE_TITLES} from './moderationText';
import {useReviewQueueQuery} from './queries';
import {useMemberActions} from './useMemberActions';

const EMPTY_MESSAGES = {
  reported: 'Messages that members report will appear here.',
  held: 'Messages that the filters hold back will appear here.',
};

export function TribeReviewQueueScreen({
  route,
}: StackScreenProps<'TribeReviewQueue'>) {
  const {tribeId, kind} = route.params;
  const tribe = useTribeQuery(tribeId).data;
  const query = useReviewQueueQuery(tribeId, kind);
  const items = usePageItems(query.data);
  const {openAuthorSheet, memberSheets} = useMemberActions(tribe);
  return (
    <HostToolScreen
      title={REVIEW_QUEUE_TITLES[kind]}
      tribe={tribe}
      query={query}>
      <DoubleTapGuard
        contentKey={items.map(item => item.messageId).join()}
        fillsParent>
        <PagedList
          contentContainerStyle={listStyles.belowNavigationBar}
          query={query}
          rows={items}
          keyExtractor={item => item.messageId}
          renderItem={({item}) => (
            <View style={styles.cell}>
              <ReviewItemCard
                key={item.messageId}
                tribeId={tribeId}
                item={item}
                onOpenAuthorSheet={openAuthorSheet}
              />
            </View>
          )}
          skeleton={<CardSkeleton />}
          emptyState={
            <EmptyState
              icon="shield-check-outline"
              tone="success"
              title="Nothing to review"
              message={EMPTY_MESSAGES[kind]}
            />
          }
        />
      </DoubleTapGuard>
      {memberSheets}
    </HostToolScreen>
  );
}

const styles = StyleSheet.create({cell: {paddingBottom: spacing.cardGap}});
