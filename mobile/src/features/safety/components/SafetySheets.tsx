import type {UserSummary} from '@samewhere/contract';
import {BlockSheet} from './BlockSheet';
import {ReportSheet} from './ReportSheet';

export type SafetySheetName = 'block' | 'report';

interface SafetySheetsProps {
  visibleSheet: SafetySheetName | null;
  person: UserSummary;
  onClose(): void;
  onBlocked?(): void;
}

export function SafetySheets({
  visibleSheet,
  person,
  onClose,
  onBlocked,
}: SafetySheetsProps) {
  return (
    <>
      <BlockSheet
        visible={visibleSheet === 'block'}
        person={person}
        onClose={onClose}
        onBlocked={onBlocked}
      />
      <ReportSheet
        visible={visibleSheet === 'report'}
        targetType="user"
        targetId={person.userId}
        targetName={person.displayName}
        onClose={onClose}
      />
    </>
  );
}
