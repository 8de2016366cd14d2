import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {MessagesScreen} from '../features/conversations/MessagesScreen';
import {ExploreScreen} from '../features/discovery/ExploreScreen';
import {EventsScreen} from '../features/events/EventsScreen';
import {useBadgesQuery} from '../features/notifications/queries';
import {YouScreen} from '../features/settings/YouScreen';
import {TribesScreen} from '../features/tribes/TribesScreen';
import type {TabParamList} from '../navigation/types';
import {useOwnProfile} from '../services';
import {TabBar} from '../ui';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Events: 'calendar-blank',
  Explore: 'compass',
  Tribes: 'account-group',
  Messages: 'chat',
  You: 'account-circle',
} as const;

function MainTabBar({state, navigation}: BottomTabBarProps) {
  const {activeMode} = useOwnProfile();
  const {data: badges} = useBadgesQuery();
  const badgeCounts: Partial<Record<string, number>> = {
    Tribes: badges?.tribes,
    Messages: badges?.messages,
  };

  return (
    <TabBar
      items={state.routes.map(({key, name}, index) => {
        const icon = TAB_ICONS[name as keyof TabParamList];
        return {
          label: name,
          icon: `${icon}-outline`,
          selectedIcon: icon,
          selected: index === state.index,
          badgeCount: badgeCounts[name],
          accent: name === 'Explore' ? activeMode : undefined,
          onPress() {
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          },
        };
      })}
    />
  );
}

const renderTabBar = (props: BottomTabBarProps) => <MainTabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Explore" component={ExploreScreen} />
      <Tabs.Screen name="Tribes" component={TribesScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="You" component={YouScreen} />
    </Tabs.Navigator>
  );
}
