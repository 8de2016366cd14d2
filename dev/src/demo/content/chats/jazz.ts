import type {DemoThread} from '../types';

export const JAZZ_CHAT: DemoThread[] = [
  {
    hoursAgo: 49,
    messages: [
      {
        author: 'leila',
        text: 'Doors at 19:00. Ring the bell marked Lumen.',
        isPinned: true,
      },
      {
        author: 'leila',
        text: 'The view from last time, to help you get through the week',
        image: 'jazz',
        reactions: {
          '😍': ['amara', 'maya', 'clara', 'elsa'],
          '🎶': ['dev', 'diego'],
        },
      },
      {
        author: 'rafa',
        text: 'Serious question. Is there a dress code for jazz? Do I need a hat?',
      },
      {
        author: 'theo',
        text: 'I have the hat covered',
        replyTo: 'rafa',
        reactions: {'😂': ['rafa', 'maya', 'yuki', 'sam']},
      },
      {author: 'maya', text: 'Any chance of some Jobim?'},
      {
        author: 'leila',
        text: 'Most of the second set 🙂',
        replyTo: 'maya',
        reactions: {'🎉': ['maya', 'imani']},
      },
    ],
  },
  {
    hoursAgo: 1.4,
    isUnread: true,
    messages: [
      {
        author: 'amara',
        text: 'Is anyone else coming on their own? Slightly nervous',
      },
      {author: 'omar', text: 'Me'},
      {
        author: 'clara',
        text: 'Nearly all of us, I think. I came alone the first time and left with a flatmate.',
        replyTo: 'amara',
        reactions: {'❤️': ['amara', 'omar', 'ines']},
      },
      {
        author: 'elsa',
        text: '@Leila is there a lift, or should I start climbing now?',
        mentions: ['leila'],
      },
      {
        author: 'diego',
        text: 'There’s a lift. It fits two people or one double bass.',
        replyTo: 'elsa',
        reactions: {'😂': ['dev', 'tomas']},
      },
      {
        author: 'yuki',
        text: 'I’ll hold us a table',
        reactions: {'🙌': ['amara', 'omar', 'dev', 'hana']},
      },
    ],
  },
];

export const JAZZ_GROUP_CHAT: DemoThread[] = [
  {
    hoursAgo: 27,
    messages: [
      {author: 'elsa', text: 'Dinner after the second set?'},
      {
        author: 'tomas',
        text: 'Number four on my bifana list is 200 metres away',
        reactions: {'👍': ['elsa', 'arjun']},
      },
      {
        author: 'marta',
        text: 'I should like to see this list. I have corrections.',
      },
    ],
  },
];
