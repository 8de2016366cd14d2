import type {VideoAsset} from '@samewhere/contract';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {formatClockDuration} from '../../../formatting';
import {Button, Row} from '../../../ui';
import {VideoViewer} from '../../media/VideoViewer';

/** A button that plays a video under review. */
export function EvidenceVideo({video}: {video: VideoAsset}) {
  const queryClient = useQueryClient();
  const [isPlaying, setIsPlaying] = useState(false);
  return (
    <Row>
      <Button
        label={`Play video, ${formatClockDuration(video.durationSeconds)}`}
        icon="play"
        variant="secondary"
        small
        onPress={() => setIsPlaying(true)}
      />
      <VideoViewer
        visible={isPlaying}
        video={video}
        onRefresh={() => queryClient.invalidateQueries({queryKey: ['admin']})}
        onClose={() => setIsPlaying(false)}
      />
    </Row>
  );
}
