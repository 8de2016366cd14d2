import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useAppNavigation} from '../../navigation/types';
import {OfflineBanner} from '../../queryViews';
import {useAccountQuery} from '../../services';
import {spacing} from '../../theme';
import {Banner, GroupedCard, ListRow, Screen, ScreenHeader} from '../../ui';
import {useAdminQueueCount} from '../admin/queries';
import {NotificationBell} from '../notifications/components/NotificationBell';
import {useBlocksQuery} from '../safety/queries';
import {AccountActions} from './components/AccountActions';
import {AppearanceRow} from './components/AppearanceRow';
import {DiscoverySettings} from './components/DiscoverySettings';
import {HelpRows} from './components/HelpRows';
import {ProfileCard} from './components/ProfileCard';

export function YouScreen() {
  const navigation = useAppNavigation();
  const accountQuery = useAccountQuery();
  const adminQueueCount = useAdminQueueCount();
  const blockCount = useBlocksQuery().data?.pages[0]?.totalCount;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScreenHeader
        overline="Profile and settings"
        title="You"
        trailing={<NotificationBell />}
      />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <OfflineBanner query={accountQuery} />
        <ProfileCard />
        <DiscoverySettings />
        <GroupedCard>
          {accountQuery.data?.role === 'admin' && (
            <ListRow
              icon="shield-check-outline"
              tone="warning"
              title="Admin review"
              badgeCount={adminQueueCount}
              hasChevron
              onPress={() => navigation.navigate('AdminReview')}
            />
          )}
          <ListRow
            icon="calendar-check-outline"
            title="My events"
            hasChevron
            onPress={() => navigation.navigate('MyEvents')}
          />
          <AppearanceRow />
          <ListRow
            icon="cancel"
            title="Blocked people"
            value={blockCount ? String(blockCount) : undefined}
            hasChevron
            onPress={() => navigation.navigate('BlockedPeople')}
          />
        </GroupedCard>
        <Banner
          icon="lock-outline"
          message="Private messages are kept only on this phone. Reinstalling the app erases them."
        />
        <HelpRows />
        <AccountActions />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 16, padding: spacing.screenGutter, paddingTop: 0},
});
