import {UPLOAD_LIMITS} from '@samewhere/contract';
import {formatClockDuration} from '../../formatting';
import {getErrorMessage} from '../../services';
import {
  Card,
  FieldError,
  GroupedCard,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  Stack,
  Text,
  TextLink,
  toPercent,
} from '../../ui';
import type {MediaItem, MediaUploads} from './useMediaUploads';
import {usePickMedia} from './usePickMedia';
import {VideoThumbnail} from './VideoThumbnail';

interface VideoFieldProps {
  uploads: MediaUploads;
  /** Previews the video that the profile already has. */
  savedVideoUrl?: string;
}

function VideoCard({
  item,
  uploads,
  savedVideoUrl,
}: VideoFieldProps & {item: MediaItem}) {
  const {status, progress, durationSeconds} = item;
  const statusLabels = {
    uploading: `Uploading ${toPercent(progress)}%`,
    failed: "Didn't upload",
    complete: 'Uploaded',
  };
  return (
    <Card padding={10}>
      <Row gap={12}>
        <VideoThumbnail uri={item.file?.uri ?? savedVideoUrl} />
        <Stack flex={1} gap={4}>
          <Text variant="label">
            {durationSeconds
              ? `Video · ${formatClockDuration(durationSeconds)}`
              : 'Video'}
          </Text>
          <Text
            variant="caption"
            weight="500"
            color={status === 'failed' ? 'dangerText' : 'textTertiary'}>
            {statusLabels[status]}
          </Text>
          {status === 'uploading' && (
            <ProgressBar label="Uploading video" progress={progress} />
          )}
        </Stack>
        {status === 'failed' && item.canRetry && (
          <TextLink
            label="Retry"
            aria-label="Retry video"
            color="dangerText"
            onPress={() => uploads.retryItem(item)}
          />
        )}
        <IconButton
          icon="close"
          variant="plain"
          label="Remove video"
          onPress={() => uploads.removeItem(item)}
        />
      </Row>
    </Card>
  );
}

/** A profile's one video. */
export function VideoField(props: VideoFieldProps) {
  const {
    items: [item],
    failedItem,
    replaceFiles,
  } = props.uploads;
  const {openPicker, pickerSheet} = usePickMedia();
  return (
    <Stack gap={8}>
      {item ? (
        <VideoCard {...props} item={item} />
      ) : (
        <GroupedCard>
          <ListRow
            icon="video-plus-outline"
            tone="accent"
            title="Add a video"
            subtitle={`Say hello in up to ${UPLOAD_LIMITS.maxVideoSeconds} seconds`}
            hasChevron
            onPress={() => openPicker({kind: 'video', onPicked: replaceFiles})}
          />
        </GroupedCard>
      )}
      <FieldError message={failedItem && getErrorMessage(failedItem.error)} />
      {pickerSheet}
    </Stack>
  );
}
