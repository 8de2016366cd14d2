import type {ReactNode} from 'react';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  type ForegroundColor,
} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {NAVIGATION_BAR_HEIGHT} from '../layout/NavigationBar';
import {OptionalPressable} from '../primitives/OptionalPressable';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

interface ChatHeaderProps {
  /** An Avatar or thumbnail of 40 points. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  onBack: () => void;
  /** Opens the person's profile or the tribe's details. */
  onPressTitle?: () => void;
  trailing?: ReactNode;
}

/** The top bar of a tribe chat or a private conversation. */
export function ChatHeader({
  leading,
  title,
  subtitle,
  subtitleColor = 'textTertiary',
  onBack,
  onPressTitle,
  trailing,
}: ChatHeaderProps) {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-left"
        iconSize={28}
        label="Back"
        variant="plain"
        onPress={onBack}
      />
      <OptionalPressable onPress={onPressTitle} style={styles.identity}>
        {leading}
        <Stack flex={1}>
          <Text role="heading" variant="headline" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor} numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </OptionalPressable>
      <Row gap={8}>{trailing}</Row>
    </Row>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  header: {
    minHeight: NAVIGATION_BAR_HEIGHT,
    paddingStart: 4,
    paddingEnd: spacing.chatGutter,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  identity: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginEnd: 8,
    paddingVertical: 6,
  },
}));
