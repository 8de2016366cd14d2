import {routes, type City} from '@samewhere/contract';
import {useState} from 'react';
import {QueryView} from '../../queryViews';
import {useDebouncedValue} from '../../services';
import {Banner, GroupedCard, RowSkeleton, SearchField, Stack} from '../../ui';
import {CityRow} from './CityRow';
import {useCitySearchQuery} from './queries';

export interface CitySearchProps {
  selectedCity: City | null;
  onSelect: (city: City) => void;
  error?: string;
}

const NO_MATCH_BANNER = (
  <Banner
    tone="neutral"
    icon="magnify"
    title="No city by that name."
    message="Check the spelling, or try the nearest larger town."
  />
);

/** A search field above its results. It does not scroll, so its parent must. */
export function CitySearch({selectedCity, onSelect, error}: CitySearchProps) {
  const [text, setText] = useState('');
  const [initialCity] = useState(selectedCity);
  const searchQuery = useCitySearchQuery(useDebouncedValue(text.trim()));
  const isSearchable = routes.searchCities.query.safeParse({
    query: text,
  }).success;

  function renderResults({
    query,
    cities: matches,
  }: {
    query: string;
    cities: City[];
  }) {
    const cities =
      initialCity && !query && !matches.some(city => city.id === initialCity.id)
        ? [initialCity, ...matches]
        : matches;
    if (cities.length === 0) {
      return query ? (
        NO_MATCH_BANNER
      ) : (
        <Banner
          icon="earth"
          message="Samewhere works in any city or town. Type its name to find it."
        />
      );
    }
    return (
      <GroupedCard role="radiogroup" aria-label="Cities">
        {cities.map(city => (
          <CityRow
            key={city.id}
            city={city}
            query={query}
            selected={city.id === selectedCity?.id}
            onPress={() => onSelect(city)}
          />
        ))}
      </GroupedCard>
    );
  }

  return (
    <Stack gap={16}>
      <SearchField
        label="Search cities"
        value={text}
        onChangeText={setText}
        error={error}
      />
      {isSearchable ? (
        <QueryView query={searchQuery} skeleton={<RowSkeleton count={3} />}>
          {renderResults}
        </QueryView>
      ) : (
        NO_MATCH_BANNER
      )}
    </Stack>
  );
}
