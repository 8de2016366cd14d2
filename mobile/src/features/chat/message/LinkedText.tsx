import type {Mention} from '@samewhere/contract';
import {stripBidiControls} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {useSystemActions} from '../../../platform';
import {useAccountSession} from '../../../services';
import {createStyleHook} from '../../../theme';
import {Text, type TextProps} from '../../../ui';
import {splitTextSegments, type TextSegment} from './textSegments';

interface SegmentLinkProps {
  segment: TextSegment;
  isOnFill: boolean;
  onLongPress?(): void;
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

interface LinkedTextProps extends Omit<TextProps, 'children' | 'onLongPress'> {
  text: string;
  mentions?: readonly Mention[];
  isOnFill?: boolean;
  /** A link takes the touch from its parent, so it needs the parent's handler. */
  onLongPress?(): void;
}

/** A user's text, with tappable http(s) links and mentions. */
export function LinkedText({
  text,
  mentions,
  isOnFill = false,
  onLongPress,
  ...textProps
}: LinkedTextProps) {
  return (
    <Text
      color={isOnFill ? 'textOnFill' : 'textPrimary'}
      align="auto"
      {...textProps}>
      {splitTextSegments(text, mentions).map((segment, index) =>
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
