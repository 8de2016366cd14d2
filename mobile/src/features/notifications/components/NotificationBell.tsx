import {useAppNavigation} from '../../../navigation/types';
import {IconButton} from '../../../ui';
import {useBadgesQuery} from '../queries';

export function NotificationBell() {
  const navigation = useAppNavigation();
  const {data: badges} = useBadgesQuery();
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      badgeCount={badges?.notifications}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
