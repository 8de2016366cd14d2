import type {ImageAsset} from '@samewhere/contract';
import {Image, type ImageProps} from 'expo-image';
import {Platform} from 'react-native';
import {createStyleHook, durations} from '../../theme';

// In a browser, expo-image fades an image out instead of in when its parent renders during decoding.
const FADE_DURATION_MS = Platform.select({native: durations.selection});

/** The `contentPosition` of a person's photo in a wide frame: faces are usually above the centre. */
export const PORTRAIT_POSITION = {top: '42%', left: '50%'} as const;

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
      transition={FADE_DURATION_MS}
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
