import type {ScreenTable} from '../../navigation/types';
import {AttendeesScreen} from './AttendeesScreen';
import {EventDetailScreen} from './EventDetailScreen';
import {EventFormScreen} from './EventFormScreen';
import {MyEventsScreen} from './MyEventsScreen';

export const eventScreens: ScreenTable = {
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
  Attendees: AttendeesScreen,
  MyEvents: MyEventsScreen,
};
