import type {RouteTable} from '../common/route';

export const tribeRoutes = {} as const satisfies RouteTable;

export const tribeServerEvents = {};
