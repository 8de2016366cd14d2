import {isolateBidi} from '../../../formatting';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {GroupedCard, ListRow} from '../../../ui';
import type {EventViewProps} from './useEventActions';

/** The viewer's reason and note, with what an attendee does next. Renders nothing before joining. */
export function AttendanceCard({
  event: {viewerAttendance, calendarUrl},
  actions,
}: EventViewProps) {
  if (!viewerAttendance) {
    return null;
  }
  const {intent, note} = viewerAttendance;
  return (
    <GroupedCard>
      <ListRow
        icon={INTENT_DESCRIPTORS[intent].icon}
        tone={intent}
        title={INTENT_DESCRIPTORS[intent].optionLabel}
        subtitle={note ? `“${isolateBidi(note)}”` : 'Your reason for going'}
        value="Change"
        hasChevron
        onPress={() => actions.openSheet('intent')}
      />
      {calendarUrl && (
        <ListRow
          icon="calendar-plus"
          title="Add to calendar"
          hasChevron
          onPress={() => actions.addToCalendar(calendarUrl)}
        />
      )}
      <ListRow
        icon="exit-to-app"
        title="Leave event"
        hasChevron
        onPress={() => actions.openSheet('leave')}
      />
    </GroupedCard>
  );
}
