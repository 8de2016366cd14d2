import type {ReviewItem, Tribe, TribeMember} from '@samewhere/contract';
import {useState} from 'react';
import {
  MemberSheets,
  type MemberSelection,
  type MemberSheetName,
} from './components/MemberSheets';
import {getModeratedUserName, getVisibleUser} from './moderationText';

/** The host tools for one person at a time. Render `memberSheets` outside the list, so that they outlive a row. */
export function useMemberActions(tribe: Tribe | undefined) {
  const [selection, setSelection] = useState<MemberSelection | null>(null);
  const [openSheet, setOpenSheet] = useState<MemberSheetName | null>(null);

  function openMemberMenu(member: TribeMember) {
    const {userId, displayName} = member;
    setSelection({target: {userId}, displayName, userId, member});
    setOpenSheet('menu');
  }

  function openAuthorSheet(
    {messageId, author, authorRestriction}: ReviewItem,
    sheetName: 'menu' | 'timeout',
  ) {
    setSelection({
      target: {messageId},
      displayName: getModeratedUserName(author),
      userId: getVisibleUser(author)?.userId,
      isBanned: authorRestriction === 'ban',
    });
    setOpenSheet(sheetName);
  }

  return {
    openMemberMenu,
    openAuthorSheet,
    memberSheets: tribe && selection && (
      <MemberSheets
        tribe={tribe}
        selection={selection}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
      />
    ),
  };
}
