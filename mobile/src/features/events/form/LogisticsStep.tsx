import {EVENT_LIMITS} from '@samewhere/contract';
import {format} from 'date-fns/format';
import {useState} from 'react';
import {formatInteger, getCityLocalTime} from '../../../formatting';
import {Banner, PickerField, TextField} from '../../../ui';
import {CityPickerSheet, formatCityArea} from '../../cities';
import {DateTimeField} from './DateTimeField';
import {shiftEndTime} from './schedule';
import type {StepProps} from './useEventForm';

// The city may be a day behind the phone. The server checks the exact time.
const EARLIEST_UTC_OFFSET_MINUTES = -12 * 60;

export function LogisticsStep({state: {form}, isApproved}: StepProps) {
  const [isPickingCity, setIsPickingCity] = useState(false);
  const {city, startLocal, endLocal} = form.values;
  const earliestDate = getCityLocalTime(EARLIEST_UTC_OFFSET_MINUTES).slice(
    0,
    10,
  );
  const defaultStart = format(new Date(), "yyyy-MM-dd'T19:00'");

  function changeStart(nextStartLocal: string) {
    form.setValues({
      startLocal: nextStartLocal,
      endLocal: shiftEndTime(form.values, nextStartLocal),
    });
  }

  return (
    <>
      <DateTimeField
        label="Start"
        value={startLocal}
        defaultValue={defaultStart}
        minimumDate={earliestDate}
        error={form.getFieldError('startLocal')}
        onChange={changeStart}
      />
      <DateTimeField
        label="End"
        value={endLocal}
        defaultValue={shiftEndTime(form.values, defaultStart)}
        minimumDate={startLocal.slice(0, 10) || earliestDate}
        error={form.getFieldError('endLocal')}
        onChange={value => form.setValue('endLocal', value)}
      />
      <PickerField
        label="City"
        hint={
          isApproved
            ? "Can't change once approved"
            : 'Times are local to this city'
        }
        icon="map-marker-outline"
        placeholder="Choose a city"
        value={`${city.name}, ${formatCityArea(city)}`}
        disabled={isApproved}
        onPress={() => setIsPickingCity(true)}
      />
      <TextField
        label="Venue"
        placeholder="Name and area, or an address"
        maxLength={EVENT_LIMITS.maxVenueLength}
        {...form.getTextFieldProps('venue')}
      />
      <TextField
        label="Capacity"
        optional
        hint={`${EVENT_LIMITS.minCapacity} to ${formatInteger(EVENT_LIMITS.maxCapacity)} people`}
        placeholder="No limit"
        inputMode="numeric"
        {...form.getTextFieldProps('capacity')}
      />
      {isApproved && (
        <Banner
          icon="bell-outline"
          message="Changes on this page apply at once, and everyone going is told."
        />
      )}
      <CityPickerSheet
        visible={isPickingCity}
        selectedCity={city}
        onSelect={nextCity => form.setValue('city', nextCity)}
        onClose={() => setIsPickingCity(false)}
      />
    </>
  );
}
