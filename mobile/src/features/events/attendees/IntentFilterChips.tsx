import {INTENTS, type EventDetails, type Intent} from '@samewhere/contract';
import {formatInteger} from '../../../formatting';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {ChipRow, FilterChip} from '../../../ui';

interface IntentFilterChipsProps {
  event: EventDetails | undefined;
  value: Intent | undefined;
  onChange: (intent: Intent | undefined) => void;
}

/** "All", the viewer's intent, then the other intents, each with its count. */
export function IntentFilterChips({
  event,
  value,
  onChange,
}: IntentFilterChipsProps) {
  const counts = event?.intentCounts;
  const viewerIntent = event?.viewerAttendance?.intent;
  const orderedIntents = viewerIntent
    ? [...new Set([viewerIntent, ...INTENTS])]
    : INTENTS;

  function appendCount(label: string, intents: readonly Intent[]) {
    return counts
      ? `${label} ${formatInteger(intents.reduce((sum, intent) => sum + counts[intent], 0))}`
      : label;
  }

  return (
    <ChipRow label="Reason" role="radiogroup">
      <FilterChip
        role="radio"
        label={appendCount('All', INTENTS)}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      {orderedIntents.map(intent => (
        <FilterChip
          key={intent}
          role="radio"
          label={appendCount(INTENT_DESCRIPTORS[intent].label, [intent])}
          icon={INTENT_DESCRIPTORS[intent].icon}
          iconColor={intent}
          selected={value === intent}
          onPress={() => onChange(intent)}
        />
      ))}
    </ChipRow>
  );
}
