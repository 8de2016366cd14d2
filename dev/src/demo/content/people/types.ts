import type {RomanticPreferences} from '@samewhere/contract';
import type {CoverName} from '../../demoImages';
import type {CityKey} from '../cities';

export interface DemoPerson {
  name: string;
  age: number;
  bio: string;
  city?: CityKey;
  /** Shown after the portrait. */
  extraPhotos?: CoverName[];
  /** Opts the person in to Romantic mode. */
  romanticGender?: NonNullable<RomanticPreferences['gender']>;
}
