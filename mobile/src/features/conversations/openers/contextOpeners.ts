import type {CategoryId, Intent} from '@samewhere/contract';

/** Indexed by the sender's intent. `{note}` quotes the recipient's note, so each must fit whatever it says. */
export const NOTE_OPENERS: Record<Intent, string> = {
  friends: '“{note}” Your note made me want to say hi. Tell me more?',
  activity_partners: '“{note}” That works for me. Shall we make a plan?',
  group: '“{note}” You sound like good company for a group. Are you in?',
  explore: "“{note}” Now I'm curious. Mind if I try this one with you?",
};

export const CATEGORY_OPENERS: Record<CategoryId, string[]> = {
  music: [
    'Right at the front, or at the back where you can talk?',
    'What should I listen to on the way there?',
  ],
  fitness: [
    'What pace are you aiming for? We could warm up together.',
    'Shall we earn a good snack and get one afterwards?',
  ],
  food: [
    'Want to order different things and share?',
    "What's the one thing you always have to try?",
  ],
  travel: [
    'Want to sit together on the way?',
    'Do you plan every stop, or wander and see?',
  ],
  workshops: [
    'Want to sit together and compare results?',
    'What are you hoping to walk away knowing?',
  ],
  networking: [
    "Who are you hoping to meet? I'll keep an eye out.",
    'What are you working on at the moment?',
  ],
  outdoor: [
    'Steady pace, or stopping for every view?',
    "What are you packing? I'll bring snacks to share.",
  ],
  art: [
    'Shall we each pick a favourite and defend it afterwards?',
    "What's the last piece that stayed with you?",
  ],
  comedy: [
    'Front row, or safely out of reach?',
    'Who never fails to make you laugh?',
  ],
  nightlife: [
    'Early start or late arrival? We could queue together.',
    'Which song gets you on the dance floor every time?',
  ],
  other: [
    'What are you most looking forward to?',
    'How did you hear about this one?',
  ],
};

export const ROMANTIC_NOTE_OPENER =
  "“{note}” I was hoping you'd tell me more about that.";

export const ROMANTIC_OPENERS = [
  "Now I'm looking forward to {event} even more. Want to meet there?",
  "Glad it's mutual. How about a drink beforehand, just us?",
  'How will I recognise you in the crowd?',
  'What would make it a really good day for you?',
];

export const ENDED_EVENT_OPENERS = [
  'How did you like {event}?',
  "What was the best part for you? I'm still making up my mind.",
  'What are you going to next? We could go together.',
  "I didn't get to say hi there, so I'm saying it now.",
  'Would you go again?',
  'Up for a coffee to compare notes?',
];

export const NO_EVENT_OPENERS = [
  'Glad we connected. What are you looking forward to this week?',
  'Seen any events lately that we should go to?',
  "What's your favourite place in town?",
  "What's the best thing you've been to this year?",
  'Coffee, a walk or something with music?',
  'What does a perfect Sunday look like for you?',
];
