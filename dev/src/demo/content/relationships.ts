import type {PersonKey} from './people';
import type {DemoConnection, DemoReport} from './types';

export const CONNECTIONS: DemoConnection[] = [
  {
    requester: 'kofi',
    recipient: 'maya',
    mode: 'social',
    hoursAgo: 60,
    isMutual: true,
  },
  {
    requester: 'maya',
    recipient: 'yuki',
    mode: 'social',
    hoursAgo: 48,
    isMutual: true,
  },
  {
    requester: 'rafa',
    recipient: 'maya',
    mode: 'romantic',
    hoursAgo: 30,
    isMutual: true,
  },
  {requester: 'priya', recipient: 'maya', mode: 'social', hoursAgo: 6},
  {requester: 'amara', recipient: 'maya', mode: 'social', hoursAgo: 1},
  {requester: 'theo', recipient: 'maya', mode: 'romantic', hoursAgo: 20},
  {requester: 'luca', recipient: 'maya', mode: 'romantic', hoursAgo: 12},
  {requester: 'zoe', recipient: 'maya', mode: 'romantic', hoursAgo: 8},
  {
    requester: 'ines',
    recipient: 'leila',
    mode: 'social',
    hoursAgo: 70,
    isMutual: true,
  },
  {
    requester: 'leila',
    recipient: 'kofi',
    mode: 'social',
    hoursAgo: 65,
    isMutual: true,
  },
  {requester: 'yuki', recipient: 'leila', mode: 'social', hoursAgo: 2},
  {
    requester: 'ines',
    recipient: 'marta',
    mode: 'social',
    hoursAgo: 80,
    isMutual: true,
  },
  {requester: 'amara', recipient: 'marta', mode: 'social', hoursAgo: 4},
];

export const BLOCKS: {
  blocker: PersonKey;
  target: PersonKey;
  hoursAgo: number;
}[] = [{blocker: 'maya', target: 'nico', hoursAgo: 23}];

export const PROFILE_REPORTS: (DemoReport & {
  target: PersonKey;
  hoursAgo: number;
})[] = [
  {
    target: 'nico',
    reporters: ['imani'],
    reason: 'fake',
    text: 'These photos belong to someone else.',
    hoursAgo: 40,
  },
];
