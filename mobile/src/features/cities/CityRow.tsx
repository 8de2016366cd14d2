import type {City} from '@samewhere/contract';
import {formatCount} from '../../formatting';
import {RadioRow, Text} from '../../ui';
import {formatCityArea} from './formatCityArea';

interface CityRowProps {
  city: City & {upcomingEventCount?: number};
  query: string;
  selected: boolean;
  onPress: () => void;
}

function describeCity({upcomingEventCount, ...city}: CityRowProps['city']) {
  const area = formatCityArea(city);
  if (upcomingEventCount === undefined) {
    return area;
  }
  return `${area} · ${upcomingEventCount > 0 ? formatCount(upcomingEventCount, 'event') : 'No events yet'}`;
}

export function CityRow({city, query, selected, onPress}: CityRowProps) {
  const matchLength = city.name.toLowerCase().startsWith(query.toLowerCase())
    ? query.length
    : 0;
  return (
    <RadioRow
      icon="city-variant-outline"
      title={
        <>
          <Text color="accentText">{city.name.slice(0, matchLength)}</Text>
          {city.name.slice(matchLength)}
        </>
      }
      subtitle={describeCity(city)}
      selected={selected}
      onPress={onPress}
    />
  );
}
