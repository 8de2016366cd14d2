import {useState, type ComponentProps} from 'react';
import {Keyboard} from 'react-native';
import {usePlatform, type DateTimePickerProps} from '../platform';
import {PickerField} from '../ui';

interface WallClockFieldProps extends Omit<
  ComponentProps<typeof PickerField>,
  'onPress'
> {
  /** The picker's title defaults to `label`. */
  picker: Pick<
    DateTimePickerProps,
    'mode' | 'value' | 'minimumDate' | 'maximumDate'
  > & {title?: string};
  onChange(pickedValue: string): void;
}

/** A field that displays `value` and opens the system's date or time picker. */
export function WallClockField({
  picker,
  onChange,
  ...fieldProps
}: WallClockFieldProps) {
  const {DateTimePicker} = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function confirmValue(pickedValue: string) {
    setIsPickerVisible(false);
    onChange(pickedValue);
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <PickerField {...fieldProps} onPress={openPicker} />
      <DateTimePicker
        title={fieldProps.label}
        {...picker}
        visible={isPickerVisible}
        onConfirm={confirmValue}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
