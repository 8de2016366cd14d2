import {CATEGORY_IDS, type CategoryId} from '@samewhere/contract';
import {CATEGORY_DESCRIPTORS} from '../../../theme';
import {ChipRow, FilterChip, SegmentedControl} from '../../../ui';
import type {EventFilter} from '../queries';

const DATE_RANGE_OPTIONS = [
  {value: 'today', label: 'Today'},
  {value: 'week', label: 'This week'},
  {value: 'any', label: 'Any'},
] as const;

interface EventFiltersProps {
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilters({filter, onChange}: EventFiltersProps) {
  const {categoryIds, dateRange} = filter;

  function toggleCategory(categoryId: CategoryId) {
    onChange({
      dateRange,
      categoryIds: categoryIds.includes(categoryId)
        ? categoryIds.filter(id => id !== categoryId)
        : [...categoryIds, categoryId],
    });
  }

  return (
    <>
      <ChipRow label="Categories">
        {CATEGORY_IDS.map(categoryId => (
          <FilterChip
            key={categoryId}
            {...CATEGORY_DESCRIPTORS[categoryId]}
            selected={categoryIds.includes(categoryId)}
            onPress={() => toggleCategory(categoryId)}
          />
        ))}
      </ChipRow>
      <SegmentedControl
        label="Date"
        role="radiogroup"
        options={DATE_RANGE_OPTIONS}
        value={dateRange}
        onChange={value => onChange({categoryIds, dateRange: value})}
      />
    </>
  );
}
