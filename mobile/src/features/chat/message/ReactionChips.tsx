import type {TribeMessage} from '@samewhere/contract';
import {formatCount, formatInteger} from '../../../formatting';
import {createStyleHook, MIN_TOUCH_SIZE} from '../../../theme';
import {PressableScale, Row, Text} from '../../../ui';
import {useSendResponse} from '../chatHooks';
import {useMessageActions} from '../contexts';

const CHIP_HEIGHT = 26;
const TOUCH_PADDING = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

/** Pressing a chip adds or removes the viewer's reaction; a long press lists who reacted. */
export function ReactionChips({
  message,
  isOwn,
}: {
  message: TribeMessage;
  isOwn: boolean;
}) {
  const styles = useStyles();
  const {openReactors} = useMessageActions();
  const sendResponse = useSendResponse(message.id);
  return (
    <Row wrap justify={isOwn ? 'flex-end' : 'flex-start'} style={styles.chips}>
      {message.reactions?.map(({emoji, count}) => {
        const isActive = message.viewerState?.emojis.includes(emoji) ?? false;
        return (
          <PressableScale
            key={emoji}
            role="checkbox"
            aria-checked={isActive}
            aria-label={`${emoji} ${formatCount(count, 'reaction')}`}
            onPress={() => sendResponse({emoji, isActive: !isActive})}
            onLongPress={() => openReactors(message.id)}
            style={styles.target}>
            <Row
              gap={4}
              justify="center"
              style={[styles.chip, isActive && styles.activeChip]}>
              <Text variant="footnote">{emoji}</Text>
              <Text
                variant="caption"
                weight="700"
                color={isActive ? 'accentText' : 'textPrimary'}>
                {formatInteger(count)}
              </Text>
            </Row>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  chips: {columnGap: 4},
  target: {paddingVertical: TOUCH_PADDING, marginVertical: 2 - TOUCH_PADDING},
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeChip: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentSubtle,
  },
}));
