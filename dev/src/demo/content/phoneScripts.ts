import type {PhoneScript} from './types';

export const PHONE_SCRIPTS: PhoneScript[] = [
  {
    owner: 'amara',
    openers: [
      {
        recipient: 'maya',
        texts: [
          'I’m coming solo too. Want to find each other before the first set?',
        ],
      },
      {
        recipient: 'marta',
        texts: [
          'I’m told you know every building in Alfama. Could I buy you a coffee and ask about forty questions?',
        ],
      },
    ],
    replies: [
      'Oh good, now I know two people in this city',
      'I’ll be in a green coat, looking up at the ceiling. Occupational habit.',
      'See you there!',
    ],
  },
  {
    owner: 'ines',
    openers: [
      {
        recipient: 'leila',
        texts: [
          'The fallen pine is gone, so we can take the top path',
          'Shall I bring my spare torches?',
        ],
      },
      {
        recipient: 'marta',
        texts: ['Your bowl survived the kiln! The blue came out beautifully.'],
      },
    ],
    replies: [
      'Lovely to hear from you! Sorry, typing with clay on my hands',
      'Fair warning, I stop for every view. Is a slow pace OK?',
      'Deal. I’ll bring the pastries.',
    ],
  },
  {
    owner: 'kofi',
    openers: [
      {
        recipient: 'maya',
        texts: ['You read maps, I have a car. I think this could work.'],
        plan: {
          eventTitle: 'Sunrise Ridge Hike',
          time: '05:15',
          meetingPoint: 'Rossio station, main doors',
          note: 'Small red car. You’re navigating.',
        },
      },
      {
        recipient: 'leila',
        texts: [
          'Nico is selling things in the hike tribe again. Your call, boss.',
        ],
      },
    ],
    replies: [
      'Perfect. Leave the logistics to me.',
      'I’ve set three alarms',
      'With a patient, more later. Shoulders back!',
    ],
  },
  {
    owner: 'rafa',
    openers: [
      {
        recipient: 'maya',
        texts: [
          'A mapmaker who gets lost and a tram driver who can’t. We should talk.',
          'So when exactly do I clap?',
        ],
      },
    ],
    replies: [
      'Writing that on my hand',
      'I’m at the end of the line with six minutes to spare. Best thing you’ve found in Lisbon so far?',
      'Tell me the rest in person. First round is still on me.',
    ],
  },
  {
    owner: 'theo',
    sendsRomanticConnects: true,
    openers: [
      {
        recipient: 'maya',
        texts: [
          'We keep signing up for the same things. Shall we go to one on purpose?',
        ],
      },
    ],
    replies: [
      'That’s the best message I’ve had all day, and one of them was about dolphins',
      'I’ll be the one in the hat',
      'Casting off. Talk when I’m back on land ⛵',
    ],
  },
  {
    owner: 'yuki',
    openers: [
      {recipient: 'maya', texts: ['Front table is ours 🎷']},
      {
        recipient: 'leila',
        texts: [
          'Would the trio mind if I recorded a minute of the sound check?',
        ],
      },
    ],
    replies: [
      'Yay! 🎶',
      'Sorry, I was recording a fridge. It hums in B flat.',
      'Come and find me, I’ll save you a chair',
    ],
  },
  {
    owner: 'zoe',
    sendsRomanticConnects: true,
    openers: [
      {
        recipient: 'maya',
        texts: [
          'Your bio says “anything that ends in a bakery”. I have keys to one.',
        ],
      },
    ],
    replies: [
      'Hello, you! Important question first: cinnamon on your nata, or not?',
      'I can work with that',
      'Oven’s beeping. Save me a dance.',
    ],
  },
];
