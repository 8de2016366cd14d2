import {isolateBidi, stripBidiControls} from '../../formatting';
import {Text, type TextProps} from '../primitives/Text';

// Without it, a right-to-left name would set the direction of the whole line.
const LEFT_TO_RIGHT_MARK = '\u200E';

interface PersonNameProps extends Omit<TextProps, 'children'> {
  name: string;
  age?: number | null;
}

/** A bold name followed by a lighter age: "Ines, 27". */
export function PersonName({
  name,
  age,
  variant = 'headline',
  ...textProps
}: PersonNameProps) {
  return (
    <Text variant={variant} {...textProps}>
      {age ? LEFT_TO_RIGHT_MARK + isolateBidi(name) : stripBidiControls(name)}
      {age ? (
        <Text weight="500" color="textSecondary">{`, ${age}`}</Text>
      ) : null}
    </Text>
  );
}
