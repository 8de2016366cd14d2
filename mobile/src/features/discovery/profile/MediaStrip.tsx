import type {PublicProfile} from '@samewhere/contract';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {formatClockDuration} from '../../../formatting';
import {createStyleHook, spacing} from '../../../theme';
import {PressableScale, RemoteImage, Tag, useIsNarrowLayout} from '../../../ui';

const TILE_GAP = 8;

interface MediaStripProps {
  profile: PublicProfile;
  onOpenPhoto(index: number): void;
  onOpenVideo(): void;
}

/** Thumbnails of the video and of the photos after the first. */
export function MediaStrip({
  profile: {avatar, photos, video},
  onOpenPhoto,
  onOpenVideo,
}: MediaStripProps) {
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * spacing.screenGutter;
  // A tile must be wider than the video's duration tag.
  const visibleTileCount = useIsNarrowLayout() ? 3 : 4;
  const size = (rowWidth + TILE_GAP) / visibleTileCount - TILE_GAP;
  const tileStyle = [styles.tile, {width: size, height: size}];
  if (!video && photos.length < 2) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {video && (
        <PressableScale
          aria-label={`Play video, ${formatClockDuration(video.durationSeconds)}`}
          style={tileStyle}
          onPress={onOpenVideo}>
          {avatar && (
            <RemoteImage
              image={avatar}
              size="thumbnail"
              style={StyleSheet.absoluteFill}
            />
          )}
          <Tag
            label={formatClockDuration(video.durationSeconds)}
            icon="play"
            tone="onMedia"
            style={styles.duration}
          />
        </PressableScale>
      )}
      {photos.slice(1).map((photo, index) => (
        <PressableScale
          key={photo.id}
          aria-label={`Open photo ${index + 2} of ${photos.length}`}
          style={tileStyle}
          onPress={() => onOpenPhoto(index + 1)}>
          <RemoteImage
            image={photo}
            size="thumbnail"
            style={StyleSheet.absoluteFill}
          />
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  strip: {flexGrow: 0, marginHorizontal: -spacing.screenGutter, marginTop: 12},
  content: {gap: TILE_GAP, paddingHorizontal: spacing.screenGutter},
  tile: {
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.surfacePressed,
  },
  duration: {position: 'absolute', left: 4, bottom: 4},
}));
