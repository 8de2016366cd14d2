import type {UserSummary} from '@samewhere/contract';
import {useState} from 'react';
import {useAppNavigation} from '../../../navigation/types';
import {ActionSheet, type SheetProps} from '../../../ui';
import {
  SafetySheets,
  type SafetySheetName,
} from '../../safety/components/SafetySheets';

export function CardOptionsSheet({
  person,
  ...sheetProps
}: SheetProps & {person: UserSummary}) {
  const navigation = useAppNavigation();
  const [safetySheet, setSafetySheet] = useState<SafetySheetName | null>(null);
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={person.displayName}
        actions={[
          {
            title: 'View profile',
            icon: 'account-circle-outline',
            onPress: () =>
              navigation.navigate('Profile', {userId: person.userId}),
          },
          {
            title: 'Report',
            icon: 'flag-outline',
            onPress: () => setSafetySheet('report'),
          },
          {
            title: 'Block',
            icon: 'cancel',
            tone: 'danger',
            onPress: () => setSafetySheet('block'),
          },
        ]}
      />
      <SafetySheets
        visibleSheet={safetySheet}
        person={person}
        onClose={() => setSafetySheet(null)}
      />
    </>
  );
}
