import type {DemoThread} from '../types';

export const VINYL_CHAT: DemoThread[] = [
  {
    hoursAgo: 6,
    messages: [
      {author: 'diego', text: 'New needle fitted. What’s everyone bringing?'},
      {
        author: 'jonas',
        text: 'One track, as instructed. It is 22 minutes long.',
        reactions: {'😂': ['alex', 'priya', 'luca']},
      },
      {author: 'diego', text: 'You’re on last', replyTo: 'jonas'},
    ],
  },
];

export const DISCO_CHAT: DemoThread[] = [
  {
    hoursAgo: 4,
    messages: [
      {
        author: 'imani',
        text: 'Flat shoes, people. The floor is concrete and we are not sitting down.',
      },
      {author: 'zoe', text: 'Sequins: too much?'},
      {
        author: 'imani',
        text: 'Bare minimum',
        replyTo: 'zoe',
        reactions: {'💃': ['zoe', 'lucia', 'bruno']},
      },
    ],
  },
];

export const SIDE_PROJECT_CHAT: DemoThread[] = [
  {
    hoursAgo: 31,
    messages: [
      {
        author: 'arjun',
        text: 'Two of the five slots are still free. The less finished, the better.',
      },
      {
        author: 'priya',
        text: 'Then I’m your headliner',
        reactions: {'👏': ['arjun', 'imani']},
      },
    ],
  },
];

export const COMEDY_CHAT: DemoThread[] = [
  {
    hoursAgo: 22,
    messages: [
      {
        author: 'sam',
        text: 'My whole set is about the time I mixed up “puxe” and “push” for a month',
      },
      {
        author: 'rosa',
        text: 'We watch you all do it. It is our national sport.',
        reactions: {'😂': ['sam', 'dev', 'rafa', 'leila']},
      },
    ],
  },
];

export const QUIZ_CHAT: DemoThread[] = [
  {
    hoursAgo: 28,
    messages: [
      {
        author: 'marta',
        text: 'You may choose the last round.',
        poll: {
          Rivers: ['hana', 'tomas'],
          'Famous last words': ['clara', 'kofi', 'diego'],
          Eurovision: ['elsa'],
        },
      },
    ],
  },
  {
    hoursAgo: 2,
    isUnread: true,
    messages: [{author: 'elsa', text: 'I demand a recount'}],
  },
];

export const FADO_CHAT: DemoThread[] = [
  {
    hoursAgo: 11,
    messages: [
      {author: 'henrik', text: 'Anything a first-timer should know?'},
      {
        author: 'rosa',
        text: 'When the lights go down, so does your fork',
        reactions: {'💯': ['leila']},
      },
    ],
  },
];
