export * from './CityPickerSheet';
export * from './CitySearch';
export * from './formatCityArea';
