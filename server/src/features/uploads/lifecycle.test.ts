import {randomUUID} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {
  createVideoFile,
  listStoredFiles,
  uploadPhoto,
} from '../../../test/mediaFiles';
import {fetchStatusCode} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS} from '../../infrastructure/durations';
import {
  attachUploads,
  deleteUploads,
  replaceUploads,
  setUploadsRestricted,
} from './service';

const server = await startSuiteServer();
const {mediaUrls, config} = server.context;
const {runTransaction} = server.database;
const owner = await server.fixtures.createAccount();
const rule = {ownerId: owner.userId, kind: 'photo', field: 'photoIds'};

const attachPhotos = (...uploadIds) =>
  runTransaction(transaction =>
    attachUploads(transaction, {...rule, uploadIds}),
  );
const deletePhoto = id =>
  runTransaction(transaction => deleteUploads(transaction, [id]));
const setRestricted = (id, isRestricted) =>
  runTransaction(transaction =>
    setUploadsRestricted(transaction, [id], isRestricted),
  );
const fetchStatusCodes = (...urls) => Promise.all(urls.map(fetchStatusCode));
const countFiles = async id =>
  (await listStoredFiles(config.mediaDirectory)).filter(path =>
    path.includes(id),
  ).length;

test('keeps a URL the same within its hour and refuses it once it has expired', async () => {
  server.clock.setTime('2040-01-01T09:31Z');
  const {id, url} = await uploadPhoto(owner);

  server.clock.setTime('2040-01-01T10:29Z');
  expect(mediaUrls.signImage(id).url).toBe(url);
  server.clock.setTime('2040-01-01T10:59Z');
  expect((await fetch(url)).headers.get('cache-control')).toMatch(
    /^private, max-age=\d\d,/,
  );
  server.clock.setTime('2040-01-01T11:00Z');
  expect(await fetchStatusCodes(url, mediaUrls.signImage(id).url)).toEqual([
    403, 200,
  ]);
});

test('refuses a URL whose token is missing, altered or made for another upload', async () => {
  const [{id, url}, other] = await Promise.all([
    uploadPhoto(owner),
    uploadPhoto(owner),
  ]);

  expect(
    await fetchStatusCodes(
      url.split('?')[0],
      url.replace('=view', '=review'),
      url.replace('=view.', '=view.9'),
      url.replace(id, other.id),
    ),
  ).toEqual([403, 403, 403, 403]);
});

test('serves a restricted upload only through a review URL, until it is restored', async () => {
  const {id, url, thumbnailUrl} = await uploadPhoto(owner);

  await setRestricted(id, true);
  expect(
    await fetchStatusCodes(
      url,
      thumbnailUrl,
      mediaUrls.signImage(id, 'review').url,
    ),
  ).toEqual([404, 404, 200]);

  await setRestricted(id, false);
  expect(await fetchStatusCodes(url)).toEqual([200]);
});

test("refuses to attach an upload that is unknown, restricted, a video or someone else's", async () => {
  const restricted = await uploadPhoto(owner);
  await setRestricted(restricted.id, true);
  const video = await owner.api.uploadFile(await createVideoFile());
  const foreign = await uploadPhoto(await server.fixtures.createAccount());

  for (const id of [randomUUID(), restricted.id, video.id, foreign.id]) {
    await expect(attachPhotos(id)).rejects.toMatchObject({
      code: 'upload_unavailable',
      details: {field: 'photoIds'},
    });
  }
});

test('answers 404 as soon as the last use ends, and removes the files in a job', async () => {
  const {id, url} = await uploadPhoto(owner);
  await attachPhotos(id);
  await attachPhotos(id);

  await deletePhoto(id);
  expect(await fetchStatusCodes(url)).toEqual([200]);
  expect(await countFiles(id)).toBe(2);

  await deletePhoto(id);
  expect(
    await fetchStatusCodes(url, mediaUrls.signImage(id, 'review').url),
  ).toEqual([404, 404]);
  await server.app.jobRunner.runDueJobs();
  await expect.poll(() => countFiles(id)).toBe(0);
});

test('deletes only the dropped upload when a list is edited', async () => {
  const [kept, dropped, added] = await Promise.all([
    uploadPhoto(owner),
    uploadPhoto(owner),
    uploadPhoto(owner),
  ]);
  await attachPhotos(kept.id, dropped.id);

  await runTransaction(transaction =>
    replaceUploads(transaction, {
      ...rule,
      previousIds: [kept.id, dropped.id],
      nextIds: [added.id, kept.id, null],
    }),
  );

  expect(await fetchStatusCodes(kept.url, dropped.url, added.url)).toEqual([
    200, 404, 200,
  ]);
});

test('purges week-old unattached uploads and what a killed process left, and nothing else', async () => {
  const [attached, unattached] = await Promise.all([
    uploadPhoto(owner),
    uploadPhoto(owner),
  ]);
  await attachPhotos(attached.id);
  await mkdir(`${config.mediaDirectory}/staging/interrupted`);
  await writeFile(
    `${config.mediaDirectory}/staging/interrupted/source`,
    'partial',
  );
  server.clock.advanceTime(2 * DAY_MS);
  const recent = await uploadPhoto(owner);

  server.clock.advanceTime(6 * DAY_MS);
  await server.app.jobRunner.runDueJobs();

  await expect
    .poll(() =>
      Promise.all(
        [attached.id, recent.id, unattached.id, 'interrupted'].map(countFiles),
      ),
    )
    .toEqual([2, 2, 0, 0]);
});
