import type {UserSummary} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {MutationSheet} from '../../../queryViews';
import type {SheetProps} from '../../../ui';
import {useBlockMutation} from '../queries';

export function UnblockSheet({
  person,
  ...sheetProps
}: Omit<SheetProps, 'onClosed'> & {person: UserSummary}) {
  const name = isolateBidi(person.displayName);
  const unblock = useBlockMutation('unblockUser');

  return (
    <MutationSheet
      {...sheetProps}
      title={`Unblock ${name}?`}
      message="You may see each other again at events and in tribes. An earlier connection isn't restored, and we won't tell them."
      confirmLabel="Unblock"
      successMessage={`You unblocked ${name}`}
      onConfirm={() => unblock.mutateAsync(person.userId)}
    />
  );
}
