import {
  PRIVATE_MESSAGE_LIMITS,
  type Plan,
  type SharedEvent,
} from '@samewhere/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {formatLocalDate, formatLocalTime} from '../../../formatting';
import type {SchemaForm} from '../../../forms';
import {usePlatform} from '../../../platform';
import {FieldError, PickerField, Row, Stack, TextField} from '../../../ui';
import {getCurrentLocalTime} from './planTimes';

interface PlanFieldsProps {
  form: SchemaForm<Plan>;
  sharedEvent: SharedEvent | null;
}

export function PlanFields({form, sharedEvent}: PlanFieldsProps) {
  const {DateTimePicker} = usePlatform();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const date = form.values.localTime.slice(0, 10);
  const time = formatLocalTime(form.values.localTime);
  const closePicker = () => setOpenPicker(null);

  function setLocalTime(localTime: string) {
    closePicker();
    form.setValue('localTime', localTime);
  }

  return (
    <Stack gap={12}>
      <Stack gap={6}>
        <Row gap={12} wrap>
          <PickerField
            label="Day"
            placeholder="Pick a day"
            icon="calendar-blank-outline"
            value={formatLocalDate(date, 'EEE d MMM')}
            onPress={() => setOpenPicker('date')}
            style={styles.picker}
          />
          <PickerField
            label="Time"
            placeholder="Pick a time"
            icon="clock-outline"
            value={time}
            onPress={() => setOpenPicker('time')}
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
      <DateTimePicker
        visible={openPicker === 'date'}
        mode="date"
        title="Day to meet"
        value={date}
        minimumDate={getCurrentLocalTime(sharedEvent).slice(0, 10)}
        onConfirm={pickedDate => setLocalTime(`${pickedDate}T${time}`)}
        onCancel={closePicker}
      />
      <DateTimePicker
        visible={openPicker === 'time'}
        mode="time"
        title="Time to meet"
        value={time}
        onConfirm={pickedTime => setLocalTime(`${date}T${pickedTime}`)}
        onCancel={closePicker}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({picker: {flexGrow: 1, minWidth: 130}});
