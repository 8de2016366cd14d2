import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {useTheme} from '../../theme';
import {
  DateTimePickerSheet,
  type DateTimeControlProps,
} from '../DateTimePickerSheet';
import type {DateTimePickerProps} from '../types';
import {formatWallClock, parseWallClock} from './wallClock';

function getNativeProps({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeControlProps) {
  return {
    mode,
    value: parseWallClock(value, mode),
    // iOS would apply the bounds to the reference date of a time.
    ...(mode === 'date' && {
      minimumDate: minimumDate ? parseWallClock(minimumDate, mode) : undefined,
      maximumDate: maximumDate ? parseWallClock(maximumDate, mode) : undefined,
    }),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatWallClock(date, mode)),
  };
}

function IosWheels(props: DateTimeControlProps) {
  const {scheme} = useTheme();
  return (
    <NativeDateTimePicker
      {...getNativeProps(props)}
      accessibilityLabel={props.title}
      display="spinner"
      themeVariant={scheme}
      style={styles.wheels}
    />
  );
}

function IosSheet(props: DateTimePickerProps) {
  return <DateTimePickerSheet {...props} Control={IosWheels} />;
}

function AndroidDialog(props: DateTimePickerProps) {
  const {visible, mode, onConfirm, onCancel} = props;
  // The library's component would reset the dialog whenever a callback changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps({...props, onChange: onConfirm}),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    if (visible) {
      openDialog();
      return () => void DateTimePickerAndroid.dismiss(mode);
    }
  }, [visible, mode]);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog;

const styles = StyleSheet.create({
  wheels: {alignSelf: 'center'},
});
