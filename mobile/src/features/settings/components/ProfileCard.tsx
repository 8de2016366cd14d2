import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {useAccountQuery, useOwnProfile} from '../../../services';
import {
  Avatar,
  Button,
  Card,
  PersonName,
  PressableScale,
  Stack,
  Text,
  useIsLargeFontScale,
} from '../../../ui';
import {isLongName} from '../../discovery/cardText';

export function ProfileCard() {
  const navigation = useAppNavigation();
  const profile = useOwnProfile();
  const email = useAccountQuery().data?.email;
  const isStacked = useIsLargeFontScale();
  return (
    <Card gap={10} style={!isStacked && styles.row}>
      <PressableScale
        accessibilityHint="Shows your profile as others see it"
        onPress={() => navigation.navigate('Profile', {userId: profile.userId})}
        style={[styles.row, styles.person, !isStacked && styles.fill]}>
        <Avatar user={profile} size={56} />
        <Stack flex={1}>
          <PersonName
            name={profile.displayName}
            age={profile.age}
            variant={isLongName(profile.displayName) ? 'label' : 'title2'}
          />
          <Text variant="footnote" color="textTertiary" numberOfLines={1}>
            {email ?? 'Signed in with Apple'}
          </Text>
        </Stack>
      </PressableScale>
      <Button
        small
        variant="tonal"
        icon="pencil-outline"
        label="Edit"
        aria-label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  person: {gap: 12},
  fill: {flex: 1},
});
