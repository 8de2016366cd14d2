import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook} from '../../theme';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';
import {FieldError} from './FieldError';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, when a heading already names the field. */
  isLabelHidden?: boolean;
  /** Replaces the dot of a required field with "(optional)". */
  optional?: boolean;
  /** A short note on the label's line, such as "Seen by people going". */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The dotted label above any control and the error below it. */
export function FormField({
  label,
  isLabelHidden,
  optional,
  hint,
  error,
  style,
  children,
}: FieldProps & {children: ReactNode}) {
  const styles = useStyles();
  return (
    <Stack gap={8} style={style}>
      {!isLabelHidden && (
        <Row wrap justify="space-between" style={styles.header}>
          <Row gap={8} style={styles.shrink}>
            {!optional && <View style={styles.dot} />}
            <Text variant="label" color="textSecondary" style={styles.shrink}>
              {label}
              {optional && (
                <Text weight="500" color="textTertiary">
                  {' (optional)'}
                </Text>
              )}
            </Text>
          </Row>
          {hint ? (
            <Text
              variant="caption"
              weight="500"
              color="textTertiary"
              style={styles.shrink}>
              {hint}
            </Text>
          ) : null}
        </Row>
      )}
      {children}
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  header: {columnGap: 12, rowGap: 2},
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accentText,
  },
  shrink: {flexShrink: 1},
}));
