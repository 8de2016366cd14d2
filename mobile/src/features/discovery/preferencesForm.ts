import {
  romanticPreferencesInputSchema,
  type RomanticPreferencesInput,
} from '@samewhere/contract';
import {z} from 'zod';
import {parseOptionalInteger} from '../../forms/parseOptionalInteger';

export interface PreferencesFormValues extends Pick<
  RomanticPreferencesInput,
  'gender' | 'shownGenders'
> {
  minAge: string;
  maxAge: string;
}

export const preferencesFormSchema = z.preprocess(
  (values: PreferencesFormValues) => ({
    ...values,
    minAge: parseOptionalInteger(values.minAge),
    maxAge: parseOptionalInteger(values.maxAge),
  }),
  romanticPreferencesInputSchema,
);

export function createPreferencesFormValues({
  gender,
  shownGenders,
  minAge,
  maxAge,
}: RomanticPreferencesInput): PreferencesFormValues {
  return {
    gender,
    shownGenders,
    minAge: String(minAge ?? ''),
    maxAge: String(maxAge ?? ''),
  };
}
