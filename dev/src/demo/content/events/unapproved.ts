import type {DemoEvent} from '../types';

export const UNAPPROVED_EVENTS: DemoEvent[] = [
  {
    title: 'Open Mic in the Cellar',
    categoryId: 'comedy',
    cover: 'comedy',
    host: 'dev',
    venue: 'The Crooked Stair, Bairro Alto',
    description:
      'Ten comics, five minutes each. First-timers go early and get the loudest applause.',
    dayOffset: 8,
    startTime: '21:00',
    durationHours: 2,
    capacity: 40,
    submittedHoursAgo: 5,
    isPending: true,
  },
  {
    title: 'Night Walk in Monsanto',
    categoryId: 'outdoor',
    cover: 'hike',
    host: 'leila',
    venue: 'Serafina park gate, Monsanto',
    description:
      'Six easy kilometres through the forest after dark, with ten minutes of silence to listen for owls. Mint tea at the viewpoint.',
    dayOffset: 13,
    startTime: '21:00',
    durationHours: 2.5,
    capacity: 20,
    submittedHoursAgo: 2,
    isPending: true,
  },
  {
    title: 'Passive Income Masterclass',
    categoryId: 'networking',
    cover: 'talk',
    host: 'nico',
    venue: 'Address sent after payment',
    description:
      'Learn how I quit my job at 25. Seats are €99, or free when you sign up three friends.',
    dayOffset: 10,
    startTime: '19:00',
    durationHours: 2,
    submittedHoursAgo: 1,
    isPending: true,
  },
  {
    title: 'Beach Bonfire and Guitars',
    categoryId: 'music',
    cover: 'sea',
    host: 'leila',
    venue: 'Somewhere in Caparica',
    description:
      'A fire, a few guitars and whatever songs we all half know. Exact spot to be decided.',
    dayOffset: 11,
    startTime: '19:00',
    durationHours: 4,
    submittedHoursAgo: 9,
    rejectReason:
      'Lovely idea, but open fires aren’t allowed on that beach. Swap the fire for lanterns, name a meeting point and send it again.',
  },
];
