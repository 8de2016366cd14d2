import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {spacing, type IconName, type Tone} from '../../theme';
import {Button, type ButtonProps} from '../buttons/Button';
import {IconTile} from '../labels/IconTile';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon tile. */
  illustration?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** An empty or failed screen with its next step. It centres itself in the free height; its parent scrolls. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  illustration,
  action,
  secondaryAction,
  style,
}: EmptyStateProps) {
  return (
    <Stack
      align="center"
      justify="center"
      gap={20}
      style={[styles.container, style]}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={92} />)}
      <Stack gap={8} style={styles.text}>
        <Text role="heading" variant="title2" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action ?? secondaryAction) && (
        <Stack gap={8} style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.screenGutter,
    paddingVertical: 24,
  },
  text: {width: '100%', maxWidth: 320},
  actions: {minWidth: 220, maxWidth: '100%'},
});
