import {CLAY_CHAT, TILE_WALK_CHAT} from '../chats/daytime';
import {COMEDY_CHAT, QUIZ_CHAT, SIDE_PROJECT_CHAT} from '../chats/evenings';
import type {DemoEvent} from '../types';

export const THIS_WEEK_EVENTS: DemoEvent[] = [
  {
    title: 'Clay & Coffee Morning',
    categoryId: 'workshops',
    cover: 'clay',
    host: 'ines',
    venue: 'Barro Studio, Arroios',
    description:
      'Make your own mug while the coffee brews. No experience needed, aprons provided. We fire it for you, and it’s ready to collect in two weeks.',
    dayOffset: 3,
    startTime: '10:30',
    durationHours: 2.5,
    capacity: 8,
    attendees: {
      explore: {
        elsa: 'I left all my mugs in Sweden.',
        arjun: 'Two hours when I can’t touch my phone. Perfect.',
        rafa: 'Expect an ashtray, whatever I aim for.',
      },
      friends: {
        marta: 'Good at glazing, better at gossip.',
        priya: 'I’d like to make something that isn’t a document.',
      },
      activity_partners: {
        kenji: 'I want to make my own bowls. Split a term of classes?',
      },
    },
    chat: CLAY_CHAT,
  },
  {
    title: 'Supper for Six Strangers',
    categoryId: 'food',
    cover: 'dusk',
    host: 'kenji',
    venue: 'Kenji’s terrace, Penha de França',
    description:
      'Four courses, one table, six people who have never met. Nobody may ask what you do for a living until dessert.',
    dayOffset: 4,
    startTime: '20:00',
    durationHours: 3,
    capacity: 6,
    attendees: {
      friends: {
        clara: 'Third time trying for a seat!',
        luca: 'I’ll do the washing-up.',
        sofia: 'I have been saving a very good story.',
        omar: 'A meal sitting down. Imagine.',
      },
      explore: {
        alex: 'This terrifies me, so I signed up.',
        hana: 'Bringing herbs from my balcony.',
      },
    },
  },
  {
    title: 'Side Projects, No Slides',
    categoryId: 'networking',
    cover: 'talk',
    host: 'arjun',
    venue: 'Fábrica Norte, Beato',
    description:
      'Five people show something half-finished and say where they’re stuck. Then we all try to help. Apps, zines and garden sheds are equally welcome. No pitching.',
    dayOffset: 5,
    startTime: '18:30',
    durationHours: 2,
    capacity: 60,
    attendees: {
      activity_partners: {
        imani: 'After a work buddy for two mornings a week.',
        yuki: 'My game has sound and no pictures. Can you draw?',
        priya: 'Chapter three of a novel, since 2021.',
      },
      friends: {
        arjun: 'I’ll bring the chai.',
        amara: 'Hoping to meet people who make things.',
      },
      explore: {
        henrik: 'Bringing a stool with a wobble that I can’t explain.',
        tomas: 'The bifana spreadsheet wants to be an app.',
      },
    },
    chat: SIDE_PROJECT_CHAT,
  },
  {
    title: 'Stand-up in a Second Language',
    categoryId: 'comedy',
    cover: 'comedy',
    host: 'dev',
    venue: 'The Crooked Stair, Bairro Alto',
    description:
      'Seven comics, none performing in their mother tongue. Mostly in English, with Portuguese when things get emotional. The front row is safe, we promise.',
    dayOffset: 5,
    startTime: '21:00',
    durationHours: 2,
    capacity: 40,
    attendees: {
      friends: {
        bruno: 'You’ll hear me before you see me.',
        dev: 'I’m the compère. Laugh early, it helps.',
        sam: 'I’m on fourth. Please be there.',
        rafa: 'I hear six languages a day and get shouted at in all of them.',
      },
      group: {leila: 'Nice to be in the audience for once.'},
      explore: {
        clara: 'Professionally curious how the jokes survive.',
        rosa: 'My niece says I need to get out more.',
      },
    },
    chat: COMEDY_CHAT,
  },
  {
    title: 'Azulejo Sketch Walk',
    categoryId: 'art',
    cover: 'tiles',
    host: 'sofia',
    venue: 'Santa Luzia viewpoint, Alfama',
    description:
      'Four façades, twenty minutes at each. Sofia tells you how the tiles were made and you draw what you see. Paper and blue pencils provided. It’s downhill all the way.',
    dayOffset: 6,
    startTime: '15:00',
    durationHours: 2.5,
    capacity: 20,
    attendees: {
      explore: {
        maya: 'I draw maps all day. Time to look up.',
        luca: 'I ride past these walls daily and have never stopped.',
        theo: 'Can’t draw. Can sharpen pencils and buy the ice cream.',
        rafa: 'My tram passes all four. I’d like to see them standing still.',
      },
      friends: {
        marta: 'I bring a folding stool and opinions.',
        sofia: 'Ask me anything about cobalt.',
        amara: 'An architect’s idea of a wild afternoon.',
        yuki: 'I’ll draw badly and record the bells.',
      },
      activity_partners: {
        alex: 'Looking for someone to sketch with on weekdays.',
        ines: 'Collecting patterns for a set of plates.',
      },
    },
    chat: TILE_WALK_CHAT,
  },
  {
    title: 'Quiz Night for People Without a Team',
    categoryId: 'other',
    cover: 'talk',
    host: 'marta',
    venue: 'Café Almanaque, Campo de Ourique',
    description:
      'Turn up alone and we put you in a team of four. Six rounds, set by a retired librarian. Phones go in the basket.',
    dayOffset: 6,
    startTime: '20:30',
    durationHours: 2,
    attendees: {
      group: {
        clara: 'Cinema, and nothing else.',
        hana: 'Plants, flags and Czech ice hockey.',
        kofi: 'I can name all 206 bones.',
        diego: 'Leave the music round to me.',
      },
      friends: {
        elsa: 'I was there for most of the history round.',
        tomas: 'I will check the scores.',
      },
    },
    chat: QUIZ_CHAT,
  },
];
