import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {UPLOAD_LIMITS} from '@samewhere/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  createHeicFile,
  createPhotoFile,
  createVideoFile,
  listStoredFiles,
} from '../../../test/mediaFiles';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();
const account = await server.fixtures.createAccount();
const authorization = `Bearer ${await account.getAccessToken()}`;
const listFiles = () => listStoredFiles(server.context.config.mediaDirectory);

const photo = await createPhotoFile();
const video = await createVideoFile();
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const buildPartHeader = name =>
  `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a"\r\n\r\n`;

function startUpload(headers = {}) {
  const request = createRequest(`${server.url}/uploads`, {
    method: 'POST',
    headers: {authorization, 'content-type': MULTIPART_TYPE, ...headers},
  });
  request.on('error', () => {});
  request.write(buildPartHeader('file'));
  return request;
}

function createPixelBomb() {
  const file = Buffer.from(photo);
  const sizeOffset = file.lastIndexOf(Buffer.of(0xff, 0xc0)) + 5;
  return file.fill(0x70, sizeOffset, sizeOffset + 4);
}

test.each([
  ['HEIC named photo.jpg', createHeicFile, 415, /JPEG or PNG.*image\/heic/],
  ['WebP', () => createPhotoFile({format: 'webp'}), 415, /JPEG or PNG/],
  [
    'SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    415,
    /JPEG or PNG/,
  ],
  ['an empty file', () => Buffer.alloc(0), 415, /JPEG or PNG/],
  [
    'a truncated photo',
    () => photo.subarray(0, -400),
    415,
    /cannot be decoded/,
  ],
  [
    'a truncated video',
    () => video.subarray(0, video.length / 2),
    415,
    /incomplete/,
  ],
  ['a photo with too many pixels', createPixelBomb, 413, /70 megapixels/],
  [
    'a photo one byte too large',
    () => Buffer.concat([photo], UPLOAD_LIMITS.maxPhotoBytes + 1),
    413,
    /10 MB/,
  ],
  [
    'a photo five times too large',
    () => Buffer.concat([photo], UPLOAD_LIMITS.maxPhotoBytes * 5),
    413,
    /10 MB/,
  ],
  [
    'a video one byte too large',
    () => Buffer.concat([video], UPLOAD_LIMITS.maxVideoBytes + 1),
    413,
    /100 MB/,
  ],
  [
    'a 61-second MP4',
    () => createVideoFile({durationSeconds: 61}),
    422,
    /60 s/,
  ],
  [
    'a 10-minute WebM',
    () => createVideoFile({container: 'webm', durationSeconds: 600}),
    422,
    /60 s/,
  ],
])(
  'refuses %s, names the limit and leaves no file',
  async (_name, createFile, statusCode, expectedMessage) => {
    const previousFiles = await listFiles();

    await expect(
      account.api.uploadFile(await createFile()),
    ).rejects.toMatchObject({
      statusCode,
      message: expect.stringMatching(expectedMessage),
      details: {field: 'file'},
    });
    expect(await listFiles()).toEqual(previousFiles);
  },
);

test.each([
  ['JSON', 'application/json', '{}'],
  ['multipart without a boundary', 'multipart/form-data', 'x'],
  ['another field', MULTIPART_TYPE, `${buildPartHeader('image')}x\r\n--b--`],
  ['an unfinished part', MULTIPART_TYPE, `${buildPartHeader('file')}x`],
])(
  'answers 400 naming the field when the body is %s',
  async (_name, contentType, body) => {
    const response = await fetch(`${server.url}/uploads`, {
      method: 'POST',
      headers: {authorization, 'content-type': contentType},
      body,
    });

    expect([response.status, await response.json()]).toMatchObject([
      400,
      {code: 'validation_failed', field: 'file'},
    ]);
  },
);

test('refuses an upload without an access token', async () => {
  await expect(server.anonymousApi.uploadFile(photo)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('refuses a declared length of 1 GB before any content is sent', async () => {
  const request = startUpload({'content-length': 1e9});

  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

test('removes the partial file when the client aborts', async () => {
  const previousFiles = await listFiles();
  const request = startUpload();
  request.write(video);
  await expect.poll(listFiles).toHaveLength(previousFiles.length + 1);

  request.destroy();

  await expect.poll(listFiles).toEqual(previousFiles);
});

test('limits the rate of one account with the time to wait', async () => {
  const {api} = await server.fixtures.createAccount();

  const errors = await Promise.all(
    Array.from({length: 110}, () =>
      api.uploadFile(Buffer.alloc(1)).catch(error => error),
    ),
  );

  expect(
    errors.filter(error => error.statusCode === 415).length,
  ).toBeGreaterThanOrEqual(100);
  expect(
    errors.find(error => error.code === 'rate_limited').details
      .retryAfterSeconds,
  ).toBeGreaterThan(0);
});

test.each([
  ['JPEG', () => photo],
  ['PNG', () => createPhotoFile({format: 'png'})],
  ['MP4', () => video],
  ['WebM', () => createVideoFile({container: 'webm'})],
])(
  'accepts or refuses a corrupted %s without a server error',
  async (_name, createFile) => {
    const {api} = await server.fixtures.createAccount();
    const original = await createFile();
    const corruptions = fc.array(fc.tuple(fc.nat(1500), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(fc.noBias(corruptions), async changes => {
        const file = Buffer.from(original);
        changes.forEach(([offset, value]) => (file[offset] = value));
        const statusCode = await api.uploadFile(file).then(
          () => 200,
          error => error.statusCode,
        );
        expect([200, 413, 415, 422]).toContain(statusCode);
      }),
      {seed: 1, numRuns: 30},
    );
  },
);
