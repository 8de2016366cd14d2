import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {usePlatform} from '../../platform';
import {isRetryableError} from '../../services';
import type {MediaDraft} from './mediaDraft';
import {createUploadList, type Transfer} from './uploadList';
import {useUploadFile} from './useUploadFile';

export interface MediaItem extends MediaDraft, Transfer {
  status: 'uploading' | 'failed' | 'complete';
  /** False when the server refused the file itself. */
  canRetry: boolean;
}

export type MediaUploads = ReturnType<typeof useMediaUploads>;

function buildItem(
  draft: MediaDraft,
  transfer: Transfer = {progress: 0, error: null},
): MediaItem {
  const pendingStatus = transfer.error ? 'failed' : 'uploading';
  return {
    ...draft,
    ...transfer,
    status: draft.uploadId ? 'complete' : pendingStatus,
    canRetry: isRetryableError(transfer.error),
  };
}

/** The media of one form field. Call it in the screen, so that uploads continue between the form's steps. */
export function useMediaUploads(initialDrafts: MediaDraft[] = []) {
  const {mediaPicker} = usePlatform();
  const uploadFile = useUploadFile();
  const [list] = useState(() =>
    createUploadList(initialDrafts, {uploadFile, mediaPicker}),
  );
  const {drafts, transferByKey} = useStore(list.store);

  useEffect(() => {
    list.resumeUploads();
    return list.abortUploads;
  }, [list]);

  const items = drafts.map(draft => buildItem(draft, transferByKey[draft.key]));
  return {
    ...list.actions,
    items,
    /** What a stored draft keeps. Its identity does not change with progress. */
    drafts,
    uploadIds: drafts.flatMap(draft => draft.uploadId ?? []),
    isUploading: items.some(item => item.status === 'uploading'),
    failedItem: items.find(item => item.status === 'failed'),
  };
}

/** Says why a form with these fields cannot be submitted yet; null when it can. */
export function getIncompleteUploadMessage(...fields: MediaUploads[]) {
  const failedItem = fields.find(field => field.failedItem)?.failedItem;
  if (failedItem) {
    return failedItem.canRetry
      ? "Something didn't upload. Retry it or remove it to continue."
      : "Remove the file that didn't upload to continue.";
  }
  return fields.some(field => field.isUploading)
    ? 'Still uploading. You can continue as soon as it finishes.'
    : null;
}
