import {expect, test, vi} from 'vitest';
import {createFileDraft} from './mediaDraft';
import {createUploadList} from './uploadList';

const createFile = fileName => ({
  kind: 'photo',
  fileName,
  durationSeconds: null,
});
const createUploadedDraft = (fileName, expiresAtMs) => ({
  ...createFileDraft(createFile(fileName)),
  uploadId: `old-${fileName}`,
  expiresAtMs,
});

function createList(initialDrafts = []) {
  const requests = new Map();
  const uploadFile = vi.fn(
    ({fileName}, options) =>
      new Promise((resolve, reject) =>
        requests.set(fileName, {...options, resolve, reject}),
      ),
  );
  const list = createUploadList(initialDrafts, {
    uploadFile,
    mediaPicker: {
      isFileAvailable: async ({fileName}) => fileName !== 'deleted',
    },
  });
  return {
    ...list,
    requests,
    listUploadIds: () =>
      list.store.getState().drafts.map(draft => draft.uploadId),
  };
}

test('keeps the chosen order when uploads finish in another, and aborts a removed one', async () => {
  const {actions, store, requests, listUploadIds} = createList();
  actions.addFiles(['a', 'b', 'c'].map(createFile));
  actions.removeItem(store.getState().drafts[1]);
  actions.moveItem(1, 0);

  requests.forEach((request, id) => request.resolve({id}));

  await expect.poll(listUploadIds).toEqual(['c', 'a']);
  expect(requests.get('b').signal.aborted).toBe(true);
});

test('keeps a failure when a progress event arrives after it', async () => {
  const {actions, store, requests} = createList();
  const error = new Error('connection lost');
  const listErrors = () =>
    Object.values(store.getState().transferByKey).map(
      transfer => transfer.error,
    );
  actions.addFiles([createFile('a')]);
  requests.get('a').reject(error);
  await expect.poll(listErrors).toEqual([error]);

  requests.get('a').onProgress(0.5);

  expect(listErrors()).toEqual([error]);
});

test('on restore uploads an expired file again, keeps a valid upload, and fails an expired one without a file', async () => {
  const lostDraft = {...createUploadedDraft('lost', 1), file: null};
  const {resumeUploads, store, requests, listUploadIds} = createList([
    createUploadedDraft('expired', 1),
    createUploadedDraft('deleted', Number.MAX_SAFE_INTEGER),
    lostDraft,
  ]);

  resumeUploads();
  requests.get('expired').resolve({id: 'new'});

  await expect.poll(listUploadIds).toEqual(['new', 'old-deleted', null]);
  expect(store.getState().drafts[1].file).toBeNull();
  expect(store.getState().transferByKey[lostDraft.key].error).toMatchObject({
    code: 'upload_unavailable',
  });
});
