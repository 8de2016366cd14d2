export * from './CityPickerSheet';
export * from './CitySearch';
