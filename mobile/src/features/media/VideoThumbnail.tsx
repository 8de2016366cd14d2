import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Video, {ViewType} from 'react-native-video';
import {createStyleHook} from '../../theme';
import {Icon} from '../../ui';

/** The first frame of a video; decorative. */
export function VideoThumbnail({uri}: {uri?: string}) {
  const styles = useStyles();
  const source = useMemo(() => ({uri}), [uri]);
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        // Android's default SurfaceView ignores rounded corners.
        <Video
          source={source}
          paused
          muted
          disableFocus
          mixWithOthers="mix"
          resizeMode="cover"
          viewType={ViewType.TEXTURE}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <View style={styles.badge}>
        <Icon name="video" size={14} color="textOnFill" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  frame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.mediaOverlay,
  },
  badge: {
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.mediaOverlay,
  },
}));
