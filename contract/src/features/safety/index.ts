import {adminReviewRoutes} from './adminReview';
import {adminSanctionRoutes} from './adminSanctions';
import {blockRoutes} from './blocks';
import {reportRoutes} from './reports';

export * from './adminReview';
export * from './adminSanctions';
export * from './blocks';
export * from './reports';

export const safetyRoutes = {
  ...blockRoutes,
  ...reportRoutes,
  ...adminReviewRoutes,
  ...adminSanctionRoutes,
};
