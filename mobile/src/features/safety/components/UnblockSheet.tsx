import type {UserSummary} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {getErrorMessage} from '../../../services';
import {ConfirmSheet, useToast, type SheetProps} from '../../../ui';
import {useBlockMutation} from '../queries';

export function UnblockSheet({
  person,
  ...sheetProps
}: Omit<SheetProps, 'onClosed'> & {person: UserSummary}) {
  const {showToast} = useToast();
  const name = isolateBidi(person.displayName);
  const unblock = useBlockMutation('unblockUser', () => {
    sheetProps.onClose();
    showToast(`You unblocked ${name}`);
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Unblock ${name}?`}
      message="You may see each other again at events and in tribes. An earlier connection isn't restored, and we won't tell them."
      confirmLabel={unblock.error ? 'Retry' : 'Unblock'}
      busy={unblock.isPending}
      error={unblock.error && getErrorMessage(unblock.error)}
      onConfirm={() => unblock.mutate(person.userId)}
      onClosed={unblock.reset}
    />
  );
}
