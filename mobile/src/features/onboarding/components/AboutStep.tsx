import {MIN_BIRTH_DATE} from '@samewhere/contract';
import {formatISO} from 'date-fns/formatISO';
import {subYears} from 'date-fns/subYears';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {SchemaForm} from '../../../forms';
import {usePlatform} from '../../../platform';
import {PickerField, Stack, Text, TitleBlock} from '../../../ui';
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
  const {DateTimePicker} = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmBirthDate(birthDate: string) {
    setIsPickerVisible(false);
    form.setValue('birthDate', birthDate);
  }

  return (
    <>
      <TitleBlock
        overline="About you"
        title="Nice to meet you"
        subtitle="This is how people going to your events will know you."
      />
      <NameField {...form.getTextFieldProps('displayName')} />
      <Stack gap={8}>
        <PickerField
          label="Birth date"
          icon="cake-variant-outline"
          placeholder="Pick a date"
          value={
            form.values.birthDate && formatBirthDate(form.values.birthDate)
          }
          error={form.getFieldError('birthDate')}
          onPress={openPicker}
        />
        <Text variant="caption" weight="500" color="textTertiary">
          People only see your age. You can't change it later.
        </Text>
      </Stack>
      <BioField {...form.getTextFieldProps('bio')} />
      <DateTimePicker
        visible={isPickerVisible}
        mode="date"
        title="Birth date"
        value={form.values.birthDate || formatDateYearsAgo(INITIAL_PICKER_AGE)}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={formatDateYearsAgo(0)}
        onConfirm={confirmBirthDate}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
