import {
  romanticPreferencesInputSchema,
  type RomanticPreferencesInput,
} from '@samewhere/contract';
import {z} from 'zod';

export interface PreferencesFormValues extends Pick<
  RomanticPreferencesInput,
  'gender' | 'shownGenders'
> {
  minAge: string;
  maxAge: string;
}

function parseAgeBound(text: string) {
  return text.trim() === '' ? null : Number(text.normalize('NFKC'));
}

export const preferencesFormSchema = z.preprocess(
  (values: PreferencesFormValues) => ({
    ...values,
    minAge: parseAgeBound(values.minAge),
    maxAge: parseAgeBound(values.maxAge),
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
