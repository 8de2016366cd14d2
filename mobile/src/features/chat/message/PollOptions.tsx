import type {TribeMessage} from '@samewhere/contract';
import {View} from 'react-native';
import {formatCount, formatInteger} from '../../../formatting';
import {createStyleHook, MIN_TOUCH_SIZE} from '../../../theme';
import {Icon, PressableScale, Stack, Text} from '../../../ui';
import {useSendResponse} from '../chatHooks';
import {getInsetFill} from './bubbleColors';
import {useMenuProps} from './useMenuProps';

export function countVotes({pollOptions = []}: TribeMessage) {
  return pollOptions.reduce((sum, {voteCount}) => sum + voteCount, 0);
}

interface PollOptionsProps {
  message: TribeMessage;
  disabled: boolean;
}

/** Pressing an option votes for it; pressing the chosen one again withdraws the vote. */
export function PollOptions({message, disabled}: PollOptionsProps) {
  const styles = useStyles();
  const sendResponse = useSendResponse(message.id);
  const menuProps = useMenuProps(message.id);
  const totalCount = Math.max(1, countVotes(message));
  return (
    <Stack
      role="radiogroup"
      aria-label={message.text}
      gap={4}
      style={styles.options}>
      {message.pollOptions?.map(({text, voteCount}, index) => {
        const isChosen = message.viewerState?.optionIndex === index;
        return (
          <PressableScale
            key={index}
            {...menuProps}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${text}, ${formatCount(voteCount, 'vote')}`}
            disabled={disabled}
            onPress={() => sendResponse({optionIndex: isChosen ? null : index})}
            style={styles.option}>
            <View
              style={[
                styles.fill,
                isChosen && styles.chosenFill,
                {width: `${(100 * voteCount) / totalCount}%`},
              ]}
            />
            <View style={styles.optionContent}>
              <Icon
                name={isChosen ? 'check-circle' : 'circle-outline'}
                size={20}
                color={isChosen ? 'accentText' : 'textTertiary'}
              />
              <Text variant="label" weight="600" style={styles.label}>
                {text}
              </Text>
              <Text
                variant="label"
                color={isChosen ? 'accentText' : 'textSecondary'}>
                {formatInteger(voteCount)}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </Stack>
  );
}

const useStyles = createStyleHook(theme => ({
  options: {marginVertical: 4},
  option: {
    overflow: 'hidden',
    borderRadius: theme.radii.medium,
    backgroundColor: getInsetFill(theme),
  },
  optionContent: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    borderBottomWidth: 3,
    borderColor: theme.colors.borderControl,
    backgroundColor: theme.colors.surfacePressed,
  },
  chosenFill: {
    borderColor: theme.colors.accentText,
    backgroundColor: theme.colors.accentSubtle,
  },
  label: {flex: 1},
}));
