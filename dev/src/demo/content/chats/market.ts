import type {DemoThread} from '../types';

export const MARKET_CHAT: DemoThread[] = [
  {
    hoursAgo: 29,
    messages: [
      {
        author: 'rosa',
        text: 'We start under the red lanterns. Bring coins and your own fork.',
        isPinned: true,
      },
      {author: 'henrik', text: 'How spicy are we talking?'},
      {
        author: 'rosa',
        text: 'Stall four will change you as a person. Stall five sells yoghurt.',
        replyTo: 'henrik',
        reactions: {'🔥': ['kofi', 'amara', 'kenji'], '😅': ['henrik']},
      },
      {author: 'zoe', text: 'Leave room for stall eight. Trust me.'},
    ],
  },
];

export const MARKET_GROUP_CHAT: DemoThread[] = [
  {
    hoursAgo: 25,
    messages: [
      {
        author: 'tomas',
        text: 'Hello, group! Five people, eight stalls. If we split up to queue we can do it in 40 minutes.',
      },
      {
        author: 'elsa',
        text: 'Tomás, it is dinner, not a bank robbery',
        replyTo: 'tomas',
        reactions: {'😂': ['maya', 'arjun', 'leila']},
      },
      {author: 'maya', text: 'I could draw us a map, though'},
      {author: 'leila', text: 'I love this group already'},
    ],
  },
  {
    hoursAgo: 0.7,
    isUnread: true,
    messages: [
      {
        author: 'tomas',
        text: 'Meet at the fountain, ten minutes early?',
        reactions: {'👍': ['elsa', 'arjun']},
      },
      {author: 'elsa', text: 'I’ll be the one with the bicycle'},
      {author: 'arjun', text: 'Dumplings first, yes?'},
    ],
  },
];
