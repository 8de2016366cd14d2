import {SwitchIndicator} from '../selection/SwitchIndicator';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Omit<
  ListRowProps,
  'value' | 'onPress' | 'trailing'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A ListRow that is one switch. Wrap it in ModeAccent for the Romantic fill. */
export function SwitchRow({value, onValueChange, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator value={value} />}
    />
  );
}
