import {
  INTENTS,
  type EventSummary,
  type ExploreFilter,
  type Mode,
} from '@samewhere/contract';
import {View} from 'react-native';
import {formatEventStart} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {
  BottomSheet,
  Button,
  ButtonRow,
  EventThumbnail,
  FilterChip,
  GroupedCard,
  ListRow,
  RadioRow,
  Row,
  SectionHeader,
  useDeferredSheetAction,
  type SheetProps,
} from '../../../ui';

interface FilterSheetProps extends SheetProps {
  mode: Mode;
  events: readonly EventSummary[];
  filter: ExploreFilter;
  onChange(filter: ExploreFilter): void;
}

function EventOptions({
  events,
  filter,
  onChange,
}: Pick<FilterSheetProps, 'events' | 'filter' | 'onChange'>) {
  return (
    <GroupedCard role="radiogroup" aria-label="Event">
      <RadioRow
        icon="calendar-multiple"
        title="All your events"
        selected={!filter.eventId}
        onPress={() => onChange({...filter, eventId: undefined})}
      />
      {events.map(event => (
        <RadioRow
          key={event.id}
          leading={<EventThumbnail event={event} size={32} />}
          title={event.title}
          subtitle={formatEventStart(event)}
          selected={filter.eventId === event.id}
          onPress={() => onChange({...filter, eventId: event.id})}
        />
      ))}
    </GroupedCard>
  );
}

export function FilterSheet({
  mode,
  events,
  filter,
  onChange,
  ...sheetProps
}: FilterSheetProps) {
  const navigation = useAppNavigation();
  const {closeAndRun, handleClosed} = useDeferredSheetAction(sheetProps);
  const footer = (
    <ButtonRow grow="last">
      <Button
        label="Clear"
        variant="secondary"
        disabled={!filter.eventId && !filter.intent}
        onPress={() => onChange({})}
      />
      <Button label="Show people" onPress={sheetProps.onClose} />
    </ButtonRow>
  );
  return (
    <BottomSheet
      {...sheetProps}
      title="Filters"
      footer={footer}
      onClosed={handleClosed}>
      {mode === 'romantic' && (
        <GroupedCard>
          <ListRow
            icon="heart"
            tone="romantic"
            title="Romantic preferences"
            subtitle="Gender and age range"
            hasChevron
            onPress={() =>
              closeAndRun(() => navigation.navigate('RomanticPreferences'))
            }
          />
        </GroupedCard>
      )}
      <View>
        <SectionHeader title="Why they're going" />
        <Row role="radiogroup" aria-label="Why they're going" gap={6} wrap>
          <FilterChip
            role="radio"
            label="Any reason"
            icon="asterisk"
            selected={!filter.intent}
            onPress={() => onChange({...filter, intent: undefined})}
          />
          {INTENTS.map(intent => (
            <FilterChip
              key={intent}
              role="radio"
              label={INTENT_DESCRIPTORS[intent].label}
              icon={INTENT_DESCRIPTORS[intent].icon}
              iconColor={intent}
              selected={filter.intent === intent}
              onPress={() => onChange({...filter, intent})}
            />
          ))}
        </Row>
      </View>
      <View>
        <SectionHeader title="Event" />
        <EventOptions events={events} filter={filter} onChange={onChange} />
      </View>
    </BottomSheet>
  );
}
