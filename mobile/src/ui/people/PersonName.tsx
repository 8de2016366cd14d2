import {
  isolateBidi,
  LEFT_TO_RIGHT_MARK,
  stripBidiControls,
} from '../../formatting';
import {Text, type TextProps} from '../primitives/Text';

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
        <Text weight="500" color="textSecondary">{`,\u00A0${age}`}</Text>
      ) : null}
    </Text>
  );
}
