import type {ComponentProps} from 'react';
import {MediaTile} from '../../ui';
import type {MediaUploads} from './useMediaUploads';

interface UploadTileProps extends Pick<
  ComponentProps<typeof MediaTile>,
  'label' | 'emptyText' | 'isMain' | 'onPress' | 'style'
> {
  uploads: MediaUploads;
  index: number;
}

/** The tile of the photo at `index`, or an empty one. */
export function UploadTile({uploads, index, ...tileProps}: UploadTileProps) {
  const item = uploads.items[index];
  return (
    <MediaTile
      {...tileProps}
      status={item?.status ?? 'empty'}
      image={item?.image}
      localUri={item?.file?.uri}
      progress={item?.progress}
      onRetry={item?.canRetry ? () => uploads.retryItem(item) : undefined}
      onRemove={item && (() => uploads.removeItem(item))}
    />
  );
}
