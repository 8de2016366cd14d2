import {JAZZ_CHAT, JAZZ_GROUP_CHAT} from '../chats/jazz';
import {VINYL_CHAT, DISCO_CHAT} from '../chats/evenings';
import type {DemoEvent} from '../types';

export const TONIGHT_EVENTS: DemoEvent[] = [
  {
    title: 'Rooftop Jazz at Dusk',
    categoryId: 'music',
    cover: 'jazz',
    host: 'leila',
    venue: 'Lumen Terrace, Graça',
    description:
      'A local trio plays two sets as the sun goes down over the river. Shared tables, so it’s an easy one to come to on your own.\n\nRing the bell marked Lumen and take the lift to the fifth floor. We have blankets for when it cools down.',
    dayOffset: 0,
    startTime: '19:30',
    durationHours: 3,
    capacity: 30,
    attendees: {
      friends: {
        amara:
          'Three weeks in Lisbon. I’ll be the one asking what every song is called.',
        yuki: 'Coming straight from work. Happy to hold a table near the front.',
        dev: 'I will be watching the bassist’s hands. Please interrupt me.',
        maya: 'New in town and coming solo. Say hi if you like Brazilian jazz!',
        theo: 'I’ve only ever heard this place from the river. Time to see it.',
        leila: 'Your host. Come and say hello at the door.',
        omar: 'First night off in nine days.',
        clara: 'Here for the ballads and the people-watching.',
      },
      activity_partners: {
        ines: 'Looking for a regular gig buddy.',
        diego: 'I go to two gigs a week and my friends are tired.',
        imani: 'If they play a samba, I need someone to dance with.',
      },
      group: {
        tomas: 'Better in a small crowd than a big one.',
        elsa: 'Up for dinner afterwards.',
        marta: 'I saw Miles Davis in 1991 and will mention it once.',
        arjun: 'Happy to share a table and a plate of something.',
      },
      explore: {
        rafa: 'First jazz night ever. Tell me when to clap and the first round is on me.',
        sam: 'I know one jazz song and it’s from a cartoon.',
        hana: 'I hear there’s a lemon tree on this roof.',
      },
    },
    chat: JAZZ_CHAT,
    smallGroupChat: JAZZ_GROUP_CHAT,
  },
  {
    title: 'Bring Your Own Vinyl',
    categoryId: 'music',
    cover: 'vinyl',
    host: 'diego',
    venue: 'The Listening Room, Intendente',
    description:
      'Bring one record, play one track and tell us why in under a minute. No record? Borrow one from the crate. Guilty pleasures go to the front of the queue.',
    dayOffset: 0,
    startTime: '21:30',
    durationHours: 3,
    attendees: {
      friends: {
        alex: 'Bringing the record that I bought for its cover.',
        henrik: 'I built the shelves here. Come and admire them with me.',
        diego: 'I’ll be by the turntable, not judging. Much.',
        jonas: 'In town for the week with a bag of krautrock.',
      },
      // Two are waiting, so the next person who chooses this intent opens a group.
      group: {
        priya: 'Would love a few people to walk in with.',
        luca: 'My dad’s fado singles need an audience.',
      },
      explore: {
        kenji: 'I don’t own a record player. Yet.',
        nia: 'Does whale song count? I have it on vinyl.',
      },
    },
    chat: VINYL_CHAT,
  },
  {
    title: 'Disco in the Old Cannery',
    categoryId: 'nightlife',
    cover: 'disco',
    host: 'imani',
    venue: 'Armazém 9, Marvila',
    description:
      'Disco, funk and Cape Verdean classics under a very large mirror ball. We meet by the cloakroom for the first half hour, so nobody has to walk onto the floor alone.',
    dayOffset: 0,
    startTime: '23:30',
    durationHours: 4.5,
    attendees: {
      group: {
        zoe: 'Going straight from here to the ovens.',
        bruno: 'I know all the words and none of the steps.',
        imani: 'Look for the silver jacket.',
        sam: 'Need people to share a taxi home with.',
      },
      friends: {
        lucia: 'Checking whether Lisbon can dance.',
        nico: 'Ask me about tables.',
      },
      explore: {aiko: 'This counts as cross-training.'},
    },
    chat: DISCO_CHAT,
  },
];
