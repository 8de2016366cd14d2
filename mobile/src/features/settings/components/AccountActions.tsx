import {useState} from 'react';
import {useAppNavigation} from '../../../navigation/types';
import {GroupedCard, ListRow} from '../../../ui';
import {SignOutSheet} from './SignOutSheet';

export function AccountActions() {
  const navigation = useAppNavigation();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <>
      <GroupedCard>
        <ListRow
          icon="logout"
          title="Sign out"
          onPress={() => setIsSignOutVisible(true)}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </GroupedCard>
      <SignOutSheet
        visible={isSignOutVisible}
        message="Your private messages stay encrypted on this phone for when you sign in again."
        onClose={() => setIsSignOutVisible(false)}
      />
    </>
  );
}
