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

const ROLE_SUBTITLES = {
  owner: {
    subtitle: 'Host',
    subtitleIcon: 'shield-star-outline',
    subtitleColor: 'warningText',
  },
  moderator: {
    subtitle: 'Moderator',
    subtitleIcon: 'shield-outline',
    subtitleColor: 'accentText',
  },
} as const;

function getSubtitleProps({role, joinedAt, timeout}: TribeMember) {
  if (timeout) {
    return {
      subtitle: formatTimeoutStatus(timeout.expiresAt),
      subtitleIcon: 'timer-outline',
      subtitleColor: 'warningText',
    } as const;
  }
  return role === 'member'
    ? {subtitle: `Joined ${formatRelativeTime(joinedAt)}`}
    : ROLE_SUBTITLES[role];
}

export function MemberRow({member, viewerRole, onManage}: MemberRowProps) {
  const navigation = useAppNavigation();
  const account = useAccountQuery().data;
  const {userId, role} = member;
  const isViewer = userId === account?.id;
  const canManage =
    !isViewer &&
    canModerateRole(
      {role: viewerRole, isAdmin: account?.role === 'admin'},
      role,
    );
  return (
    <PersonRow
      compact
      user={member}
      {...getSubtitleProps(member)}
      onPress={
        isViewer ? undefined : () => navigation.push('Profile', {userId})
      }
      hasChevron={!isViewer && !canManage}
      trailing={
        canManage ? (
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={`Manage ${member.displayName}`}
            onPress={() => onManage(member)}
          />
        ) : (
          isViewer && <Tag label="You" />
        )
      }
    />
  );
}
