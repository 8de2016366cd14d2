import type {RouteTable} from '../common/route';

export const groupRoutes = {} as const satisfies RouteTable;
