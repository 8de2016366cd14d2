import {MIN_BIRTH_DATE} from '@samewhere/contract';
import {formatISO} from 'date-fns/formatISO';
import {subYears} from 'date-fns/subYears';
import {WallClockField, type SchemaForm} from '../../../forms';
import {Stack, Text, TitleBlock} from '../../../ui';
import {
  BioField,
  formatBirthDate,
  NameField,
} from '../../settings/components/ProfileFields';
import type {OnboardingValues} from '../onboardingDraft';

const INITIAL_PICKER_AGE = 25;

const formatDateYearsAgo = (yearCount: number) =>
  formatISO(subYears(Date.now(), yearCount), {representation: 'date'});

export function AboutStep({form}: {form: SchemaForm<OnboardingValues>}) {
  return (
    <>
      <TitleBlock
        overline="About you"
        title="Nice to meet you"
        subtitle="This is how people going to your events will know you."
      />
      <NameField {...form.getTextFieldProps('displayName')} />
      <Stack gap={8}>
        <WallClockField
          label="Birth date"
          icon="cake-variant-outline"
          placeholder="Pick a date"
          value={
            form.values.birthDate && formatBirthDate(form.values.birthDate)
          }
          error={form.getFieldError('birthDate')}
          picker={{
            mode: 'date',
            value:
              form.values.birthDate || formatDateYearsAgo(INITIAL_PICKER_AGE),
            minimumDate: MIN_BIRTH_DATE,
            maximumDate: formatDateYearsAgo(0),
          }}
          onChange={birthDate => form.setValue('birthDate', birthDate)}
        />
        <Text variant="caption" weight="500" color="textTertiary">
          People only see your age. The date can't be changed later.
        </Text>
      </Stack>
      <BioField {...form.getTextFieldProps('bio')} />
    </>
  );
}
