import type {City} from '@samewhere/contract';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, type SheetProps} from '../../ui';
import {CitySearch, type CitySearchProps} from './CitySearch';

/** Choosing a city calls `onSelect`, then `onClose`. */
export function CityPickerSheet({
  selectedCity,
  onSelect,
  ...sheetProps
}: SheetProps & Omit<CitySearchProps, 'error'>) {
  function selectCity(city: City) {
    onSelect(city);
    sheetProps.onClose();
  }

  return (
    <BottomSheet title="Choose a city" {...sheetProps}>
      <View style={styles.content}>
        <CitySearch selectedCity={selectedCity} onSelect={selectCity} />
      </View>
    </BottomSheet>
  );
}

// Fits a full page of results, so that the field does not move while the user types.
const styles = StyleSheet.create({content: {minHeight: 540}});
