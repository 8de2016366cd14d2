import {StyleSheet} from 'react-native';
import {formatLocalDate, formatLocalTime} from '../../../formatting';
import {WallClockField} from '../../../forms';
import {FormField, Row} from '../../../ui';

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
  const [date = '', time = ''] = (value || defaultValue).split('T');

  return (
    <FormField label={label} error={error}>
      <Row wrap gap={8}>
        <WallClockField
          label={`${label} date`}
          isLabelHidden
          placeholder="Date"
          value={value && formatLocalDate(value)}
          picker={{
            mode: 'date',
            value: date,
            minimumDate: date < minimumDate ? date : minimumDate,
          }}
          onChange={nextDate => onChange(`${nextDate}T${time}`)}
          style={styles.date}
        />
        <WallClockField
          label={`${label} time`}
          isLabelHidden
          placeholder="Time"
          value={formatLocalTime(value)}
          picker={{mode: 'time', value: time}}
          onChange={nextTime => onChange(`${date}T${nextTime}`)}
          style={styles.time}
        />
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  date: {flexGrow: 1, minWidth: '60%'},
  time: {flexGrow: 1, minWidth: '35%'},
});
