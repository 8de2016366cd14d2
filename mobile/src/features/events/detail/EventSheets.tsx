import {useAccountSession} from '../../../services';
import {ActionSheet, type SheetAction} from '../../../ui';
import {ReportSheet} from '../../safety/components/ReportSheet';
import {CancelEventSheet} from '../components/CancelEventSheet';
import {canEditEvent, isEventLive} from '../eventState';
import {IntentSheet} from './IntentSheet';
import {LeaveEventSheet} from './LeaveEventSheet';
import type {EventViewProps} from './useEventActions';

export function useEventMenuActions({event, actions}: EventViewProps) {
  const {userId} = useAccountSession();
  const {calendarUrl} = event;
  const menuActions: SheetAction[] = [];
  if (calendarUrl && isEventLive(event)) {
    menuActions.push({
      title: 'Add to calendar',
      icon: 'calendar-plus',
      onPress: () => actions.addToCalendar(calendarUrl),
    });
  }
  if (event.viewerAttendance) {
    menuActions.push({
      title: 'Leave event',
      icon: 'exit-to-app',
      onPress: () => actions.openSheet('leave'),
    });
  }
  if (canEditEvent(event, userId)) {
    menuActions.push(
      {title: 'Edit event', icon: 'pencil-outline', onPress: actions.openForm},
      {
        title: 'Cancel event',
        icon: 'cancel',
        tone: 'danger',
        onPress: () => actions.openSheet('cancel'),
      },
    );
  }
  if (event.hostId !== userId && event.tribeId) {
    menuActions.push({
      title: 'Report event',
      icon: 'flag-outline',
      onPress: () => actions.openSheet('report'),
    });
  }
  return menuActions;
}

export function EventSheets({
  event,
  actions: {getSheetProps},
  menuActions,
}: EventViewProps & {menuActions: SheetAction[]}) {
  return (
    <>
      <ActionSheet actions={menuActions} {...getSheetProps('menu')} />
      <IntentSheet event={event} {...getSheetProps('intent')} />
      <LeaveEventSheet event={event} {...getSheetProps('leave')} />
      <CancelEventSheet event={event} {...getSheetProps('cancel')} />
      <ReportSheet
        targetType="event"
        targetId={event.id}
        targetName={event.title}
        {...getSheetProps('report')}
      />
    </>
  );
}
