import type {Tribe} from '@samewhere/contract';
import {useState} from 'react';
import {useAppNavigation, type StackScreenProps} from '../../navigation/types';
import {
  getDisplayableData,
  OfflineBanner,
  QueryView,
  useLastDefinedValue,
} from '../../queryViews';
import {
  Banner,
  Button,
  CardSkeleton,
  FormScreen,
  GroupedCard,
  IconButton,
  ListRow,
  NavigationBar,
  Stack,
} from '../../ui';
import {InviteSection} from './components/InviteSection';
import {MemberSection} from './components/MemberSection';
import {MuteRow} from './components/MuteRow';
import {TribeIntroduction} from './components/TribeIntroduction';
import {TribeSheets, type TribeSheetName} from './components/TribeSheets';
import {useTribeQuery} from './queries';
import {useJoinTribe} from './useJoinTribe';

function canEditTribe({kind, role, isClosed}: Tribe) {
  return kind === 'custom' && role === 'owner' && !isClosed;
}

function TribeSections({
  tribe,
  onOpenSheet,
}: {
  tribe: Tribe;
  onOpenSheet(name: TribeSheetName): void;
}) {
  const navigation = useAppNavigation();
  const isMember = tribe.role !== null;
  return (
    <Stack gap={12}>
      {tribe.isClosed && (
        <Banner
          tone="neutral"
          icon="lock-outline"
          title="This tribe is closed."
          message="Members can still read its chat."
        />
      )}
      <TribeIntroduction tribe={tribe} />
      {tribe.inviteUrl && !tribe.isClosed ? (
        <InviteSection tribe={tribe} />
      ) : null}
      {(isMember || tribe.canModerate) && (
        <>
          <GroupedCard>
            {tribe.canModerate && (
              <ListRow
                icon="shield-star-outline"
                tone="warning"
                title="Host tools"
                subtitle="Reports, posting rules and bans"
                badgeCount={tribe.reviewCount}
                hasChevron
                onPress={() =>
                  navigation.navigate('TribeModeration', {tribeId: tribe.id})
                }
              />
            )}
            {isMember ? (
              <MuteRow tribe={tribe} />
            ) : (
              <ListRow
                icon="chat-outline"
                title="Read the chat"
                hasChevron
                onPress={() =>
                  navigation.navigate('TribeChat', {tribeId: tribe.id})
                }
              />
            )}
          </GroupedCard>
          <MemberSection tribe={tribe} />
        </>
      )}
      <GroupedCard>
        {tribe.role !== 'owner' && (
          <ListRow
            icon="flag-outline"
            title="Report tribe"
            onPress={() => onOpenSheet('report')}
          />
        )}
        {isMember && (
          <ListRow
            icon="logout"
            tone="danger"
            title="Leave tribe"
            onPress={() => onOpenSheet('leave')}
          />
        )}
        {canEditTribe(tribe) && (
          <ListRow
            icon="lock-outline"
            tone="danger"
            title="Close tribe"
            onPress={() => onOpenSheet('close')}
          />
        )}
      </GroupedCard>
    </Stack>
  );
}

export function TribeDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TribeDetail'>) {
  const {tribeId} = route.params;
  const query = useTribeQuery(tribeId);
  const tribe = getDisplayableData(query);
  const sheetTribe = useLastDefinedValue(query.data);
  const {joinTribe, isJoining} = useJoinTribe(tribeId, 'replace');
  const [openSheet, setOpenSheet] = useState<TribeSheetName | null>(null);
  const editButton = tribe && canEditTribe(tribe) && (
    <IconButton
      icon="pencil-outline"
      label="Edit tribe"
      onPress={() => navigation.navigate('TribeForm', {tribeId})}
    />
  );
  return (
    <>
      <FormScreen
        header={
          <NavigationBar
            title="About this tribe"
            onBack={navigation.goBack}
            trailing={editButton}
          />
        }
        footer={
          tribe?.canJoin && (
            <Button label="Join tribe" busy={isJoining} onPress={joinTribe} />
          )
        }>
        {tribe && <OfflineBanner query={query} />}
        <QueryView query={query} skeleton={<CardSkeleton />}>
          {data => <TribeSections tribe={data} onOpenSheet={setOpenSheet} />}
        </QueryView>
      </FormScreen>
      {sheetTribe && (
        <TribeSheets
          tribe={sheetTribe}
          openSheet={openSheet}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
