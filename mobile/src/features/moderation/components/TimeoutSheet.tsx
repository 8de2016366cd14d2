import {TRIBE_MODERATION_LIMITS} from '@samewhere/contract';
import {useState} from 'react';
import {formatDuration, isolateBidi} from '../../../formatting';
import {SegmentedControl} from '../../../ui';
import {useTimeOutMemberMutation} from '../queries';
import {RestrictionSheet, type MemberSheetProps} from './RestrictionSheet';

const DEFAULT_DURATION_MINUTES = 60;

const formatMinutes = (minutes: number) => formatDuration(minutes * 60);

const DURATION_OPTIONS = [
  10,
  DEFAULT_DURATION_MINUTES,
  24 * 60,
  TRIBE_MODERATION_LIMITS.maxTimeoutMinutes,
].map(value => ({value, label: formatMinutes(value)}));

export function TimeoutSheet({
  tribeId,
  target,
  displayName,
  ...sheetProps
}: MemberSheetProps) {
  const mutation = useTimeOutMemberMutation(tribeId);
  const [durationMinutes, setDurationMinutes] = useState(
    DEFAULT_DURATION_MINUTES,
  );
  const name = isolateBidi(displayName);
  const duration = formatMinutes(durationMinutes);
  return (
    <RestrictionSheet
      {...sheetProps}
      title={`Time out ${name}`}
      message="They can read the chat but can't post until the timeout ends."
      confirmLabel={`Time out for ${duration}`}
      successMessage={`${name} is timed out for ${duration}`}
      mutation={mutation}
      onSubmit={reason =>
        mutation.mutateAsync({target, reason, durationMinutes})
      }>
      <SegmentedControl
        label="Timeout length"
        role="radiogroup"
        options={DURATION_OPTIONS}
        value={durationMinutes}
        onChange={setDurationMinutes}
      />
    </RestrictionSheet>
  );
}
