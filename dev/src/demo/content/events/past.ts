import type {DemoEvent} from '../types';

export const PAST_EVENTS: DemoEvent[] = [
  {
    title: 'New in Town Picnic',
    categoryId: 'outdoor',
    cover: 'dusk',
    host: 'leila',
    venue: 'Jardim da Estrela, by the bandstand',
    description:
      'Bring something that tastes of where you’re from. Locals are very welcome, especially those who can explain the tax office.',
    dayOffset: -3,
    startTime: '16:00',
    durationHours: 3,
    attendees: {
      friends: {
        maya: 'I know nobody. Let’s fix that.',
        kofi: 'Bringing far too much plantain.',
        yuki: 'Rice balls, three kinds.',
        elsa: 'Cinnamon buns, still warm.',
        leila: 'Look for the yellow blanket.',
        marta: 'I can explain the tax office.',
      },
      explore: {sam: 'Is toast a national dish?'},
    },
    chat: [
      {
        hoursAgo: 50,
        messages: [
          {
            author: 'leila',
            text: 'We stayed until they locked the gates. Thank you, all of you.',
            image: 'dusk',
            reactions: {'❤️': ['maya', 'elsa', 'kofi', 'yuki']},
          },
          {
            author: 'elsa',
            text: 'I went home with six new friends and somebody’s blue cake tin',
          },
          {
            author: 'marta',
            text: 'Mine. Return it full and we’ll say no more.',
            replyTo: 'elsa',
            reactions: {'😂': ['elsa', 'maya', 'sam']},
          },
        ],
      },
    ],
  },
];
