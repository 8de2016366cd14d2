import type {DemoThread} from '../types';

export const RUN_CHAT: DemoThread[] = [
  {
    hoursAgo: 21,
    messages: [
      {
        author: 'clara',
        text: 'When you say slow, do you mean runner slow or actually slow?',
      },
      {
        author: 'aiko',
        text: 'Last week we were overtaken by a man carrying a fridge',
        replyTo: 'clara',
        reactions: {'😂': ['clara', 'omar', 'nia']},
      },
    ],
  },
];

export const CLAY_CHAT: DemoThread[] = [
  {
    hoursAgo: 5,
    isUnread: true,
    messages: [
      {
        author: 'ines',
        text: 'Fresh from the kiln, all made by first-timers. Short nails and old clothes, please!',
        image: 'clay',
        reactions: {'😍': ['elsa', 'priya', 'kenji']},
      },
      {author: 'rafa', text: 'Please also show the bad ones, for morale'},
    ],
  },
];

export const TILE_WALK_CHAT: DemoThread[] = [
  {
    hoursAgo: 46,
    messages: [
      {
        author: 'sofia',
        text: 'Our second stop. Somewhere on this wall, one tile has been upside down since 1890. First to find it gets a pastel de nata.',
        image: 'tiles',
        reactions: {'👀': ['maya', 'alex', 'amara']},
      },
      {
        author: 'marta',
        text: 'I have known since 1974 and my silence can be bought',
        reactions: {'😂': ['sofia', 'theo', 'ines']},
      },
    ],
  },
];

export const COAST_CHAT: DemoThread[] = [
  {
    hoursAgo: 52,
    messages: [
      {
        author: 'theo',
        text: 'Soft bags only. There is nowhere on a boat for a suitcase.',
        isPinned: true,
      },
      {author: 'sam', text: 'What if I get seasick?'},
      {
        author: 'theo',
        text: 'Then you steer. It works nearly every time.',
        replyTo: 'sam',
        reactions: {'🤞': ['sam', 'priya']},
      },
    ],
  },
];
