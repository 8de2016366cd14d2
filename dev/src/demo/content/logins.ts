import type {PersonKey} from './people';

export const ADMIN_KEY = 'marta';

export const LOGINS: {role: string; person: PersonKey; description: string}[] =
  [
    {
      role: 'attendee',
      person: 'maya',
      description: 'Has plans, requests and a match',
    },
    {
      role: 'host',
      person: 'leila',
      description: 'Runs the jazz night and moderates the hike',
    },
    {
      role: 'admin',
      person: ADMIN_KEY,
      description: 'Events and reports are waiting for review',
    },
  ];
