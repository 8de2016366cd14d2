import {UPLOAD_LIMITS, type Upload} from '@samewhere/contract';
import {addDays} from 'date-fns/addDays';
import {createStore} from 'zustand/vanilla';
import type {MediaPicker, PickedFile} from '../../platform';
import {
  createFileDraft,
  createMissingFileError,
  type MediaDraft,
} from './mediaDraft';
import type {useUploadFile} from './useUploadFile';

export interface Transfer {
  /** From 0 to 1. */
  progress: number;
  error: unknown;
}

interface UploadListState {
  drafts: MediaDraft[];
  transferByKey: Record<string, Transfer>;
}

interface UploadListDependencies {
  uploadFile: ReturnType<typeof useUploadFile>;
  mediaPicker: Pick<MediaPicker, 'isFileAvailable'>;
}

function mapUpload({id, url, thumbnailUrl, durationSeconds}: Upload) {
  return {
    uploadId: id,
    // A day early, which leaves time to finish the form.
    expiresAtMs: addDays(
      Date.now(),
      UPLOAD_LIMITS.unattachedRetentionDays - 1,
    ).getTime(),
    image: thumbnailUrl ? {id, url, thumbnailUrl} : null,
    durationSeconds,
  };
}

/** An ordered list of files, each of which starts uploading when it is added. */
export function createUploadList(
  initialDrafts: MediaDraft[],
  {uploadFile, mediaPicker}: UploadListDependencies,
) {
  const store = createStore<UploadListState>(() => ({
    drafts: initialDrafts,
    transferByKey: {},
  }));
  const abortControllers = new Map<string, AbortController>();

  function updateDraft(key: string, changes: Partial<MediaDraft>) {
    store.setState(({drafts}) => ({
      drafts: drafts.map(draft =>
        draft.key === key ? {...draft, ...changes} : draft,
      ),
    }));
  }

  function setTransfer(key: string, progress: number, error: unknown = null) {
    store.setState(({transferByKey}) => ({
      transferByKey: {...transferByKey, [key]: {progress, error}},
    }));
  }

  function startUpload({key, file}: MediaDraft) {
    if (!file) {
      setTransfer(key, 0, createMissingFileError());
      return;
    }
    const controller = new AbortController();
    abortControllers.set(key, controller);
    setTransfer(key, 0);
    uploadFile(file, {
      signal: controller.signal,
      // Progress events are throttled, so one can arrive after the failure.
      onProgress: progress =>
        setTransfer(key, progress, store.getState().transferByKey[key]?.error),
    }).then(
      upload => updateDraft(key, mapUpload(upload)),
      (error: unknown) =>
        controller.signal.aborted || setTransfer(key, 0, error),
    );
  }

  async function restoreDraft(draft: MediaDraft) {
    if (!draft.uploadId || (draft.expiresAtMs ?? Infinity) < Date.now()) {
      updateDraft(draft.key, {uploadId: null});
      startUpload(draft);
    } else if (draft.file && !(await mediaPicker.isFileAvailable(draft.file))) {
      updateDraft(draft.key, {file: null});
    }
  }

  function abortUploads() {
    abortControllers.forEach(controller => controller.abort());
  }

  function addFiles(files: PickedFile[]) {
    const addedDrafts = files.map(createFileDraft);
    store.setState(({drafts}) => ({drafts: [...drafts, ...addedDrafts]}));
    addedDrafts.forEach(startUpload);
  }

  return {
    store,
    abortUploads,
    resumeUploads: () =>
      store.getState().drafts.forEach(draft => void restoreDraft(draft)),
    actions: {
      addFiles,
      retryItem: startUpload,
      replaceFiles: (files: PickedFile[]) => {
        abortUploads();
        store.setState({drafts: []});
        addFiles(files);
      },
      removeItem: ({key}: MediaDraft) => {
        abortControllers.get(key)?.abort();
        store.setState(({drafts}) => ({
          drafts: drafts.filter(draft => draft.key !== key),
        }));
      },
      moveItem: (sourceIndex: number, targetIndex: number) => {
        const drafts = [...store.getState().drafts];
        drafts.splice(targetIndex, 0, ...drafts.splice(sourceIndex, 1));
        store.setState({drafts});
      },
    },
  };
}
