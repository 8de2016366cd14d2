import {
  DateTimePickerSheet,
  type DateTimeControlProps,
} from '@samewhere/mobile/src/platform/DateTimePickerSheet';
import type {DateTimePickerProps} from '@samewhere/mobile/src/platform/types';
import {useTheme} from '@samewhere/mobile/src/theme';
import './DateTimePicker.css';

function DateTimeInput({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeControlProps) {
  const {colors, scheme} = useTheme();
  return (
    <input
      className="date-time-input"
      data-testid="date-time-input"
      aria-label={title}
      type={mode}
      min={minimumDate}
      // Without a maximum, the year field accepts six digits.
      max={maximumDate ?? '9999-12-31'}
      defaultValue={value}
      onChange={({target}) =>
        onChange(target.validity.valid ? target.value : '')
      }
      onBlur={({target}) => target.reportValidity()}
      style={{
        colorScheme: scheme,
        color: colors.textPrimary,
        backgroundColor: colors.surface,
        borderColor: colors.borderControl,
        outlineColor: colors.accentText,
      }}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return <DateTimePickerSheet {...props} Control={DateTimeInput} />;
}
