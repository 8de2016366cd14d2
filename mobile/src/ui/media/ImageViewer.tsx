import type {ImageAsset} from '@samewhere/contract';
import {useState} from 'react';
import {Modal, StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeProvider} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Tag} from '../labels/Tag';
import {NavigationBar} from '../layout/NavigationBar';
import {Screen} from '../layout/Screen';
import {useBottomBarInsets} from '../layout/useBottomBarInsets';
import {Row} from '../primitives/Row';
import {ZoomableImage} from './ZoomableImage';

interface ImageViewerProps {
  visible: boolean;
  images: readonly ImageAsset[];
  initialIndex?: number;
  onClose: () => void;
}

// Mounted only while the modal is visible, so that each opening starts at `initialIndex`.
function ImagePager({
  images,
  initialIndex = 0,
  onClose,
}: Omit<ImageViewerProps, 'visible'>) {
  const {paddingBottom} = useBottomBarInsets();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const position = `${index + 1} of ${images.length}`;
  const moveIndex = (step: number) =>
    setIndex((index + step + images.length) % images.length);
  return (
    <Screen edges={[]} onAccessibilityEscape={onClose}>
      <StatusBar barStyle="light-content" />
      <NavigationBar floating backIcon="close" onBack={onClose} />
      {image && (
        <ZoomableImage
          key={image.id}
          image={image}
          label={`Photo ${position}`}
          onSwipeHorizontal={moveIndex}
          onSwipeDown={onClose}
        />
      )}
      {images.length > 1 && (
        <Row gap={12} style={[styles.pager, {bottom: paddingBottom}]}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            onPress={() => moveIndex(-1)}
          />
          <Tag label={position} tone="onMedia" />
          <IconButton
            icon="chevron-right"
            label="Next photo"
            onPress={() => moveIndex(1)}
          />
        </Row>
      )}
    </Screen>
  );
}

/** A full-screen photo viewer, dark in both themes: zoom, swipe between photos, swipe down to close. */
export function ImageViewer({visible, ...pagerProps}: ImageViewerProps) {
  return (
    <Modal
      visible={visible}
      aria-label="Photo viewer"
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={pagerProps.onClose}>
      <GestureHandlerRootView>
        <ThemeProvider appearance="dark">
          <ImagePager {...pagerProps} />
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  pager: {position: 'absolute', alignSelf: 'center'},
});
