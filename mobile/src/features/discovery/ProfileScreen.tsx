import type {UserSummary} from '@samewhere/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {isolateBidi} from '../../formatting';
import type {StackScreenProps} from '../../navigation/types';
import {getDisplayableData, OfflineBanner, QueryView} from '../../queryViews';
import {useOwnProfile} from '../../services';
import {
  BottomBar,
  Button,
  ButtonRow,
  NavigationBar,
  Screen,
  Text,
} from '../../ui';
import {usePersonConnectionsQuery} from '../connections/queries';
import {
  SafetySheets,
  type SafetySheetName,
} from '../safety/components/SafetySheets';
import {isLongName} from './cardText';
import {ConnectionBanner} from './profile/ConnectionBanner';
import {ProfileContent} from './profile/ProfileContent';
import {ProfileSkeleton} from './profile/ProfileSkeleton';
import {useProfileQuery} from './queries';

export function ProfileScreen({
  navigation,
  route,
}: StackScreenProps<'Profile'>) {
  const {userId} = route.params;
  const isOwnProfile = useOwnProfile().userId === userId;
  const query = useProfileQuery(userId);
  const {data: connections = []} = usePersonConnectionsQuery(userId);
  const profile = getDisplayableData(query);
  const hasCover = profile !== undefined || !query.error;
  const [sheet, setSheet] = useState<SafetySheetName | null>(null);
  // A block removes the profile from the cache while its sheet is still open.
  const [sheetPerson, setSheetPerson] = useState<UserSummary>();

  function openSheet(name: SafetySheetName) {
    setSheetPerson(profile);
    setSheet(name);
  }

  function renderMainAction(displayName: string, hasSharedEvent: boolean) {
    if (isOwnProfile) {
      return (
        <Button
          label="Edit profile"
          icon="pencil-outline"
          onPress={() => navigation.navigate('EditProfile')}
        />
      );
    }
    return hasSharedEvent || connections.length > 0 ? (
      <Button
        label={
          isLongName(displayName)
            ? 'Message'
            : `Message ${isolateBidi(displayName)}`
        }
        icon="chat"
        onPress={() => navigation.navigate('Conversation', {userId})}
      />
    ) : (
      <Text variant="footnote" color="textSecondary" align="center">
        You can message each other once you're going to the same event.
      </Text>
    );
  }

  return (
    <Screen edges={hasCover ? [] : ['top']}>
      <NavigationBar floating={hasCover} onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {loadedProfile => (
          <>
            <ProfileContent
              profile={loadedProfile}
              banner={<OfflineBanner query={query} style={styles.banner} />}
              onRefresh={query.refetch}>
              {connections.map(connection => (
                <ConnectionBanner key={connection.id} connection={connection} />
              ))}
              {!isOwnProfile && (
                <ButtonRow>
                  <Button
                    label="Block"
                    icon="cancel"
                    variant="secondary"
                    small
                    onPress={() => openSheet('block')}
                  />
                  <Button
                    label="Report"
                    icon="flag-outline"
                    variant="secondary"
                    small
                    onPress={() => openSheet('report')}
                  />
                </ButtonRow>
              )}
            </ProfileContent>
            <BottomBar>
              {renderMainAction(
                loadedProfile.displayName,
                loadedProfile.sharedEvents.length > 0,
              )}
            </BottomBar>
          </>
        )}
      </QueryView>
      {sheetPerson && (
        <SafetySheets
          visibleSheet={sheet}
          person={sheetPerson}
          onClose={() => setSheet(null)}
          onBlocked={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({banner: {marginBottom: 12}});
