import type {DemoPerson} from './types';

export const VISITORS = {
  lucia: {
    name: 'Lúcia',
    age: 31,
    bio: 'Porto tour guide, off duty. Often in Lisbon, always ready to explain why Porto is better.',
    city: 'porto',
    extraPhotos: ['dusk', 'tiles'],
    romanticGender: 'woman',
  },
  jonas: {
    name: 'Jonas',
    age: 34,
    bio: 'Radio producer in Neukölln. I winter in Lisbon, like a stork.',
    city: 'berlin',
    extraPhotos: ['vinyl'],
  },
  freya: {
    name: 'Freya',
    age: 29,
    bio: 'Children’s book illustrator. I swim in any water that doesn’t have a sign.',
    city: 'london',
    extraPhotos: ['sea'],
  },
  malik: {
    name: 'Malik',
    age: 30,
    bio: 'Trumpet player and middle school band teacher. Nothing you play can hurt me.',
    city: 'newYork',
    extraPhotos: ['jazz'],
    romanticGender: 'man',
  },
} satisfies Record<string, DemoPerson>;
