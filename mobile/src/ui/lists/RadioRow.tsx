import {Radio} from '../selection/Radio';
import {ListRow, type ListRowProps} from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  selected: boolean;
  onPress: () => void;
}

/** A ListRow that is one radio button; give its container `role="radiogroup"` and an `aria-label`. */
export function RadioRow({selected, ...rowProps}: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      tone={selected ? 'accent' : 'neutral'}
      {...rowProps}
      aria-checked={selected}
      trailing={<Radio selected={selected} />}
    />
  );
}
