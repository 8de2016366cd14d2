import {PROFILE_LIMITS} from '@samewhere/contract';
import {formatLocalDate} from '../../../formatting';
import {TextField, type TextFieldProps} from '../../../ui';

type ProfileFieldProps = Pick<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
>;

/** "10 May 2000" */
export const formatBirthDate = (birthDate: string) =>
  formatLocalDate(birthDate, 'd MMMM yyyy');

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
