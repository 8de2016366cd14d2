import {useCallback} from 'react';
import {usePlatform, type PickedFile} from '../../platform';
import {useApiClient, type ApiClient} from '../../services';
import {createMissingFileError} from './mediaDraft';

/** Returns a function that uploads one file. It rejects with `upload_unavailable` once the system has deleted the file. */
export function useUploadFile() {
  const {mediaPicker} = usePlatform();
  const apiClient = useApiClient();
  return useCallback(
    async (
      file: PickedFile,
      options?: Parameters<ApiClient['uploadFile']>[1],
    ) => {
      if (!(await mediaPicker.isFileAvailable(file))) {
        throw createMissingFileError();
      }
      return apiClient.uploadFile(
        await mediaPicker.createFormData('file', file),
        options,
      );
    },
    [mediaPicker, apiClient],
  );
}
