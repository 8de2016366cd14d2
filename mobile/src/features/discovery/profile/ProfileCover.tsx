import type {PublicProfile} from '@samewhere/contract';
import {useState} from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../../theme';
import {PORTRAIT_POSITION, RemoteImage, Tag} from '../../../ui';
import {PhotoPlaceholder} from '../components/PhotoPlaceholder';

const MAX_SCREEN_HEIGHT_SHARE = 0.42;

interface ProfileCoverProps {
  profile: PublicProfile;
  onOpenPhoto(index: number): void;
}

/** The photos at the top of a profile, one page each. */
export function ProfileCover({profile, onOpenPhoto}: ProfileCoverProps) {
  const {photos} = profile;
  const {top} = useSafeAreaInsets();
  const {width, height: screenHeight} = useWindowDimensions();
  const height = Math.min(width, screenHeight * MAX_SCREEN_HEIGHT_SHARE);
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View style={{height}}>
      {photos.length === 0 && <PhotoPlaceholder user={profile} />}
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Enlarge photo ${index + 1}`}
            onPress={() => onOpenPhoto(index)}>
            <RemoteImage
              image={photo}
              contentPosition={PORTRAIT_POSITION}
              style={{width, height}}
            />
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Tag
          label={`${pageIndex + 1} of ${photos.length}`}
          icon="image-multiple-outline"
          tone="onMedia"
          style={[styles.counter, {top}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: spacing.screenGutter,
    marginTop: 15,
    pointerEvents: 'none',
  },
});
