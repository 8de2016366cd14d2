import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {ThemeProvider} from '../../theme';
import {DateTimePicker} from './DateTimePicker';

jest.useFakeTimers();
const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

function getNativeProps() {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(NativeDateTimePicker).props
    : openDialog.mock.lastCall[0];
}

function confirmSelection(date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  }
}

function renderPicker(props) {
  const onConfirm = jest.fn();
  render(
    <DateTimePicker visible title="When" onConfirm={onConfirm} {...props} />,
    {wrapper: ThemeProvider},
  );
  return onConfirm;
}

test('returns the selected calendar day, whatever its time of day', () => {
  const onConfirm = renderPicker({
    mode: 'date',
    value: '2000-02-29',
    maximumDate: '2009-01-07',
  });
  expect(getNativeProps()).toMatchObject({
    value: new Date(2000, 1, 29),
    maximumDate: new Date(2009, 0, 7),
  });

  confirmSelection(new Date(1999, 11, 31, 23, 59));

  expect(onConfirm.mock.calls).toEqual([['1999-12-31']]);
});

test('returns a 24-hour time and ignores date bounds in mode time', () => {
  const onConfirm = renderPicker({
    mode: 'time',
    value: '09:00',
    minimumDate: '2027-03-20',
  });
  expect(getNativeProps().minimumDate).toBeUndefined();

  confirmSelection(new Date(2001, 0, 10, 18, 30));

  expect(onConfirm.mock.calls).toEqual([['18:30']]);
});
