import type {ImageAsset} from '@samewhere/contract';
import {Image} from 'expo-image';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook, MIN_TOUCH_SIZE} from '../../theme';
import {ProgressBar, toPercent} from '../feedback/ProgressBar';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Tag} from '../labels/Tag';
import {Icon} from '../primitives/Icon';
import {OptionalPressable} from '../primitives/OptionalPressable';
import {PressableScale} from '../primitives/PressableScale';
import {Text} from '../primitives/Text';
import {RemoteImage} from './RemoteImage';

export type MediaTileStatus = 'empty' | 'uploading' | 'failed' | 'complete';

const PRESS_VERBS: Record<MediaTileStatus, string> = {
  empty: 'Add',
  uploading: 'Uploading',
  failed: 'Retry',
  complete: 'Edit',
};

interface MediaTileProps {
  status: MediaTileStatus;
  /** A noun such as "photo 2"; the controls are named "Add photo 2", "Retry …", "Edit …" and "Remove …". */
  label: string;
  image?: ImageAsset | null;
  /** The picked file, shown instead of `image`. */
  localUri?: string;
  /** From 0 to 1. */
  progress?: number;
  /** Text under the plus of an empty tile. */
  emptyText?: string;
  isMain?: boolean;
  /** Adds (empty) or edits (complete). */
  onPress?: () => void;
  onRetry?: () => void;
  onRemove?: () => void;
  /** Sets the width, such as `flex: 1` in a Row. */
  style?: StyleProp<ViewStyle>;
}

/** One slot of a photo grid, or an event's cover, through each stage of its upload. */
export function MediaTile({
  status,
  label,
  image,
  localUri,
  progress = 0,
  emptyText,
  isMain,
  onPress,
  onRetry,
  onRemove,
  style,
}: MediaTileProps) {
  const styles = useStyles();
  const pressLabel = `${PRESS_VERBS[status]} ${label}`;
  const pressHandlers = {
    empty: onPress,
    uploading: undefined,
    failed: onRetry,
    complete: onPress,
  };
  const preview = localUri ? (
    <Image
      source={{uri: localUri}}
      accessibilityLabel=""
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    image && <RemoteImage image={image} style={StyleSheet.absoluteFill} />
  );
  useAnnouncement(status === 'failed' ? `${label} didn't upload` : undefined);
  return (
    <View style={[styles.tile, style]}>
      <OptionalPressable
        aria-label={pressLabel}
        onPress={pressHandlers[status]}
        style={[
          styles.content,
          status === 'empty' && styles.empty,
          status === 'failed' && styles.failed,
        ]}>
        {(status === 'uploading' || status === 'complete') && preview}
        {status === 'empty' && (
          <Icon name="plus" size={26} color="accentText" />
        )}
        {status === 'empty' && emptyText ? (
          <Text variant="label" color="accentText" align="center">
            {emptyText}
          </Text>
        ) : null}
        {status === 'uploading' && (
          <View style={styles.progress}>
            <Text
              variant="caption"
              align="center">{`${toPercent(progress)}%`}</Text>
            <ProgressBar label={pressLabel} progress={progress} />
          </View>
        )}
        {status === 'failed' && (
          <>
            <Icon
              name={onRetry ? 'refresh' : 'alert-circle-outline'}
              size={26}
              color="dangerText"
            />
            <Text variant="caption" align="center">
              Didn't upload
            </Text>
            {onRetry && (
              <Text variant="label" color="dangerText">
                Retry
              </Text>
            )}
          </>
        )}
        {status === 'complete' && isMain && (
          <Tag label="Main" tone="onMedia" style={styles.mainTag} />
        )}
      </OptionalPressable>
      {status !== 'empty' && onRemove && (
        <PressableScale
          aria-label={`Remove ${label}`}
          onPress={() => onRemove()}
          style={styles.removeTarget}>
          <View style={styles.removeButton}>
            <Icon name="close" size={16} color="textOnFill" />
          </View>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  tile: {minHeight: 128},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: colors.surfacePressed,
  },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderControl,
    backgroundColor: 'transparent',
  },
  failed: {backgroundColor: colors.dangerSubtle},
  progress: {
    position: 'absolute',
    start: 6,
    end: 6,
    bottom: 6,
    gap: 4,
    padding: 8,
    paddingTop: 4,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  mainTag: {
    position: 'absolute',
    start: 6,
    bottom: 6,
    minHeight: 22,
    paddingHorizontal: 8,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeButton: {
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.mediaOverlay,
  },
}));
