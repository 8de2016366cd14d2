import {grantAdminRole} from '@samewhere/server/features/auth/roles';
import {
  addMilliseconds,
  DAY_MS,
} from '@samewhere/server/infrastructure/durations';
import {CITY_IDS} from '../content/cities';
import {ADMIN_KEY} from '../content/logins';
import {getDemoEmail, PEOPLE, type PersonKey} from '../content/people';
import {listEntries, type Scenario, type StepContext} from './scenario';

const SIGN_UP_HOURS_AGO = 12 * 24;
const YEAR_MS = 365.25 * DAY_MS;

async function createPerson(
  {getUser, anchorTime, appContext}: StepContext,
  person: PersonKey,
) {
  const {
    name,
    age,
    bio,
    city = 'lisbon',
    extraPhotos = [],
    romanticGender,
  } = PEOPLE[person];
  const {api, uploadImage} = await getUser(person);
  const birthTime = addMilliseconds(anchorTime, -(age + 0.25) * YEAR_MS);
  await api.saveProfile({
    body: {
      displayName: name,
      birthDate: birthTime.toISOString().slice(0, 10),
      cityId: CITY_IDS[city],
      bio,
      photoIds: await Promise.all([
        uploadImage(`portraits/${person}`),
        ...extraPhotos.map(cover => uploadImage(`covers/${cover}`)),
      ]),
      modes: {social: true, romantic: Boolean(romanticGender)},
      activeMode: 'social',
    },
  });
  if (romanticGender) {
    await api.saveRomanticPreferences({body: {gender: romanticGender}});
  }
  if (person === ADMIN_KEY) {
    await grantAdminRole(appContext.database, getDemoEmail(person));
  }
}

export function buildPersonScenarios(): Scenario[] {
  return listEntries(PEOPLE).map(([person]) => ({
    key: `person:${person}`,
    steps: [
      {
        hoursAgo: SIGN_UP_HOURS_AGO,
        runStep: context => createPerson(context, person),
      },
    ],
  }));
}
