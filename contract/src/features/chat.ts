import type {RouteTable} from '../common/route';

export const chatRoutes = {} as const satisfies RouteTable;

export const chatClientEvents = {};

export const chatServerEvents = {};
