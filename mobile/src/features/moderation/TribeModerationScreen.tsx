import {reviewKindSchema, type TribePostingRules} from '@samewhere/contract';
import type {StackScreenProps} from '../../navigation/types';
import {
  createGroupedListProps,
  getDisplayableData,
  PagedList,
  QueryView,
} from '../../queryViews';
import {usePageItems} from '../../services';
import {
  Banner,
  CardSkeleton,
  GroupedCard,
  IconButton,
  ListRow,
  RowSkeleton,
  SectionHeader,
  Stack,
} from '../../ui';
import {listStyles} from '../tribes/components/listStyles';
import {useTribeQuery} from '../tribes/queries';
import {HostToolScreen} from './components/HostToolScreen';
import {PostingRulesSection} from './components/PostingRulesSection';
import {RestrictionRow} from './components/RestrictionRow';
import {ReviewSection} from './components/ReviewSection';
import {usePostingRulesQuery, useRestrictionsQuery} from './queries';
import {useMemberActions} from './useMemberActions';

export function TribeModerationScreen({
  navigation,
  route,
}: StackScreenProps<'TribeModeration'>) {
  const {tribeId} = route.params;
  const tribe = useTribeQuery(tribeId).data;
  const rulesQuery = usePostingRulesQuery(tribeId);
  const restrictionsQuery = useRestrictionsQuery(tribeId);
  const restrictions = usePageItems(restrictionsQuery.data);
  const {openAuthorSheet, memberSheets} = useMemberActions(tribe);

  const renderSections = (rules: TribePostingRules) => (
    <Stack gap={6}>
      {tribe?.kind === 'group' ? (
        <Banner
          icon="shield-check-outline"
          message="In a small group, Samewhere's admins review reported and held messages."
        />
      ) : (
        reviewKindSchema.options.map(kind => (
          <ReviewSection
            key={kind}
            tribeId={tribeId}
            kind={kind}
            onOpenAuthorSheet={openAuthorSheet}
          />
        ))
      )}
      {!tribe?.isClosed && (
        <PostingRulesSection tribeId={tribeId} rules={rules} />
      )}
      <SectionHeader title="Timeouts and bans" />
    </Stack>
  );
  const logButton = getDisplayableData(rulesQuery) && (
    <IconButton
      icon="history"
      label="Action log"
      onPress={() => navigation.navigate('TribeActionLog', {tribeId})}
    />
  );

  return (
    <HostToolScreen
      title="Moderation"
      tribe={tribe}
      query={rulesQuery}
      trailing={logButton}>
      <QueryView
        query={rulesQuery}
        skeleton={<CardSkeleton style={listStyles.fixedHeader} />}>
        {rules => (
          <PagedList
            query={restrictionsQuery}
            {...createGroupedListProps(
              restrictions,
              restriction => restriction.id,
              restriction => (
                <RestrictionRow tribeId={tribeId} restriction={restriction} />
              ),
            )}
            ListHeaderComponent={renderSections(rules)}
            skeleton={<RowSkeleton count={1} />}
            emptyState={
              <GroupedCard>
                <ListRow
                  icon="check"
                  tone="success"
                  title="Nobody is timed out or banned"
                />
              </GroupedCard>
            }
          />
        )}
      </QueryView>
      {memberSheets}
    </HostToolScreen>
  );
}
