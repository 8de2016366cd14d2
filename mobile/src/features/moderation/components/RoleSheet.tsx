import type {TribeMember, TribeRole} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {MutationSheet} from '../../../queryViews';
import type {SheetProps} from '../../../ui';
import {useSetMemberRoleMutation} from '../queries';

export const ROLE_CHANGES = {
  moderator: {
    label: 'Make moderator',
    icon: 'shield-outline',
    roleName: 'a moderator',
    message:
      'Moderators review reports, remove messages, time out and ban members, and change the posting rules.',
  },
  member: {
    label: 'Remove as moderator',
    icon: 'shield-off-outline',
    roleName: 'a regular member',
    message: 'They stay in the tribe and lose the host tools.',
  },
  owner: {
    label: 'Make host',
    icon: 'shield-star-outline',
    roleName: 'the host',
    message:
      'The current host becomes a moderator. Only the new host can hand the tribe back.',
  },
} as const;

interface RoleSheetProps extends SheetProps {
  tribeId: string;
  member: TribeMember;
  nextRole: TribeRole;
}

export function RoleSheet({
  tribeId,
  member,
  nextRole,
  ...sheetProps
}: RoleSheetProps) {
  const mutation = useSetMemberRoleMutation(tribeId, member.userId);
  const {label, roleName, message} = ROLE_CHANGES[nextRole];
  const name = isolateBidi(member.displayName);
  return (
    <MutationSheet
      {...sheetProps}
      title={`Make ${name} ${roleName}?`}
      message={message}
      confirmLabel={label}
      successMessage={`${name} is now ${roleName}`}
      onConfirm={() => mutation.mutateAsync(nextRole)}
    />
  );
}
