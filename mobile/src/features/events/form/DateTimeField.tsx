import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {formatLocalDate, formatLocalTime} from '../../../formatting';
import {usePlatform} from '../../../platform';
import {FormField, PickerField, Row} from '../../../ui';

interface DateTimeFieldProps {
  label: 'Start' | 'End';
  /** A wall-clock time, or empty. */
  value: string;
  /** Supplies the date or the time that has not been picked yet. */
  defaultValue: string;
  minimumDate: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  label,
  value,
  defaultValue,
  minimumDate,
  error,
  onChange,
}: DateTimeFieldProps) {
  const {DateTimePicker} = usePlatform();
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const [date = '', time = ''] = (value || defaultValue).split('T');
  const closePicker = () => setOpenMode(null);

  function openPicker(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setOpenMode(mode);
  }

  function confirmValue(nextValue: string) {
    closePicker();
    onChange(nextValue);
  }

  return (
    <FormField label={label} error={error}>
      <Row wrap gap={8}>
        <PickerField
          label={`${label} date`}
          isLabelHidden
          placeholder="Date"
          value={value && formatLocalDate(value)}
          onPress={() => openPicker('date')}
          style={styles.date}
        />
        <PickerField
          label={`${label} time`}
          isLabelHidden
          placeholder="Time"
          value={formatLocalTime(value)}
          onPress={() => openPicker('time')}
          style={styles.time}
        />
      </Row>
      <DateTimePicker
        visible={openMode === 'date'}
        mode="date"
        title={`${label} date`}
        value={date}
        minimumDate={date < minimumDate ? date : minimumDate}
        onConfirm={nextDate => confirmValue(`${nextDate}T${time}`)}
        onCancel={closePicker}
      />
      <DateTimePicker
        visible={openMode === 'time'}
        mode="time"
        title={`${label} time`}
        value={time}
        onConfirm={nextTime => confirmValue(`${date}T${nextTime}`)}
        onCancel={closePicker}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  date: {flexGrow: 1, minWidth: '60%'},
  time: {flexGrow: 1, minWidth: '35%'},
});
