import {useState} from 'react';
import {Banner, Stack} from '../../ui';
import type {MediaDraft} from './mediaDraft';
import {PhotoGrid} from './PhotoGrid';
import {getIncompleteUploadMessage, useMediaUploads} from './useMediaUploads';
import {VideoField} from './VideoField';

interface ProfileMediaDrafts {
  photos: MediaDraft[];
  videos: MediaDraft[];
}

/** The photos and video of a profile form. Render `fields` in the form and `incompleteBanner` above its button. */
export function useProfileMedia(
  initialDrafts: ProfileMediaDrafts,
  savedVideoUrl?: string,
) {
  const photos = useMediaUploads(initialDrafts.photos);
  const videos = useMediaUploads(initialDrafts.videos);
  const [wasValidated, setWasValidated] = useState(false);
  const incompleteMessage = getIncompleteUploadMessage(photos, videos);

  return {
    drafts: {photos: photos.drafts, videos: videos.drafts},
    input: {photoIds: photos.uploadIds, videoId: videos.uploadIds[0] ?? null},
    /** Returns whether every upload is complete, and otherwise shows `incompleteBanner`. */
    validateUploads() {
      setWasValidated(true);
      return incompleteMessage === null;
    },
    fields: (
      <Stack gap={8}>
        <PhotoGrid uploads={photos} />
        <VideoField uploads={videos} savedVideoUrl={savedVideoUrl} />
      </Stack>
    ),
    incompleteBanner: wasValidated && incompleteMessage !== null && (
      <Banner tone="warning" message={incompleteMessage} />
    ),
  };
}
