import {useState, type ComponentType} from 'react';
import {BottomSheet, Button} from '../ui';
import type {DateTimePickerProps} from './types';

export interface DateTimeControlProps extends Omit<
  DateTimePickerProps,
  'visible' | 'onConfirm' | 'onCancel'
> {
  /** `value` is empty while the entry is incomplete. */
  onChange(value: string): void;
}

interface DateTimePickerSheetProps extends DateTimePickerProps {
  Control: ComponentType<DateTimeControlProps>;
}

/** Presents an inline picker control, on platforms that have no picker dialog. */
export function DateTimePickerSheet({
  Control,
  visible,
  onConfirm,
  onCancel,
  ...controlProps
}: DateTimePickerSheetProps) {
  const [editedValue, setEditedValue] = useState<string | null>(null);
  const value = editedValue ?? controlProps.value;
  return (
    <BottomSheet
      visible={visible}
      title={controlProps.title}
      onClose={onCancel}
      onClosed={() => setEditedValue(null)}
      footer={
        <Button
          label="Done"
          disabled={!value}
          onPress={() => onConfirm(value)}
        />
      }>
      <Control {...controlProps} value={value} onChange={setEditedValue} />
    </BottomSheet>
  );
}
