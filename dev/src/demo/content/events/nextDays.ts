import {HIKE_CHAT} from '../chats/hike';
import {MARKET_CHAT, MARKET_GROUP_CHAT} from '../chats/market';
import {RUN_CHAT} from '../chats/daytime';
import type {DemoEvent} from '../types';

export const NEXT_DAYS_EVENTS: DemoEvent[] = [
  {
    title: 'Night Market Crawl',
    categoryId: 'food',
    cover: 'market',
    host: 'rosa',
    venue: 'Lantern Yard, Mouraria',
    description:
      'Eight stalls, five countries, one rule: everything gets shared. Rosa knows every cook by name and which queue is worth it. Bring about €15 in coins and skip lunch.',
    dayOffset: 1,
    startTime: '20:00',
    durationHours: 3,
    attendees: {
      group: {
        tomas: 'Will queue for anything fried.',
        leila: 'Vegetarian, happy to split plates.',
        arjun: 'I know the good dumpling stall.',
        elsa: 'New here. Show me everything.',
        maya: 'I order too much and need accomplices.',
      },
      friends: {
        rosa: 'Come hungry. I mean it.',
        kofi: 'I’ll find us a table.',
        zoe: 'Judging the desserts, kindly.',
        omar: 'Looking for a flatbread as good as my mother’s.',
        marta: 'I remember when this was a car park.',
      },
      activity_partners: {
        kenji: 'I eat my way round one neighbourhood a week. Join me?',
      },
      explore: {
        henrik: 'Raised on boiled potatoes. Ready to be brave.',
        amara: 'Someone promised me jollof.',
      },
    },
    chat: MARKET_CHAT,
    smallGroupChat: MARKET_GROUP_CHAT,
  },
  {
    title: 'Sunrise Ridge Hike',
    categoryId: 'outdoor',
    cover: 'hike',
    host: 'leila',
    venue: 'Pine Gate trailhead, Sintra',
    description:
      'Up through the pines in the dark, breakfast on the ridge as the light reaches the sea. 9 km and 400 m of climbing, at the pace of whoever is last.\n\nBring a torch, a warm layer and a litre of water. We sort out lifts in the tribe.',
    dayOffset: 2,
    startTime: '06:00',
    durationHours: 4,
    moderator: 'kofi',
    attendees: {
      activity_partners: {
        ines: 'Steady pace, lots of photo stops. Would love a regular weekend trail buddy.',
        kofi: 'I have a car and no sense of direction.',
        maya: 'Looking for someone who makes me get up when the alarm goes.',
        aiko: 'Hills are my weak spot. Let’s suffer together.',
        luca: 'Also keen on gravel rides, if anyone has a bike.',
        priya: 'Hiking now, climbing next, if you’re up for it.',
        gil: 'Aiming for the top in under an hour.',
      },
      friends: {
        leila: 'I’ll be at the back with the spare torch.',
        dev: 'I’m told there is a 6 in the morning as well.',
        amara: 'New boots. Pray for me.',
        hana: 'The ferns up there are extraordinary.',
        bruno: 'Coming straight from the night before.',
        nico: '',
      },
      group: {
        henrik: 'I carry a large thermos and I share.',
        nia: 'Swim afterwards, anyone?',
        arjun: 'Slow and cheerful.',
      },
      explore: {
        theo: 'Sea-level person, curious about altitude. I’ll carry the breakfast.',
        zoe: 'I’m up at four anyway. Might as well see a view.',
      },
    },
    recentAttendees: {explore: {yuki: 'I want to record the dawn chorus.'}},
    chat: HIKE_CHAT,
  },
  {
    title: 'Slow Run Club',
    categoryId: 'fitness',
    cover: 'track',
    host: 'aiko',
    venue: 'University track, Alvalade',
    description:
      'Five kilometres at a pace where you can tell a whole story. Walking breaks are part of the plan. Oranges at the finish.',
    dayOffset: 3,
    startTime: '09:00',
    durationHours: 1.5,
    attendees: {
      activity_partners: {
        aiko: 'About 7 minutes a kilometre, twice a week.',
        omar: 'I can only do mornings. Anyone else?',
        nia: 'Better in water, willing on land.',
        imani: 'Need someone to notice when I skip it.',
      },
      explore: {
        clara: 'My last run was for a bus.',
        tomas: 'Offsetting the bifanas.',
      },
    },
    chat: RUN_CHAT,
  },
];
