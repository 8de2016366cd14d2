import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {isolateBidi} from '../../formatting';
import {MIN_TOUCH_SIZE} from '../../theme';
import {Button, type ButtonProps} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {Tag, type TagProps} from '../labels/Tag';
import {Avatar, type AvatarUser} from '../people/Avatar';
import {Icon} from '../primitives/Icon';
import {OptionalPressable} from '../primitives/OptionalPressable';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';
import {Card, type CardProps} from './Card';

interface ReviewCardProps extends Pick<CardProps, 'style' | 'testID'> {
  /** `null` is a deleted or hidden author. */
  author: AvatarUser | null;
  /** Defaults to the author's name. */
  title?: string;
  subtitle?: string;
  /** The reason tag; a red flag by default. */
  reason: TagProps;
  /** The text under review, shown in quotation marks. */
  quote?: string;
  /** Small buttons, `secondary` by default. */
  actions: readonly ButtonProps[];
  onPressAuthor?: () => void;
  /** Further content under the quote, such as an image. */
  children?: ReactNode;
}

/** A reported or held item with its decision buttons, for hosts and admins. */
export function ReviewCard({
  author,
  title = author?.displayName,
  subtitle,
  reason,
  quote,
  actions,
  onPressAuthor,
  children,
  ...cardProps
}: ReviewCardProps) {
  return (
    <Card role="group" aria-label={title} gap={10} {...cardProps}>
      <Row wrap gap={4} style={styles.header}>
        <OptionalPressable onPress={onPressAuthor} style={styles.author}>
          <Avatar user={author} size={36} />
          <Stack style={styles.shrink}>
            <Row gap={2}>
              <Text variant="label" numberOfLines={2} style={styles.shrink}>
                {title}
              </Text>
              {onPressAuthor && (
                <Icon name="chevron-right" size={16} color="textTertiary" />
              )}
            </Row>
            {subtitle ? (
              <Text variant="caption" weight="500" color="textTertiary">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
        </OptionalPressable>
        <Tag icon="flag" tone="danger" {...reason} />
      </Row>
      {quote ? (
        <Text
          variant="label"
          weight="400"
          align="auto"
          style={styles.quote}>{`“${isolateBidi(quote)}”`}</Text>
      ) : null}
      {children}
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(action => (
            <Button key={action.label} small variant="secondary" {...action} />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The tag moves to a line of its own before the title or subtitle wraps.
  header: {marginTop: -4},
  author: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  shrink: {flexShrink: 1},
  quote: {lineHeight: 20},
});
