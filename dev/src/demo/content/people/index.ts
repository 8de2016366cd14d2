import {LOCALS} from './locals';
import {NEWCOMERS} from './newcomers';
import type {DemoPerson} from './types';
import {VISITORS} from './visitors';

/** Also the name of the person's portrait and the local part of their address. */
export type PersonKey = keyof (typeof LOCALS &
  typeof NEWCOMERS &
  typeof VISITORS);

export const PEOPLE: Record<PersonKey, DemoPerson> = {
  ...LOCALS,
  ...NEWCOMERS,
  ...VISITORS,
};

export const getDemoEmail = (person: PersonKey) => `${person}@demo.example`;
