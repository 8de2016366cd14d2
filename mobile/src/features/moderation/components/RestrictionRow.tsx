import type {TribeRestriction} from '@samewhere/contract';
import {formatDate, isolateBidi} from '../../../formatting';
import {useCurrentTime} from '../../../services';
import {Avatar, ListRow, Text, TextLink} from '../../../ui';
import {
  formatTimeoutStatus,
  getModeratedUserName,
  getVisibleUser,
} from '../moderationText';
import {useLiftRestriction} from '../useLiftRestriction';

const COUNTDOWN_INTERVAL_MS = 15_000;

export function RestrictionRow({
  tribeId,
  restriction,
}: {
  tribeId: string;
  restriction: TribeRestriction;
}) {
  const {id, user, reason, expiresAt, createdAt, canLift} = restriction;
  const {liftRestriction, pendingRestrictionId} = useLiftRestriction(tribeId);
  const now = useCurrentTime(expiresAt ? COUNTDOWN_INTERVAL_MS : null);
  const name = getModeratedUserName(user);
  const label = expiresAt ? 'End timeout' : 'Unban';
  return (
    <ListRow
      leading={<Avatar user={getVisibleUser(user)} size={36} />}
      title={isolateBidi(name)}
      subtitle={
        <>
          <Text
            variant="caption"
            color={expiresAt ? 'warningText' : 'dangerText'}>
            {expiresAt
              ? formatTimeoutStatus(expiresAt, now)
              : `Banned on ${formatDate(createdAt)}`}
          </Text>
          {reason ? (
            <Text variant="caption" weight="500" color="textTertiary">
              {reason}
            </Text>
          ) : null}
        </>
      }
      accessory={
        canLift && (
          <TextLink
            label={label}
            aria-label={`${label}, ${name}`}
            disabled={pendingRestrictionId === id}
            onPress={() => liftRestriction(restriction, name)}
          />
        )
      }
    />
  );
}
