import {ActionSheet, type SheetProps} from '../../../ui';

interface KeepDraftSheetProps extends SheetProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function KeepDraftSheet({
  onKeep,
  onDiscard,
  ...sheetProps
}: KeepDraftSheetProps) {
  return (
    <ActionSheet
      {...sheetProps}
      title="Keep your draft?"
      subtitle="It stays on this phone until you come back to it."
      actions={[
        {
          title: 'Keep draft',
          icon: 'content-save-outline',
          tone: 'accent',
          onPress: onKeep,
        },
        {
          title: 'Discard',
          icon: 'trash-can-outline',
          tone: 'danger',
          onPress: onDiscard,
        },
      ]}
    />
  );
}
