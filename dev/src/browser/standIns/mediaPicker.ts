import type {
  MediaKind,
  MediaPicker,
  PickedFile,
  PickMediaOptions,
} from '@samewhere/mobile/src/platform/types';
import {get, set} from 'idb-keyval';
import {isMediaAccessDenied, setMediaAccessDenied} from './mediaAccess';
import {readPhoto, readVideo} from './mediaPreview';
import {createDeviceStore} from './storage';
import {showSystemDialog} from './systemDialog';

/** The original files by `PickedFile.fileName`, like a phone's temporary directory. */
const fileStore = createDeviceStore('files');

function chooseFiles({kind, source, selectionLimit = 1}: PickMediaOptions) {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = kind === 'photo' ? 'image/*' : 'video/*';
  input.multiple = selectionLimit > 1;
  if (source === 'camera') {
    input.capture = 'environment';
  }
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? []).slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function storeFile(file: File, kind: MediaKind): Promise<PickedFile> {
  const fileName = `${crypto.randomUUID()}-${file.name}`;
  await set(fileName, file, fileStore);
  const uri = URL.createObjectURL(file);
  const decoding = kind === 'photo' ? readPhoto(file) : readVideo(uri);
  return {
    kind,
    uri,
    fileName,
    mimeType: file.type,
    sizeBytes: file.size,
    width: null,
    height: null,
    durationSeconds: null,
    // The server decides about a file that the browser cannot decode.
    ...(await decoding.catch(() => ({}))),
  };
}

export const mediaPicker: MediaPicker = {
  async pickMedia(options) {
    if (isMediaAccessDenied()) {
      return {status: 'permission_denied'};
    }
    const chosenFiles = await chooseFiles(options);
    const files = await Promise.all(
      chosenFiles.map(file => storeFile(file, options.kind)),
    );
    return files.length > 0 ? {status: 'picked', files} : {status: 'cancelled'};
  },
  isFileAvailable: async ({fileName}) =>
    (await get(fileName, fileStore)) !== undefined,
  async createFormData(fieldName, {fileName}) {
    const file = await get<File>(fileName, fileStore);
    if (!file) {
      throw new Error(`no picked file with fileName=${fileName}`);
    }
    const formData = new FormData();
    formData.append(fieldName, file);
    return formData;
  },
  async openSettings() {
    const action = await showSystemDialog({
      title: 'Settings',
      text: 'Allow Samewhere to use the camera and photos?',
      actions: ['Don’t allow', 'Allow'],
    });
    setMediaAccessDenied(action !== 'Allow');
  },
};
