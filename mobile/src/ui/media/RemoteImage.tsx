import type {ImageAsset} from '@samewhere/contract';
import {Image, type ImageProps} from 'expo-image';
import {createStyleHook, durations} from '../../theme';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  image: ImageAsset;
  size?: 'thumbnail' | 'full';
  /** Accessible description; without it the image is decorative. */
  label?: string;
}

/** An uploaded image, cached by id because its signed URL changes. */
export function RemoteImage({
  image,
  size = 'full',
  label = '',
  style,
  ...imageProps
}: RemoteImageProps) {
  const styles = useStyles();
  const cacheKey = `${image.id}:${size}`;
  return (
    <Image
      source={{uri: size === 'full' ? image.url : image.thumbnailUrl, cacheKey}}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      transition={durations.selection}
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      {...imageProps}
      style={[styles.image, style]}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  image: {backgroundColor: colors.surfacePressed},
}));
