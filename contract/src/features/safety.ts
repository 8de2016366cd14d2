import type {RouteTable} from '../common/route';

export const safetyRoutes = {} as const satisfies RouteTable;
