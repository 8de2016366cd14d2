import {
  PRIVATE_MESSAGE_LIMITS,
  type Plan,
  type SharedEvent,
} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {formatLocalDate, formatLocalTime} from '../../../formatting';
import {WallClockField, type SchemaForm} from '../../../forms';
import {FieldError, Row, Stack, TextField} from '../../../ui';
import {getCurrentLocalTime} from './planTimes';

interface PlanFieldsProps {
  form: SchemaForm<Plan>;
  sharedEvent: SharedEvent | null;
}

export function PlanFields({form, sharedEvent}: PlanFieldsProps) {
  const date = form.values.localTime.slice(0, 10);
  const time = formatLocalTime(form.values.localTime);
  const setLocalTime = (localTime: string) =>
    form.setValue('localTime', localTime);

  return (
    <Stack gap={12}>
      <Stack gap={6}>
        <Row gap={12} wrap>
          <WallClockField
            label="Day"
            placeholder="Pick a day"
            icon="calendar-blank-outline"
            value={formatLocalDate(date, 'EEE d MMM')}
            picker={{
              mode: 'date',
              title: 'Day to meet',
              value: date,
              minimumDate: getCurrentLocalTime(sharedEvent).slice(0, 10),
            }}
            onChange={pickedDate => setLocalTime(`${pickedDate}T${time}`)}
            style={styles.picker}
          />
          <WallClockField
            label="Time"
            placeholder="Pick a time"
            icon="clock-outline"
            value={time}
            picker={{mode: 'time', title: 'Time to meet', value: time}}
            onChange={pickedTime => setLocalTime(`${date}T${pickedTime}`)}
            style={styles.picker}
          />
        </Row>
        <FieldError message={form.getFieldError('localTime')} />
      </Stack>
      <TextField
        label="Meeting point"
        hint="Somewhere public is best"
        icon="map-marker-outline"
        placeholder="By the main entrance"
        maxLength={PRIVATE_MESSAGE_LIMITS.maxMeetingPointLength}
        {...form.getTextFieldProps('meetingPoint')}
      />
      <TextField
        label="Note"
        optional
        placeholder="I'll be in a yellow jacket"
        maxLength={PRIVATE_MESSAGE_LIMITS.maxPlanNoteLength}
        {...form.getTextFieldProps('note')}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({picker: {flexGrow: 1, minWidth: 130}});
