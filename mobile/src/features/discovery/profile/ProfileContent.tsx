import type {PublicProfile} from '@samewhere/contract';
import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {getEventPhase} from '../../../formatting';
import {createStyleHook} from '../../../theme';
import {
  IconLabel,
  ImageViewer,
  PersonName,
  Row,
  Stack,
  Text,
} from '../../../ui';
import {VideoViewer} from '../../media/VideoViewer';
import {isLongName} from '../cardText';
import {MediaStrip} from './MediaStrip';
import {ProfileCover} from './ProfileCover';
import {SharedEventList} from './SharedEventList';

interface ProfileContentProps {
  profile: PublicProfile;
  banner: ReactNode;
  onRefresh(): Promise<unknown>;
  /** Shown below the shared events. */
  children: ReactNode;
}

export function ProfileContent({
  profile,
  banner,
  onRefresh,
  children,
}: ProfileContentProps) {
  const styles = useStyles();
  const [viewer, setViewer] = useState<'photos' | 'video' | null>(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const {sharedEvents, video} = profile;
  const pastEvents = sharedEvents.filter(
    event => getEventPhase(event) === 'ended',
  );
  const closeViewer = () => setViewer(null);

  function openPhoto(index: number) {
    setPhotoIndex(index);
    setViewer('photos');
  }

  return (
    <>
      <ScrollView>
        <ProfileCover profile={profile} onOpenPhoto={openPhoto} />
        <View style={styles.details}>
          {banner}
          <Row wrap justify="space-between" style={styles.nameLine}>
            <PersonName
              role="heading"
              name={profile.displayName}
              age={profile.age}
              variant={isLongName(profile.displayName) ? 'title2' : 'title1'}
              style={styles.name}
            />
            <IconLabel
              icon="map-marker-outline"
              color="textSecondary"
              variant="footnote">
              {profile.cityName}
            </IconLabel>
          </Row>
          {profile.bio ? (
            <Text color="textSecondary" align="auto">
              {profile.bio}
            </Text>
          ) : null}
          <MediaStrip
            profile={profile}
            onOpenPhoto={openPhoto}
            onOpenVideo={() => setViewer('video')}
          />
          <SharedEventList
            title="You're both going to"
            events={sharedEvents.filter(event => !pastEvents.includes(event))}
          />
          <SharedEventList title="You both went to" events={pastEvents} />
          <Stack gap={12} style={styles.actions}>
            {children}
          </Stack>
        </View>
      </ScrollView>
      <ImageViewer
        visible={viewer === 'photos'}
        images={profile.photos}
        initialIndex={photoIndex}
        onClose={closeViewer}
      />
      {video && (
        <VideoViewer
          visible={viewer === 'video'}
          video={video}
          onRefresh={onRefresh}
          onClose={closeViewer}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  details: {
    marginTop: -radii.extraLarge,
    paddingHorizontal: spacing.screenGutter,
    paddingVertical: 16,
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
    backgroundColor: colors.background,
  },
  nameLine: {columnGap: 12, marginBottom: 4},
  name: {flexShrink: 1},
  actions: {marginTop: 12},
}));
