import {useCallback, useState} from 'react';

/** State of one sheet that serves every row of a list. `target` outlasts `visible`, for the closing animation. */
export function useSheetTarget<Target>() {
  const [target, setTarget] = useState<Target | null>(null);
  const [visible, setVisible] = useState(false);
  return {
    target,
    sheetProps: {visible, onClose: () => setVisible(false)},
    openSheet: useCallback((nextTarget: Target) => {
      setTarget(nextTarget);
      setVisible(true);
    }, []),
  };
}
