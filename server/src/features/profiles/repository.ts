import {
  computeAge,
  type City,
  type Mode,
  type Modes,
  type OwnProfile,
  type ProfileInput,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import {buildCityJson} from '../cities/repository';
import {buildVideoJson, type VideoRow} from '../uploads/videoRows';

interface ProfileRow {
  userId: string;
  displayName: string;
  birthDate: string;
  bio: string;
  photoIds: string[];
  video: VideoRow | null;
  cityId: string;
  city: City;
  modes: Modes;
  activeMode: Mode;
  publicKey: string | null;
  updatedAt: string;
}

/** Returns the whole profile, private fields included. */
export async function findProfile(
  {mediaUrls, getCurrentTime}: AppContext,
  queryable: Queryable,
  userId: string,
): Promise<OwnProfile | null> {
  const row = await queryable.queryOptionalRow<ProfileRow>(sql`
    SELECT profile.user_id, profile.display_name, profile.birth_date, profile.bio, profile.photo_ids,
           profile.city_id, profile.active_mode, profile.updated_at, users.public_key,
           json_build_object('social', profile.social_enabled, 'romantic', profile.romantic_enabled) AS modes,
           ${buildCityJson(sql`profile.city_id`)} AS city,
           ${buildVideoJson(sql`profile.video_id`)} AS video
      FROM profiles profile JOIN users ON users.id = profile.user_id
     WHERE profile.user_id = ${userId}`);
  if (!row) {
    return null;
  }
  const {photoIds, video, ...fields} = row;
  const photos = photoIds.map(photoId => mediaUrls.signImage(photoId));
  return {
    ...fields,
    age: computeAge(row.birthDate, getCurrentTime()),
    photos,
    avatar: photos[0] ?? null,
    video: video && {...video, ...mediaUrls.signVideo(video.id)},
  };
}

export async function upsertProfile(
  transaction: Transaction,
  userId: string,
  input: ProfileInput,
  now: Date,
) {
  await transaction.execute(sql`
    INSERT INTO profiles (user_id, display_name, birth_date, city_id, bio, photo_ids, video_id,
                          social_enabled, romantic_enabled, active_mode, last_active_at, updated_at)
    VALUES (${userId}, ${input.displayName}, ${input.birthDate}, ${input.cityId}, ${input.bio}, ${input.photoIds},
            ${input.videoId ?? null}, ${input.modes.social}, ${input.modes.romantic}, ${input.activeMode}, ${now}, ${now})
    ON CONFLICT (user_id) DO UPDATE
      SET display_name = excluded.display_name, city_id = excluded.city_id, bio = excluded.bio,
          photo_ids = excluded.photo_ids, video_id = excluded.video_id, social_enabled = excluded.social_enabled,
          romantic_enabled = excluded.romantic_enabled, active_mode = excluded.active_mode,
          updated_at = excluded.updated_at`);
}
