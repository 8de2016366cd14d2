import {
  ApiError,
  imageSchema,
  uploadKindSchema,
  type ImageAsset,
  type VideoAsset,
} from '@samewhere/contract';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import type {PickedFile} from '../../platform/types';

export const pickedFileSchema = z.object({
  kind: uploadKindSchema,
  uri: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSeconds: z.number().nullable(),
}) satisfies z.ZodType<PickedFile>;

/** A photo or video in a form, in the shape that a stored draft keeps. `uploadId` is null until it is uploaded. */
export const mediaDraftSchema = z.object({
  key: z.string(),
  file: pickedFileSchema.nullable(),
  uploadId: z.string().nullable(),
  /** When the server may delete the upload; absent if something already uses it. */
  expiresAtMs: z.number().optional(),
  image: imageSchema.nullable(),
  durationSeconds: z.number().nullable(),
});
export type MediaDraft = z.infer<typeof mediaDraftSchema>;

export function createMissingFileError() {
  return new ApiError('upload_unavailable', 'the picked file no longer exists');
}

export function createFileDraft(file: PickedFile): MediaDraft {
  return {
    key: generateUuid(),
    file,
    uploadId: null,
    image: null,
    durationSeconds: file.durationSeconds,
  };
}

/** For editing something that already has `asset`. */
export function createAssetDraft(asset: ImageAsset | VideoAsset): MediaDraft {
  const isImage = 'thumbnailUrl' in asset;
  return {
    key: asset.id,
    file: null,
    uploadId: asset.id,
    image: isImage ? asset : null,
    durationSeconds: isImage ? null : asset.durationSeconds,
  };
}
