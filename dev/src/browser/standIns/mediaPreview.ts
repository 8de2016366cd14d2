import type {PickedFile} from '@samewhere/mobile/src/platform/types';

const PREVIEW_MAX_PIXELS = 800;

/** The `uri` is a small data URL, because an object URL ends with the page. */
export async function readPhoto(file: File): Promise<Partial<PickedFile>> {
  const bitmap = await createImageBitmap(file);
  const {width, height} = bitmap;
  const scale = Math.min(1, PREVIEW_MAX_PIXELS / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // The fragment makes the uri unique per pick, as it is on a phone.
  const uri = `${canvas.toDataURL('image/webp', 0.8)}#${crypto.randomUUID()}`;
  return {width, height, uri};
}

export function readVideo(objectUrl: string): Promise<Partial<PickedFile>> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        durationSeconds: Number.isFinite(video.duration)
          ? video.duration
          : null,
      });
    video.onerror = () => reject(new Error(video.error?.message));
    video.src = objectUrl;
  });
}
