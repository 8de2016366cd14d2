import {UPLOAD_LIMITS} from '@samewhere/contract';
import {useState} from 'react';
import {
  usePlatform,
  type MediaKind,
  type MediaSource,
  type PickedFile,
} from '../../platform';
import {ActionSheet, Banner} from '../../ui';
import {checkPickResult, type PickProblem} from './pickResult';

interface PickRequest {
  kind: MediaKind;
  selectionLimit?: number;
  /** Receives at least one file, each within the upload limits. */
  onPicked(files: PickedFile[]): void;
}

/** `openPicker` asks for the camera or the library. Render `pickerSheet`, which reopens to explain a denial or a limit. */
export function usePickMedia() {
  const {mediaPicker} = usePlatform();
  const [request, setRequest] = useState<PickRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [problem, setProblem] = useState<PickProblem | null>(null);
  const {kind = 'photo', selectionLimit = 1} = request ?? {};

  function openPicker(nextRequest: PickRequest) {
    setRequest(nextRequest);
    setProblem(null);
    setIsVisible(true);
  }

  async function pickFiles(source: MediaSource) {
    const result = await mediaPicker
      .pickMedia({
        kind,
        source,
        selectionLimit,
        maxDurationSeconds: UPLOAD_LIMITS.maxVideoSeconds,
      })
      .catch(() => null);
    const outcome = checkPickResult(result, source);
    if (outcome.files.length > 0) {
      request?.onPicked(outcome.files);
    }
    setProblem(outcome.problem);
    setIsVisible(outcome.problem !== null);
  }

  const settingsAction = {
    label: 'Open Settings',
    onPress: () => void mediaPicker.openSettings(),
  };
  const pickerSheet = (
    <ActionSheet
      visible={isVisible}
      title={selectionLimit > 1 ? `Add ${kind}s` : `Add a ${kind}`}
      subtitle={
        kind === 'video'
          ? `Up to ${UPLOAD_LIMITS.maxVideoSeconds} seconds. We remove its location data.`
          : 'We remove location data from every photo.'
      }
      onClose={() => setIsVisible(false)}
      actions={[
        {
          title: 'Choose from library',
          icon: 'image-multiple-outline',
          onPress: () => void pickFiles('library'),
        },
        {
          title: kind === 'video' ? 'Record a video' : 'Take a photo',
          icon: kind === 'video' ? 'video-outline' : 'camera-outline',
          onPress: () => void pickFiles('camera'),
        },
      ]}>
      {problem && (
        <Banner
          tone="warning"
          message={problem.message}
          action={problem.isDenial ? settingsAction : undefined}
        />
      )}
    </ActionSheet>
  );

  return {openPicker, pickerSheet};
}
