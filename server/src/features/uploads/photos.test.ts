import {UPLOAD_LIMITS} from '@samewhere/contract';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createPhotoFile, downloadFile} from '../../../test/mediaFiles';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();
const {api} = await server.fixtures.createAccount();

async function readPixel(file, left, top) {
  return [
    ...(await sharp(file)
      .extract({left, top, width: 1, height: 1})
      .raw()
      .toBuffer()),
  ];
}

test('serves a photo with orientation 6 and GPS tags upright and without metadata', async () => {
  const file = await createPhotoFile({orientation: 6, hasLocation: true});
  const gpsTag = Buffer.of(0x25, 0x88);
  expect((await sharp(file).metadata()).exif.includes(gpsTag)).toBe(true);

  const upload = await api.uploadFile(file);

  expect(upload).toMatchObject({
    kind: 'photo',
    width: 300,
    height: 400,
    durationSeconds: null,
  });
  for (const url of [upload.url, upload.thumbnailUrl]) {
    const servedFile = await downloadFile(url);
    const {width, height, exif, xmp, orientation} =
      await sharp(servedFile).metadata();
    expect({width, height, exif, xmp, orientation}).toEqual({
      width: 300,
      height: 400,
    });
    const [topRightRed] = await readPixel(servedFile, 290, 10);
    expect(topRightRed).toBeGreaterThan(240);
  }
});

test('serves a 12-megapixel photo in a full-screen size and a list size', async () => {
  const upload = await api.uploadFile(
    await createPhotoFile({width: 3000, height: 4000}),
  );

  expect(await sharp(await downloadFile(upload.url)).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
  expect(
    await sharp(await downloadFile(upload.thumbnailUrl)).metadata(),
  ).toMatchObject({width: 480, height: 640});
});

test('shows the transparent part of a PNG as white', async () => {
  const upload = await api.uploadFile(
    await createPhotoFile({format: 'png', color: 'transparent'}),
  );

  expect(await readPixel(await downloadFile(upload.url), 390, 290)).toEqual([
    255, 255, 255,
  ]);
});

test('accepts JPEG content whatever its name and declared type', async () => {
  const upload = await api.uploadFile(
    await createPhotoFile(),
    '../photo.HEIC',
    'image/heic',
  );

  expect((await fetch(upload.url)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
});

test('accepts a photo of exactly the size limit', async () => {
  const file = Buffer.concat(
    [await createPhotoFile()],
    UPLOAD_LIMITS.maxPhotoBytes,
  );

  expect(await api.uploadFile(file)).toMatchObject({width: 400, height: 300});
});
