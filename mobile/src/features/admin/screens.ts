import type {ScreenTable} from '../../navigation/types';
import {AdminActionLogScreen} from './AdminActionLogScreen';
import {AdminReportScreen} from './AdminReportScreen';
import {AdminReviewScreen} from './AdminReviewScreen';
import {AdminSuspensionsScreen} from './AdminSuspensionsScreen';

export const adminScreens: ScreenTable = {
  AdminReview: AdminReviewScreen,
  AdminReport: AdminReportScreen,
  AdminSuspensions: AdminSuspensionsScreen,
  AdminActionLog: AdminActionLogScreen,
};
