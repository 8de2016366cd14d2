import type {RouteTable} from '../common/route';

export const discoveryRoutes = {} as const satisfies RouteTable;
