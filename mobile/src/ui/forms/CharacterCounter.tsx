import {formatInteger} from '../../formatting';
import {COMPACT_MAX_FONT_SCALE} from '../../theme';
import {Text, type TextProps} from '../primitives/Text';

interface CharacterCounterProps extends Pick<TextProps, 'style'> {
  length: number;
  maxLength: number;
}

/** Returns the error for text longer than `maxLength` code points. It is constant, so it is announced once. */
export function getLengthError(length: number, maxLength = Infinity) {
  return length > maxLength
    ? `Too long. Use ${formatInteger(maxLength)} characters or fewer.`
    : undefined;
}

/** "63/140", in the danger colour past the limit. */
export function CharacterCounter({
  length,
  maxLength,
  style,
}: CharacterCounterProps) {
  return (
    <Text
      variant="caption"
      color={length > maxLength ? 'dangerText' : 'textTertiary'}
      align="right"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={style}>
      {`${formatInteger(length)}/${formatInteger(maxLength)}`}
    </Text>
  );
}
