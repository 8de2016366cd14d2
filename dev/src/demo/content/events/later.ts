import {COAST_CHAT} from '../chats/daytime';
import {FADO_CHAT} from '../chats/evenings';
import type {DemoEvent} from '../types';

export const LATER_EVENTS: DemoEvent[] = [
  {
    title: 'Three Days on the Arrábida Coast',
    categoryId: 'travel',
    cover: 'sea',
    host: 'theo',
    venue: 'Alcântara marina, pontoon C',
    description:
      'We sail down to Sesimbra, sleep two nights in a guesthouse and anchor wherever the water looks best. No experience needed. Costs are split evenly. Dolphins are likely but not contractually bound.',
    dayOffset: 9,
    startTime: '09:00',
    durationHours: 57,
    capacity: 10,
    attendees: {
      explore: {
        sam: 'Never been on anything smaller than a ferry.',
        priya: 'Out of office, for real this time.',
        elsa: 'It was on the list.',
      },
      activity_partners: {
        nia: 'Bringing two snorkels.',
        theo: 'Always looking for regular crew.',
      },
      friends: {freya: 'Flying in for this. I’ll be in the water.'},
    },
    chat: COAST_CHAT,
  },
  {
    title: 'Secret Warehouse Party',
    categoryId: 'nightlife',
    cover: 'disco',
    host: 'nico',
    venue: 'Cais do Ginjal, Almada',
    description:
      'International headliner, name announced on the night. Free entry with the guest list.',
    dayOffset: 12,
    startTime: '23:00',
    durationHours: 6,
    attendees: {
      friends: {
        bruno: 'Who’s the headliner, though?',
        nico: 'Message me for the list.',
      },
    },
    report: {
      reporters: ['diego'],
      reason: 'fake',
      text: 'I do the sound at this venue and nothing is booked that night.',
    },
  },
  {
    title: 'Fado for Beginners',
    categoryId: 'music',
    cover: 'dusk',
    host: 'leila',
    venue: 'Pátio das Andorinhas, Alfama',
    description:
      'A singer and two guitarists explain each song before they break your heart with it. Lyrics in Portuguese and English on every table.',
    dayOffset: 16,
    startTime: '20:00',
    durationHours: 2,
    capacity: 35,
    submittedHoursAgo: 20,
    attendees: {
      explore: {
        henrik: 'I’d like to know what everyone is so sad about.',
        aiko: 'Bringing tissues.',
      },
      friends: {rosa: 'My grandmother sang in this courtyard.'},
    },
    chat: FADO_CHAT,
  },
];
