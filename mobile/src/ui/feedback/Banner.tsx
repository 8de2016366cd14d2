import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
  type IconName,
  type Tone,
} from '../../theme';
import {TextLink, type Action} from '../buttons/TextLink';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsLargeFontScale} from '../hooks/useIsLargeFontScale';
import {Icon} from '../primitives/Icon';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'alert-outline',
  success: 'check-circle',
};

interface BannerProps {
  /** A bold first sentence, such as "You're offline." */
  title?: string;
  /** A string, or nested Text. */
  message?: ReactNode;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with an optional action. The `danger` and `warning` tones are announced. */
export function Banner({
  title,
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone] ?? 'information-outline',
  action,
  style,
}: BannerProps) {
  const {tones} = useTheme();
  const isStacked = useIsLargeFontScale();
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(
    isAlert
      ? [title, message].filter(part => typeof part === 'string').join(' ')
      : undefined,
  );
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      gap={12}
      style={[styles.banner, {backgroundColor: tones[tone].subtle}, style]}>
      <Icon name={icon} color={tone} />
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <Text
          variant="footnote"
          style={[styles.text, !isStacked && styles.content]}>
          {title ? (
            <Text weight="700">{message ? `${title} ` : title}</Text>
          ) : null}
          {message}
        </Text>
        {action && (
          <TextLink
            {...action}
            color={tone}
            style={isStacked ? styles.stackedAction : styles.action}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.medium,
  },
  content: {flex: 1},
  inlineContent: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {paddingVertical: 10},
  action: {maxWidth: '45%'},
  stackedAction: {alignSelf: 'flex-start', marginTop: -10, marginBottom: 4},
});
