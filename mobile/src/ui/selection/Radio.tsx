import {View} from 'react-native';
import {createStyleHook, type Tone} from '../../theme';
import {Icon} from '../primitives/Icon';

interface RadioProps {
  selected: boolean;
  tone?: Tone;
}

/** The ring or check of a radio button; the enclosing control carries the role and state. */
export function Radio({selected, tone = 'accent'}: RadioProps) {
  const styles = useStyles();
  return selected ? (
    <Icon name="check-circle" size={24} color={tone} />
  ) : (
    <View style={styles.ring} />
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  ring: {
    width: 20,
    height: 20,
    margin: 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.borderControl,
  },
}));
