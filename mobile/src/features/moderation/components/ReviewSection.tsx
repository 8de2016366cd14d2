import type {ReviewKind} from '@samewhere/contract';
import {View} from 'react-native';
import {formatInteger} from '../../../formatting';
import {DoubleTapGuard} from '../../../forms';
import {useAppNavigation} from '../../../navigation/types';
import {QueryView} from '../../../queryViews';
import {usePageItems} from '../../../services';
import {CardSkeleton, GroupedCard, ListRow, SectionHeader} from '../../../ui';
import {REVIEW_QUEUE_TITLES} from '../moderationText';
import {useReviewQueueQuery} from '../queries';
import {ReviewItemCard, type ReviewItemCardProps} from './ReviewItemCard';

const EMPTY_TITLES = {
  reported: 'No reported messages',
  held: 'No messages waiting',
};

/** The oldest message of one review queue, leading to the rest. */
export function ReviewSection({
  kind,
  ...cardProps
}: Omit<ReviewItemCardProps, 'item'> & {kind: ReviewKind}) {
  const {tribeId} = cardProps;
  const navigation = useAppNavigation();
  const query = useReviewQueueQuery(tribeId, kind);
  const [item] = usePageItems(query.data);
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  const title = REVIEW_QUEUE_TITLES[kind];
  const seeAllAction = {
    label: 'See all',
    'aria-label': `See all ${kind} messages`,
    onPress: () => navigation.navigate('TribeReviewQueue', {tribeId, kind}),
  };
  return (
    <View>
      <SectionHeader
        title={
          totalCount > 0 ? `${title} · ${formatInteger(totalCount)}` : title
        }
        action={totalCount > 1 ? seeAllAction : undefined}
      />
      <QueryView query={query} skeleton={<CardSkeleton count={1} />}>
        {() =>
          item ? (
            <DoubleTapGuard contentKey={item.messageId}>
              <ReviewItemCard key={item.messageId} item={item} {...cardProps} />
            </DoubleTapGuard>
          ) : (
            <GroupedCard>
              <ListRow icon="check" tone="success" title={EMPTY_TITLES[kind]} />
            </GroupedCard>
          )
        }
      </QueryView>
    </View>
  );
}
