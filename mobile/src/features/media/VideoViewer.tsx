import type {VideoAsset} from '@samewhere/contract';
import {useState} from 'react';
import {Modal, StatusBar, StyleSheet} from 'react-native';
import Video from 'react-native-video';
import {ThemeProvider} from '../../theme';
import {EmptyState, NavigationBar, Screen, Spinner, Stack} from '../../ui';

interface VideoPlayerProps {
  video: VideoAsset;
  /** Renews `video.url`, whose signature expires. */
  onRefresh(): Promise<unknown>;
}

interface VideoViewerProps extends VideoPlayerProps {
  visible: boolean;
  onClose(): void;
}

function VideoPlayer({video, onRefresh}: VideoPlayerProps) {
  // Fixed while playing: a background refresh of the profile would restart the video.
  const [source, setSource] = useState<{uri: string} | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function retryPlayback() {
    await onRefresh();
    setSource(null);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="video-off-outline"
        tone="warning"
        title="Couldn't play this video"
        message="Check your connection and try again."
        action={{label: 'Try again', onPress: () => void retryPlayback()}}
      />
    );
  }
  return (
    <Stack flex={1} justify="center">
      <Video
        source={source ?? {uri: video.url}}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        style={StyleSheet.absoluteFill}
        onLoad={() => setSource(source ?? {uri: video.url})}
        onError={() => setHasFailed(true)}
      />
      {!source && <Spinner size="large" />}
    </Stack>
  );
}

/** Plays a video full screen with the platform's controls, dark in both themes. */
export function VideoViewer({
  visible,
  onClose,
  ...playerProps
}: VideoViewerProps) {
  return (
    <Modal
      visible={visible}
      aria-label="Video player"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <ThemeProvider appearance="dark">
        <Screen edges={['top', 'bottom']} onAccessibilityEscape={onClose}>
          <StatusBar barStyle="light-content" />
          <NavigationBar backIcon="close" onBack={onClose} />
          {visible && <VideoPlayer {...playerProps} />}
        </Screen>
      </ThemeProvider>
    </Modal>
  );
}
