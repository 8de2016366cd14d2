import {
  DISCOVERY_LIMITS,
  GENDERS,
  PROFILE_LIMITS,
  type Gender,
} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {formatDate} from '../../../formatting';
import type {SchemaForm} from '../../../forms';
import {
  FilterChip,
  FormField,
  GroupedCard,
  IconLabel,
  RadioRow,
  Row,
  TextField,
} from '../../../ui';
import type {PreferencesFormValues} from '../preferencesForm';

const GENDER_LABELS: Record<Gender, {singular: string; plural: string}> = {
  woman: {singular: 'Woman', plural: 'Women'},
  man: {singular: 'Man', plural: 'Men'},
  nonbinary: {singular: 'Non-binary', plural: 'Non-binary people'},
};

interface PreferencesFieldsProps {
  form: SchemaForm<PreferencesFormValues>;
  genderLockedUntil: string | null;
}

export function PreferencesFields({
  form,
  genderLockedUntil,
}: PreferencesFieldsProps) {
  const {gender: ownGender, shownGenders} = form.values;

  function toggleShownGender(toggledGender: Gender) {
    form.setValue(
      'shownGenders',
      GENDERS.filter(
        gender => shownGenders.includes(gender) !== (gender === toggledGender),
      ),
    );
  }

  return (
    <>
      <FormField
        label="Your gender"
        optional
        error={form.getFieldError('gender')}>
        <GroupedCard role="radiogroup" aria-label="Your gender">
          {[...GENDERS, null].map(gender => (
            <RadioRow
              key={gender ?? 'none'}
              title={
                gender ? GENDER_LABELS[gender].singular : 'Prefer not to say'
              }
              selected={gender === ownGender}
              disabled={genderLockedUntil !== null && gender !== ownGender}
              onPress={() => form.setValue('gender', gender)}
            />
          ))}
        </GroupedCard>
        <IconLabel icon="clock-outline">
          {genderLockedUntil
            ? `You can change this again on ${formatDate(genderLockedUntil)}.`
            : `You can change this once every ${DISCOVERY_LIMITS.genderChangeIntervalDays} days.`}
        </IconLabel>
      </FormField>
      <FormField label="Show me" optional>
        <Row role="group" aria-label="Show me" gap={6} wrap>
          <FilterChip
            label="Everyone"
            icon="plus"
            selected={shownGenders.length === 0}
            onPress={() => form.setValue('shownGenders', [])}
          />
          {GENDERS.map(gender => (
            <FilterChip
              key={gender}
              label={GENDER_LABELS[gender].plural}
              icon="plus"
              selected={shownGenders.includes(gender)}
              onPress={() => toggleShownGender(gender)}
            />
          ))}
        </Row>
      </FormField>
      <Row gap={12} align="flex-start" wrap>
        <TextField
          {...form.getTextFieldProps('minAge')}
          label="From age"
          placeholder={String(PROFILE_LIMITS.minAge)}
          keyboardType="number-pad"
          optional
          style={styles.ageField}
        />
        <TextField
          {...form.getTextFieldProps('maxAge')}
          label="To age"
          placeholder="No limit"
          keyboardType="number-pad"
          optional
          style={styles.ageField}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ageField: {flexGrow: 1, flexBasis: 150}});
