import {
  canModerateRole,
  type Tribe,
  type TribeMember,
} from '@samewhere/contract';
import {formatRelativeTime} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {useAccountQuery} from '../../../services';
import {IconButton, PersonRow, Tag} from '../../../ui';
import {formatTimeoutStatus} from '../../moderation/moderationText';

interface MemberRowProps {
  member: TribeMember;
  viewerRole: Tribe['role'];
  onManage(member: TribeMember): void;
}

const ROLE_TAGS = {
  owner: <Tag label="Host" icon="shield-star-outline" tone="warning" />,
  moderator: <Tag label="Moderator" icon="shield-outline" tone="accent" />,
  member: null,
};

export function MemberRow({member, viewerRole, onManage}: MemberRowProps) {
  const navigation = useAppNavigation();
  const account = useAccountQuery().data;
  const {userId, role, timeout} = member;
  const isViewer = userId === account?.id;
  const canManage =
    !isViewer &&
    canModerateRole(
      {role: viewerRole, isAdmin: account?.role === 'admin'},
      role,
    );
  const membershipText = isViewer
    ? 'You'
    : `Joined ${formatRelativeTime(member.joinedAt)}`;
  return (
    <PersonRow
      compact
      user={member}
      subtitle={
        timeout ? formatTimeoutStatus(timeout.expiresAt) : membershipText
      }
      subtitleColor={timeout ? 'warningText' : undefined}
      onPress={
        isViewer ? undefined : () => navigation.push('Profile', {userId})
      }
      trailing={
        <>
          {ROLE_TAGS[role]}
          {canManage && (
            <IconButton
              icon="dots-horizontal"
              variant="plain"
              label={`Manage ${member.displayName}`}
              onPress={() => onManage(member)}
            />
          )}
        </>
      }
    />
  );
}
