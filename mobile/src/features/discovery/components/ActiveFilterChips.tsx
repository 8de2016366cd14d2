import type {EventSummary, ExploreFilter} from '@samewhere/contract';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {ChipRow, FilterChip} from '../../../ui';

interface ActiveFilterChipsProps {
  events: readonly EventSummary[];
  filter: ExploreFilter;
  onChange(filter: ExploreFilter): void;
}

/** One removable chip for each filter in use. */
export function ActiveFilterChips({
  events,
  filter: {eventId, intent},
  onChange,
}: ActiveFilterChipsProps) {
  if (!eventId && !intent) {
    return null;
  }
  const eventTitle = events.find(event => event.id === eventId)?.title;
  const renderChip = (label: string, remainingFilter: ExploreFilter) => (
    <FilterChip
      role="button"
      label={label}
      aria-label={`Remove filter: ${label}`}
      icon="close"
      onPress={() => onChange(remainingFilter)}
    />
  );
  return (
    <ChipRow label="Filters in use">
      {eventId ? renderChip(eventTitle ?? 'One event', {intent}) : null}
      {intent && renderChip(INTENT_DESCRIPTORS[intent].label, {eventId})}
    </ChipRow>
  );
}
