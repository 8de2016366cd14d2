import {useStore} from 'zustand';
import {createStyleHook} from '../../../theme';
import {ProgressBar, Stack, Text, toPercent} from '../../../ui';
import {useChatClient} from '../contexts';

/** Covers an unsent photo. */
export function UploadProgress({messageId}: {messageId: string}) {
  const styles = useStyles();
  const progress = useStore(
    useChatClient().outbox.store,
    state => state.uploadProgress[messageId] ?? 0,
  );
  return (
    <Stack gap={8} justify="center" style={styles.overlay}>
      <Text variant="label" color="textOnFill" align="center">
        {toPercent(progress)}%
      </Text>
      <ProgressBar label="Uploading photo" progress={progress} />
    </Stack>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: 48,
    backgroundColor: colors.mediaOverlay,
  },
}));
