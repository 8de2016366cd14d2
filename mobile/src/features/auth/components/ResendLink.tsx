import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {formatClockDuration} from '../../../formatting';
import {useCurrentTime} from '../../../services';
import {Text, TextLink} from '../../../ui';

interface ResendLinkProps {
  availableAt: Date;
  busy: boolean;
  onPress: () => void;
}

/** A countdown until `availableAt`, then a link. */
export function ResendLink({availableAt, busy, onPress}: ResendLinkProps) {
  const remainingSeconds = differenceInSeconds(
    availableAt,
    useCurrentTime(1000),
    {roundingMethod: 'ceil'},
  );
  return remainingSeconds > 0 ? (
    <Text
      variant="footnote"
      color="textTertiary">{`Send a new code in ${formatClockDuration(remainingSeconds)}`}</Text>
  ) : (
    <TextLink
      label={busy ? 'Sending…' : 'Resend code'}
      disabled={busy}
      onPress={onPress}
    />
  );
}
