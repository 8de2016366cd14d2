import {ApiError} from '@samewhere/contract';
import sharp from 'sharp';
import {createUnsupportedMediaError, isParserError} from './errors';

const MAX_MEGAPIXELS = 70;
const FULL_SIZE_PIXELS = 2048;
const THUMBNAIL_SIZE_PIXELS = 640;

// Every file is read once, so libvips's cache would only hold memory and descriptors of deleted files.
sharp.cache(false);

/** Re-encodes a photo as upright sRGB JPEGs without metadata, in a full-screen and a list size. */
export async function encodePhoto(sourcePath: string) {
  try {
    await assertPixelCount(sourcePath);
    const full = await encodeJpeg(sourcePath, FULL_SIZE_PIXELS);
    const thumbnail = await encodeJpeg(full.data, THUMBNAIL_SIZE_PIXELS);
    return {
      full: full.data,
      thumbnail: thumbnail.data,
      width: full.info.width,
      height: full.info.height,
    };
  } catch (error) {
    throw isParserError(error)
      ? createUnsupportedMediaError('a photo that cannot be decoded')
      : error;
  }
}

async function assertPixelCount(sourcePath: string) {
  // This reads only the header, so sharp's own limit is lifted in favour of a specific message.
  const {width, height} = await sharp(sourcePath, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'payload_too_large',
      `a photo must have at most ${MAX_MEGAPIXELS} megapixels, received ${width}x${height}`,
      {field: 'file', rule: 'photo_pixels'},
    );
  }
}

function encodeJpeg(input: string | Buffer, maxSizePixels: number) {
  // Some phone cameras write JPEGs that decode correctly with a warning, which the default level rejects.
  return sharp(input, {failOn: 'error'})
    .autoOrient()
    .resize(maxSizePixels, maxSizePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer({resolveWithObject: true});
}
