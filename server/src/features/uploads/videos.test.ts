import {BufferSource, Input, MP4} from 'mediabunny';
import {expect, test} from 'vitest';
import {
  createVideoFile,
  downloadFile,
  VIDEO_LOCATION,
} from '../../../test/mediaFiles';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();
const {api} = await server.fixtures.createAccount();

const openVideo = file =>
  new Input({source: new BufferSource(file), formats: [MP4]});

test.each(['mp4', 'mov', 'webm'])(
  'serves %s as a fast-start MP4 with its audio and without its location',
  async container => {
    const file = await createVideoFile({
      container,
      durationSeconds: 5,
      hasLocation: true,
    });
    expect(file.includes(VIDEO_LOCATION)).toBe(true);

    const upload = await api.uploadFile(file);

    expect(upload).toMatchObject({
      kind: 'video',
      width: 96,
      height: 64,
      thumbnailUrl: null,
    });
    expect(upload.durationSeconds).toBeCloseTo(5, 1);
    const servedFile = await downloadFile(upload.url);
    expect(servedFile.includes(VIDEO_LOCATION)).toBe(false);
    expect(servedFile.indexOf('moov')).toBeLessThan(servedFile.indexOf('mdat'));
    const [videoTrack, audioTrack] = await openVideo(servedFile).getTracks();
    expect(await videoTrack.computePacketStats()).toMatchObject({
      packetCount: 25,
    });
    expect(await audioTrack.computeDuration()).toBeCloseTo(5, 1);
  },
);

test('keeps the rotation of a silent portrait video and reports its displayed size', async () => {
  const upload = await api.uploadFile(
    await createVideoFile({rotation: 90, hasAudio: false}),
  );

  const track = await openVideo(
    await downloadFile(upload.url),
  ).getPrimaryVideoTrack();
  expect([upload.width, upload.height, await track.getRotation()]).toEqual([
    64, 96, 90,
  ]);
});

test('accepts a 60-second video that is larger than the limit for photos', async () => {
  const upload = await api.uploadFile(
    await createVideoFile({durationSeconds: 60, minByteCount: 12e6}),
  );

  expect(upload.durationSeconds).toBeCloseTo(60);
  expect((await downloadFile(upload.url)).length).toBeGreaterThan(12e6);
});

test('answers a range request with 206, and with 416 when it starts past the end', async () => {
  const {url} = await api.uploadFile(await createVideoFile());
  const {length} = await downloadFile(url);

  const partialResponse = await fetch(url, {headers: {range: 'bytes=4-7'}});
  const refusedResponse = await fetch(url, {
    headers: {range: `bytes=${length}-`},
  });

  expect(new URL(url).pathname).toMatch(/\.mp4$/);
  expect([partialResponse.status, await partialResponse.text()]).toEqual([
    206,
    'ftyp',
  ]);
  expect(Object.fromEntries(partialResponse.headers)).toMatchObject({
    'content-type': 'video/mp4',
    'content-range': `bytes 4-7/${length}`,
  });
  expect([
    refusedResponse.status,
    refusedResponse.headers.get('content-range'),
  ]).toEqual([416, `bytes */${length}`]);
});
