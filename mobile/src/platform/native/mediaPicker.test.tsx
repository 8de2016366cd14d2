import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {mediaPicker} from './mediaPicker';

jest.mock('react-native-image-picker');

beforeEach(() => jest.clearAllMocks());

test('returns at most selectionLimit photos, re-encoded and without a permission prompt', async () => {
  const assets = ['a', 'b', 'c'].map(name => ({
    uri: `file:///tmp/${name}.jpg`,
    fileSize: 900,
  }));
  launchImageLibrary.mockResolvedValue({assets});

  const result = await mediaPicker.pickMedia({
    kind: 'photo',
    source: 'library',
    selectionLimit: 2,
  });

  expect(result.files).toMatchObject([
    {uri: 'file:///tmp/a.jpg', sizeBytes: 900, durationSeconds: null},
    {uri: 'file:///tmp/b.jpg'},
  ]);
  expect(launchImageLibrary.mock.calls[0][0].quality).toBeLessThan(1);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['cancelled', {didCancel: true}],
  ['permission_denied', {errorCode: 'permission'}],
  ['camera_unavailable', {errorCode: 'camera_unavailable'}],
])('returns %s when the camera responds with %j', async (status, response) => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue(response);

  expect(
    await mediaPicker.pickMedia({kind: 'video', source: 'camera'}),
  ).toEqual({status});
});

test('returns permission_denied for a blocked camera permission on iOS only', async () => {
  request.mockResolvedValue('blocked');
  launchCamera.mockResolvedValue({assets: [{uri: 'file:///tmp/a.jpg'}]});

  const {status} = await mediaPicker.pickMedia({
    kind: 'photo',
    source: 'camera',
  });

  expect(status).toBe(
    Platform.select({ios: 'permission_denied', android: 'picked'}),
  );
});

test('rejects when the library cannot read the file', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'no space',
  });

  await expect(
    mediaPicker.pickMedia({kind: 'video', source: 'library'}),
  ).rejects.toThrow('no space');
});

test('reports a file as unavailable after the system deletes it', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();
  expect(await mediaPicker.isFileAvailable({uri: file.uri})).toBe(true);

  file.delete();
  expect(await mediaPicker.isFileAvailable({uri: file.uri})).toBe(false);
});
