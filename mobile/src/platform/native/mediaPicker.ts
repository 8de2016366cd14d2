import {File} from 'expo-file-system';
import {Linking, Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {
  MediaKind,
  MediaPicker,
  PickedFile,
  PickMediaOptions,
  PickMediaResult,
} from '../types';

/** A `quality` below 1 makes the library re-encode HEIC as JPEG. */
const ENCODING_OPTIONS = {
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
  assetRepresentationMode: 'compatible',
} as const;

/** Longer than the animation that closes iOS's library picker. */
const IOS_DISMISSAL_DURATION_MS = 600;

async function launchPicker({
  kind,
  source,
  selectionLimit = 1,
  maxDurationSeconds = 0,
}: PickMediaOptions): Promise<ImagePickerResponse> {
  const options = {...ENCODING_OPTIONS, mediaType: kind};
  if (source === 'library') {
    const response = await launchImageLibrary({...options, selectionLimit});
    // The library answers without waiting for the dismissal, during which iOS refuses to present a sheet.
    if (Platform.OS === 'ios' && !response.didCancel) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, IOS_DISMISSAL_DURATION_MS),
      );
    }
    return response;
  }
  // On iOS the library opens a black viewfinder after a denial. Android's
  // camera app needs no permission, as the manifest does not declare CAMERA.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      const isUnavailable = status === RESULTS.UNAVAILABLE;
      return {errorCode: isUnavailable ? 'camera_unavailable' : 'permission'};
    }
  }
  return launchCamera({
    ...options,
    durationLimit: maxDurationSeconds,
    // A minute at iOS's `high` preset exceeds the upload size limit. Android
    // has no `medium`, and its `low` is MMS quality.
    videoQuality: Platform.OS === 'ios' ? 'medium' : 'high',
  });
}

function convertAsset(asset: Asset, kind: MediaKind): PickedFile {
  if (!asset.uri) {
    throw new Error(`the picker returned an asset with no uri, kind=${kind}`);
  }
  return {
    kind,
    uri: asset.uri,
    fileName: asset.fileName ?? kind,
    mimeType: asset.type ?? 'application/octet-stream',
    sizeBytes: asset.fileSize ?? null,
    width: asset.width ?? null,
    height: asset.height ?? null,
    durationSeconds: asset.duration ?? null,
  };
}

async function pickMedia(options: PickMediaOptions): Promise<PickMediaResult> {
  const {assets = [], errorCode, errorMessage} = await launchPicker(options);
  switch (errorCode) {
    case 'permission':
      return {status: 'permission_denied'};
    case 'camera_unavailable':
      return {status: 'camera_unavailable'};
    case 'others':
      throw new Error(`the picker failed: ${errorMessage}`);
  }
  // Android's document picker ignores selectionLimit.
  const files = assets
    .slice(0, options.selectionLimit ?? 1)
    .map(asset => convertAsset(asset, options.kind));
  return files.length > 0 ? {status: 'picked', files} : {status: 'cancelled'};
}

export const mediaPicker: MediaPicker = {
  pickMedia,
  isFileAvailable: async file => new File(file.uri).exists,
  async createFormData(fieldName, {uri, fileName, mimeType}) {
    const formData = new FormData();
    formData.append(fieldName, {uri, name: fileName, type: mimeType});
    return formData;
  },
  openSettings: () => Linking.openSettings(),
};
