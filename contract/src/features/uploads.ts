import {z} from 'zod';
import {countSchema, idSchema} from '../common/primitives';
import type {RouteTable} from '../common/route';

export const UPLOAD_LIMITS = {
  maxPhotoBytes: 10 * 1024 * 1024,
  maxVideoBytes: 100 * 1024 * 1024,
  maxVideoSeconds: 60,
  unattachedRetentionDays: 7,
} as const;

export const uploadKindSchema = z.enum(['photo', 'video']);
export type UploadKind = z.infer<typeof uploadKindSchema>;

const uploadSchema = z.object({
  id: idSchema,
  kind: uploadKindSchema,
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  width: countSchema,
  height: countSchema,
  durationSeconds: z.number().nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const uploadRoutes = {
  createUpload: {
    method: 'POST',
    path: '/uploads',
    summary: 'Upload a photo or video as the multipart field `file`',
    access: 'signedIn',
    response: uploadSchema,
  },
} as const satisfies RouteTable;
