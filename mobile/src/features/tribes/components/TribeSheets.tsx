import type {Tribe} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {MutationSheet} from '../../../queryViews';
import {ReportSheet} from '../../safety/components/ReportSheet';
import {useCloseTribeMutation, useLeaveTribeMutation} from '../queries';
import {describeLeaveConsequences} from '../tribeText';

export type TribeSheetName = 'leave' | 'close' | 'report';

interface TribeSheetsProps {
  tribe: Tribe;
  openSheet: TribeSheetName | null;
  onClose(): void;
}

export function TribeSheets({tribe, openSheet, onClose}: TribeSheetsProps) {
  const navigation = useAppNavigation();
  const leaveMutation = useLeaveTribeMutation(tribe.id);
  const closeMutation = useCloseTribeMutation(tribe.id);
  const name = isolateBidi(tribe.name);
  return (
    <>
      <MutationSheet
        visible={openSheet === 'leave'}
        destructive
        title={`Leave ${name}?`}
        message={describeLeaveConsequences(tribe)}
        confirmLabel="Leave"
        successMessage={`You left ${name}`}
        onConfirm={leaveMutation.mutateAsync}
        onClose={onClose}
        onCompleted={() => navigation.popTo('Tabs', {screen: 'Tribes'})}
      />
      <MutationSheet
        visible={openSheet === 'close'}
        destructive
        title={`Close ${name}?`}
        message="Members can still read the chat, but nobody can post or join. This can't be undone."
        confirmLabel="Close for everyone"
        successMessage="Tribe closed"
        onConfirm={closeMutation.mutateAsync}
        onClose={onClose}
      />
      <ReportSheet
        visible={openSheet === 'report'}
        targetType="tribe"
        targetId={tribe.id}
        targetName={tribe.name}
        onClose={onClose}
      />
    </>
  );
}
