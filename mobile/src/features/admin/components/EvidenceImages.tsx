import type {ImageAsset} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {radii} from '../../../theme';
import {
  ImageViewer,
  PressableScale,
  RemoteImage,
  Row,
  useSheetTarget,
} from '../../../ui';

/** Thumbnails of images under review, each of which opens at full size. */
export function EvidenceImages({images}: {images: ImageAsset[]}) {
  const viewer = useSheetTarget<number>();
  if (images.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={8}>
      {images.map((image, index) => (
        <PressableScale
          key={image.id}
          aria-label={`View photo ${index + 1} of ${images.length}`}
          onPress={() => viewer.openSheet(index)}>
          <RemoteImage
            image={image}
            size="thumbnail"
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        </PressableScale>
      ))}
      {viewer.target !== null && (
        <ImageViewer
          {...viewer.sheetProps}
          images={images}
          initialIndex={viewer.target}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 88, height: 88, borderRadius: radii.medium},
});
