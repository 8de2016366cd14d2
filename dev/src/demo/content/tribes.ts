import type {DemoTribe} from './types';

export const TRIBES: DemoTribe[] = [
  {
    name: 'Cold Water Club',
    description:
      'In the sea at Carcavelos at 07:30, all year. Stay in for a minute or a mile. Coffee afterwards is compulsory.',
    cover: 'sea',
    visibility: 'open',
    owner: 'nia',
    members: [
      'theo',
      'sam',
      'henrik',
      'elsa',
      'aiko',
      'kofi',
      'omar',
      'freya',
      'luca',
      'hana',
    ],
    chat: [
      {
        hoursAgo: 14,
        messages: [
          {
            author: 'nia',
            text: 'Flat as a plate today, and 15 degrees',
            image: 'sea',
            reactions: {'🙌': ['theo', 'aiko', 'freya']},
          },
          {author: 'elsa', text: 'In Sweden we call that a bath'},
          {
            author: 'sam',
            text: 'Four minutes! Personal best. Typing this with my nose.',
            reactions: {'💪': ['nia', 'kofi', 'omar']},
          },
        ],
      },
    ],
  },
  {
    name: 'Open Mic Crew',
    description:
      'Try your five minutes on friendly people before you try them on strangers. Listeners are welcome too.',
    cover: 'comedy',
    visibility: 'open',
    owner: 'dev',
    members: ['sam', 'bruno', 'clara', 'rafa', 'priya', 'arjun'],
    chat: [
      {
        hoursAgo: 33,
        messages: [
          {
            author: 'dev',
            text: 'Writing session at mine this week. Bring one joke that works and one that should.',
          },
          {
            author: 'clara',
            text: 'Can I bring two of the second kind?',
            reactions: {'😂': ['dev', 'sam']},
          },
        ],
      },
    ],
  },
  {
    name: 'Portuguese, Badly',
    description:
      'Half an hour of Portuguese over coffee, with locals who promise not to switch to English.',
    cover: 'talk',
    visibility: 'open',
    owner: 'marta',
    members: ['amara', 'henrik', 'yuki', 'tomas', 'rosa'],
    chat: [
      {
        hoursAgo: 7,
        isUnread: true,
        messages: [
          {
            author: 'amara',
            text: 'I ordered a whole lunch today and the waiter answered in Portuguese!',
            reactions: {'🎉': ['yuki', 'rosa', 'tomas']},
          },
          {author: 'amara', text: 'No idea what he said. I got octopus.'},
        ],
      },
    ],
  },
  {
    name: 'Sintra Car Share',
    description:
      'Offer a seat or find one for the sunrise hike. Passengers bring the coffee.',
    cover: 'hike',
    visibility: 'open',
    linkedEventTitle: 'Sunrise Ridge Hike',
    owner: 'henrik',
    members: ['hana', 'arjun', 'priya'],
    chat: [
      {
        hoursAgo: 19,
        messages: [
          {
            author: 'henrik',
            text: 'Van leaves Arroios at 05:00. Four seats, some sawdust.',
          },
          {author: 'hana', text: 'One for me, please'},
        ],
      },
    ],
  },
  {
    name: 'Sunday Sketchers',
    description: 'One bench, one hour, no erasers.',
    cover: 'tiles',
    visibility: 'invite',
    owner: 'maya',
    members: ['marta', 'alex', 'sofia', 'leila'],
    mutedBy: 'leila',
    chat: [
      {
        hoursAgo: 96,
        messages: [
          {
            author: 'alex',
            text: 'My pigeon left halfway through, so he has one leg',
          },
          {
            author: 'marta',
            text: 'That is why I draw buildings',
            reactions: {'😂': ['alex', 'maya']},
          },
          {author: 'maya', text: 'Same bench next week'},
        ],
      },
    ],
  },
];
