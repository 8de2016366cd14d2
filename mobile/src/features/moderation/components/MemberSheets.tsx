import {
  canModerateRole,
  type MemberTarget,
  type Tribe,
  type TribeMember,
  type TribeRole,
} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {useAccountQuery} from '../../../services';
import {ActionSheet, type SheetAction} from '../../../ui';
import {useLiftRestriction} from '../useLiftRestriction';
import {BanSheet} from './BanSheet';
import {ROLE_CHANGES, RoleSheet} from './RoleSheet';
import {TimeoutSheet} from './TimeoutSheet';

/** A role names the sheet that confirms giving it. */
export type MemberSheetName = 'menu' | 'timeout' | 'ban' | TribeRole;

export interface MemberSelection {
  target: MemberTarget;
  displayName: string;
  /** Missing for a hidden member. */
  userId?: string;
  /** Present when the person was selected in the member list. */
  member?: TribeMember;
  isBanned?: boolean;
}

interface MemberSheetsProps {
  tribe: Tribe;
  selection: MemberSelection;
  openSheet: MemberSheetName | null;
  onChangeSheet(name: MemberSheetName | null): void;
}

const NEXT_ROLES: Record<TribeRole, TribeRole[]> = {
  member: ['moderator'],
  moderator: ['member', 'owner'],
  owner: [],
};

export function MemberSheets({
  tribe,
  selection,
  openSheet,
  onChangeSheet,
}: MemberSheetsProps) {
  const {target, displayName, userId, member, isBanned} = selection;
  const navigation = useAppNavigation();
  const isAdmin = useAccountQuery().data?.role === 'admin';
  const {liftRestriction} = useLiftRestriction(tribe.id);
  const sheetProps = {tribeId: tribe.id, onClose: () => onChangeSheet(null)};
  const nextRoles =
    member && canModerateRole({role: tribe.role, isAdmin}, 'moderator')
      ? NEXT_ROLES[member.role]
      : [];
  const timeout = member?.timeout;

  const profileActions: SheetAction[] = userId
    ? [
        {
          title: 'View profile',
          icon: 'account-outline',
          hasChevron: true,
          onPress: () => navigation.push('Profile', {userId}),
        },
      ]
    : [];
  const hostActions: SheetAction[] = [
    ...nextRoles.map(role => ({
      title: ROLE_CHANGES[role].label,
      icon: ROLE_CHANGES[role].icon,
      onPress: () => onChangeSheet(role),
    })),
    timeout
      ? {
          title: 'End timeout',
          icon: 'timer-off-outline',
          tone: 'warning',
          onPress: () =>
            liftRestriction({id: timeout.id, kind: 'timeout'}, displayName),
        }
      : {
          title: 'Time out',
          subtitle: 'Can read but not post',
          icon: 'timer-outline',
          tone: 'warning',
          hasChevron: true,
          onPress: () => onChangeSheet('timeout'),
        },
    {
      title: 'Remove from tribe',
      icon: 'account-cancel-outline',
      tone: 'danger',
      hasChevron: true,
      onPress: () => onChangeSheet('ban'),
    },
  ];

  return (
    <>
      <ActionSheet
        visible={openSheet === 'menu'}
        title={isolateBidi(displayName)}
        actions={profileActions}
        sections={[
          {
            title: 'Host tools',
            icon: 'shield-star-outline',
            actions: isBanned ? [] : hostActions,
          },
        ]}
        onClose={sheetProps.onClose}
      />
      <TimeoutSheet
        {...sheetProps}
        {...{target, displayName}}
        visible={openSheet === 'timeout'}
      />
      <BanSheet
        {...sheetProps}
        {...{target, displayName}}
        visible={openSheet === 'ban'}
      />
      {member &&
        nextRoles.map(role => (
          <RoleSheet
            key={role}
            {...sheetProps}
            member={member}
            nextRole={role}
            visible={openSheet === role}
          />
        ))}
    </>
  );
}
