import type {DemoEvent} from '../types';

export const OTHER_CITY_EVENTS: DemoEvent[] = [
  {
    title: 'Six Bridges at Sunset',
    categoryId: 'outdoor',
    cover: 'dusk',
    host: 'lucia',
    city: 'porto',
    venue: 'Jardim do Morro, Gaia',
    description:
      'An easy walk along the Douro with a guide on her day off. Ends with a francesinha for those who dare.',
    dayOffset: 4,
    startTime: '17:00',
    durationHours: 3,
    attendees: {
      friends: {
        lucia: 'No umbrella to follow, I promise.',
        diego: 'Up for a record fair and free by five.',
      },
      explore: {elsa: 'My first trip north.'},
    },
  },
  {
    title: 'Flea Market Record Dig',
    categoryId: 'music',
    cover: 'vinyl',
    host: 'jonas',
    city: 'berlin',
    venue: 'Maybachufer, Neukölln',
    description:
      'Ten euros and one hour each. Then we go back to the studio and play what we found.',
    dayOffset: 6,
    startTime: '11:00',
    durationHours: 4,
    attendees: {
      activity_partners: {
        jonas: 'I know which crates are worth the kneeling.',
        malik: 'On tour, with room in my case.',
      },
    },
  },
  {
    title: 'Cold Dip, Hot Toast',
    categoryId: 'fitness',
    cover: 'sea',
    host: 'freya',
    city: 'london',
    venue: 'Parliament Hill Lido',
    description:
      'Two lengths or two seconds, both count. Toast and tea afterwards until we can feel our hands.',
    dayOffset: 3,
    startTime: '08:00',
    durationHours: 1.5,
    attendees: {
      friends: {freya: 'Orange hat. You can’t miss me.'},
      explore: {jonas: 'Recording the screams for a radio piece.'},
    },
  },
  {
    title: 'Rusty Players’ Jam Session',
    categoryId: 'music',
    cover: 'jazz',
    host: 'malik',
    city: 'newYork',
    venue: 'The Back Room, Bed-Stuy',
    description:
      'For anyone whose instrument has been under the bed since high school. Slow tempos, easy keys, no solos unless you want one.',
    dayOffset: 2,
    startTime: '19:00',
    durationHours: 3,
    attendees: {
      friends: {malik: 'I have spare valve oil and endless patience.'},
      explore: {lucia: 'On holiday, with a clarinet.'},
    },
  },
];
