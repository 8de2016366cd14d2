import assert from 'node:assert';
import {
  ApiError,
  isAdult,
  PROFILE_LIMITS,
  resolveActiveMode,
  type Account,
  type OwnProfile,
  type ProfileInput,
  type ProfileSettings,
} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createValidationError} from '../../infrastructure/errors';
import {getCityRoom} from '../../infrastructure/realtime/realtime';
import type {Viewer} from '../../infrastructure/viewer';
import {listIdentities} from '../auth/identities';
import {hasCity} from '../cities/repository';
import {replaceUploads} from '../uploads/service';
import {findProfile, upsertProfile} from './repository';
import {lockOwnUser} from './userLocks';

export async function getAccount(
  context: AppContext,
  {userId, isAdmin}: Viewer,
): Promise<Account> {
  const [identities, profile] = await Promise.all([
    listIdentities(context.database, userId),
    findProfile(context, context.database, userId),
  ]);
  return {
    id: userId,
    role: isAdmin ? 'admin' : 'user',
    email:
      identities.find(({provider}) => provider === 'email')?.subject ?? null,
    profile,
  };
}

function assertBirthDateAllowed(
  birthDate: string,
  previous: OwnProfile | null,
  now: Date,
) {
  if (!isAdult(birthDate, now)) {
    throw new ApiError(
      'underage',
      `You must be ${PROFILE_LIMITS.minAge} or older.`,
      {field: 'birthDate'},
    );
  }
  if (previous && previous.birthDate !== birthDate) {
    throw new ApiError(
      'birth_date_locked',
      'birthDate cannot be changed after onboarding',
      {field: 'birthDate'},
    );
  }
}

function moveToCityRoom(
  {realtime}: AppContext,
  userId: string,
  previousCityId: string | undefined,
  cityId: string,
) {
  if (previousCityId) {
    realtime.removeUserFromRooms(userId, [getCityRoom(previousCityId)]);
  }
  realtime.addUserToRooms(userId, [getCityRoom(cityId)]);
}

async function writeProfile(
  context: AppContext,
  transaction: Transaction,
  {
    userId,
    previous,
    input,
  }: {userId: string; previous: OwnProfile | null; input: ProfileInput},
) {
  if (!(await hasCity(transaction, input.cityId))) {
    throw createValidationError('cityId', 'must be an id from GET /cities');
  }
  await replaceUploads(transaction, {
    ownerId: userId,
    kind: 'photo',
    field: 'photoIds',
    previousIds: previous?.photos.map(photo => photo.id) ?? [],
    nextIds: input.photoIds,
  });
  await replaceUploads(transaction, {
    ownerId: userId,
    kind: 'video',
    field: 'videoId',
    previousIds: [previous?.video?.id],
    nextIds: [input.videoId],
  });
  const activeMode = resolveActiveMode(input.modes, input.activeMode);
  await upsertProfile(
    transaction,
    userId,
    {...input, activeMode},
    context.getCurrentTime(),
  );
  if (input.cityId !== previous?.city.id) {
    transaction.runAfterCommit(() =>
      moveToCityRoom(context, userId, previous?.city.id, input.cityId),
    );
  }
  return getExistingProfile(context, transaction, userId);
}

async function getExistingProfile(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const profile = await findProfile(context, transaction, userId);
  assert(profile, `expected a profile for locked userId=${userId}`);
  return profile;
}

export function saveProfile(
  context: AppContext,
  userId: string,
  input: ProfileInput,
) {
  return context.database.runTransaction(async transaction => {
    await lockOwnUser(transaction, userId);
    const previous = await findProfile(context, transaction, userId);
    assertBirthDateAllowed(input.birthDate, previous, context.getCurrentTime());
    return writeProfile(context, transaction, {userId, previous, input});
  });
}

export function updateProfileSettings(
  context: AppContext,
  userId: string,
  settings: ProfileSettings,
) {
  return context.database.runTransaction(async transaction => {
    await lockOwnUser(transaction, userId);
    const previous = await getExistingProfile(context, transaction, userId);
    const input = {
      ...previous,
      ...settings,
      modes: {...previous.modes, ...settings.modes},
      photoIds: previous.photos.map(photo => photo.id),
      videoId: previous.video?.id,
    };
    return writeProfile(context, transaction, {userId, previous, input});
  });
}
