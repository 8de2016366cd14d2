import type {ScreenTable} from '../../navigation/types';
import {NotificationsScreen} from './NotificationsScreen';

export const notificationScreens: ScreenTable = {
  Notifications: NotificationsScreen,
};
