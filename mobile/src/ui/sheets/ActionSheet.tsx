import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '../../theme';
import {SectionHeader} from '../labels/SectionHeader';
import {GroupedCard} from '../lists/GroupedCard';
import {ListRow, type ListRowProps} from '../lists/ListRow';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {useDeferredSheetAction} from './useDeferredSheetAction';

export interface SheetAction extends Pick<
  ListRowProps,
  | 'subtitle'
  | 'icon'
  | 'tone'
  | 'value'
  | 'badgeCount'
  | 'hasChevron'
  | 'disabled'
> {
  title: string;
  onPress: () => void;
}

interface SheetActionSection {
  title: string;
  icon?: IconName;
  actions: readonly SheetAction[];
}

interface ActionSheetProps extends BottomSheetProps {
  actions: readonly SheetAction[];
  /** Titled groups below `actions`, such as "Host tools". An empty one is omitted. */
  sections?: readonly SheetActionSection[];
}

/** A menu of rows below `children`. The chosen action runs after the sheet has closed, so keep the sheet mounted. */
export function ActionSheet({
  actions,
  sections = [],
  children,
  ...sheetProps
}: ActionSheetProps) {
  const {closeAndRun, handleClosed} = useDeferredSheetAction(sheetProps);
  const renderRow = (action: SheetAction) => (
    <ListRow
      key={action.title}
      {...action}
      onPress={() => closeAndRun(action.onPress)}
    />
  );
  return (
    <BottomSheet
      label={sheetProps.title ?? 'Options'}
      {...sheetProps}
      onClosed={handleClosed}>
      {children}
      {actions.length > 0 && (
        <GroupedCard>{actions.map(renderRow)}</GroupedCard>
      )}
      {sections
        .filter(section => section.actions.length > 0)
        .map(section => (
          <Fragment key={section.title}>
            <SectionHeader
              title={section.title}
              icon={section.icon}
              style={styles.sectionHeader}
            />
            <GroupedCard>{section.actions.map(renderRow)}</GroupedCard>
          </Fragment>
        ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {minHeight: 0, marginTop: 2, marginBottom: -4},
});
