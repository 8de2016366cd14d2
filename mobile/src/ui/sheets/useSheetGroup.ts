import {useState} from 'react';

/** State of several named sheets, of which at most one is open. */
export function useSheetGroup<Name extends string>() {
  const [visibleSheet, setVisibleSheet] = useState<Name | null>(null);
  const openSheet: (name: Name) => void = setVisibleSheet;
  const closeSheet = () => setVisibleSheet(null);
  return {
    visibleSheet,
    openSheet,
    closeSheet,
    getSheetProps: (name: Name) => ({
      visible: visibleSheet === name,
      onClose: closeSheet,
    }),
  };
}
