import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

interface TitleBlockProps {
  title: string;
  overline?: string;
  /** A string, or nested Text. */
  subtitle?: ReactNode;
  variant?: 'title1' | 'title2';
  align?: 'left' | 'center';
  style?: StyleProp<ViewStyle>;
}

/** The overline, heading and supporting sentence that open a form step or a sheet. */
export function TitleBlock({
  title,
  overline,
  subtitle,
  variant = 'title1',
  align,
  style,
}: TitleBlockProps) {
  return (
    <Stack gap={4} style={style}>
      {overline ? (
        <Text variant="overline" color="textTertiary" align={align}>
          {overline}
        </Text>
      ) : null}
      <Text role="heading" variant={variant} align={align}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" align={align}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}
