import type {TribeMessage} from '@samewhere/contract';
import {stripBidiControls} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {useSystemActions} from '../../../platform';
import {useAccountSession} from '../../../services';
import {createStyleHook} from '../../../theme';
import {Text, type TextProps} from '../../../ui';
import {splitTextSegments, type TextSegment} from './textSegments';
import {useMenuProps} from './useMenuProps';

interface SegmentLinkProps {
  segment: TextSegment;
  isOnFill: boolean;
  onLongPress(): void;
}

function SegmentLink({
  segment: {text, url, mention},
  isOnFill,
  onLongPress,
}: SegmentLinkProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {openUrl} = useSystemActions();
  const {userId} = useAccountSession();

  function openTarget() {
    if (mention) {
      navigation.navigate('Profile', {userId: mention.userId});
    } else if (url) {
      openUrl(url);
    }
  }

  return (
    <Text
      role="link"
      color={isOnFill ? 'textOnFill' : 'accentText'}
      weight={mention && '700'}
      onPress={openTarget}
      onLongPress={onLongPress}
      style={[
        Boolean(url) && styles.url,
        mention?.userId === userId && !isOnFill && styles.ownMention,
      ]}>
      {stripBidiControls(text)}
    </Text>
  );
}

interface MessageTextProps extends Pick<TextProps, 'variant'> {
  message: TribeMessage;
  isOnFill: boolean;
}

export function MessageText({message, isOnFill, variant}: MessageTextProps) {
  const {onLongPress, ...accessibilityProps} = useMenuProps(message.id);
  return (
    <Text
      {...accessibilityProps}
      variant={variant}
      color={isOnFill ? 'textOnFill' : 'textPrimary'}
      align="auto">
      {splitTextSegments(message.text, message.mentions).map(
        (segment, index) =>
          segment.url || segment.mention ? (
            <SegmentLink
              key={index}
              segment={segment}
              isOnFill={isOnFill}
              onLongPress={onLongPress}
            />
          ) : (
            // An override could otherwise reverse the displayed address of a link that follows it.
            stripBidiControls(segment.text)
          ),
      )}
    </Text>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  url: {textDecorationLine: 'underline'},
  ownMention: {backgroundColor: colors.accentSubtle},
}));
