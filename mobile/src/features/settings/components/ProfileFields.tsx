import {PROFILE_LIMITS} from '@samewhere/contract';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {TextField, type TextFieldProps} from '../../../ui';

type ProfileFieldProps = Pick<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
>;

/** "10 May 2000". `parseISO` reads the date in the phone's zone, so the day cannot shift. */
export const formatBirthDate = (birthDate: string) =>
  format(parseISO(birthDate), 'd MMMM yyyy');

export function NameField(props: ProfileFieldProps) {
  return (
    <TextField
      label="Name"
      placeholder="What people call you"
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={PROFILE_LIMITS.maxDisplayNameLength}
      {...props}
    />
  );
}

export function BioField(props: ProfileFieldProps) {
  return (
    <TextField
      label="Bio"
      optional
      multiline
      minLines={3}
      placeholder="What gets you out of the house?"
      maxLength={PROFILE_LIMITS.maxBioLength}
      {...props}
    />
  );
}
