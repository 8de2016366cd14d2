import {REACTION_EMOJIS, type TribeMessage} from '@samewhere/contract';
import {View} from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  createStyleHook,
  MIN_TOUCH_SIZE,
} from '../../../theme';
import {IconButton, PressableScale, Row, Text} from '../../../ui';
import {useSendResponse} from '../chatHooks';

const COLUMN_COUNT = 6;

interface ReactionPickerProps {
  message: TribeMessage;
  isExpanded: boolean;
  onExpand(): void;
  onPicked(): void;
}

/** One row of frequent reactions, or the grid of all of them. */
export function ReactionPicker({
  message,
  isExpanded,
  onExpand,
  onPicked,
}: ReactionPickerProps) {
  const styles = useStyles();
  const sendResponse = useSendResponse(message.id);
  const emojis = isExpanded
    ? REACTION_EMOJIS
    : REACTION_EMOJIS.slice(0, COLUMN_COUNT - 1);
  return (
    <Row wrap style={styles.grid}>
      {emojis.map(emoji => {
        const isActive = message.viewerState?.emojis.includes(emoji) ?? false;
        return (
          <View key={emoji} style={styles.cell}>
            <PressableScale
              role="checkbox"
              aria-checked={isActive}
              aria-label={`React with ${emoji}`}
              onPress={() => {
                sendResponse({emoji, isActive: !isActive});
                onPicked();
              }}
              style={[styles.button, isActive && styles.activeButton]}>
              <Text
                variant="title2"
                weight="400"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {emoji}
              </Text>
            </PressableScale>
          </View>
        );
      })}
      {!isExpanded && (
        <View style={styles.cell}>
          <IconButton icon="plus" label="More reactions" onPress={onExpand} />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  grid: {rowGap: 10, marginHorizontal: -6},
  cell: {
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    alignItems: 'center',
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeButton: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentSubtle,
  },
}));
