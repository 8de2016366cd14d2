import type {Mode} from '@samewhere/contract';
import {useState} from 'react';
import {getErrorMessage, useOwnProfile} from '../../../services';
import {useUpdateProfileSettingsMutation} from '../../settings/queries';

/** The mode being browsed, and the question asked before a disabled mode is turned on. */
export function useExploreMode() {
  const profile = useOwnProfile();
  const switchMutation = useUpdateProfileSettingsMutation();
  const optInMutation = useUpdateProfileSettingsMutation();
  const [optInMode, setOptInMode] = useState<Mode | null>(null);

  // The profile changes optimistically, but the server refuses to list a mode until it has stored the opt-in.
  const isModeEnabled = (mode: Mode) =>
    profile.modes[mode] &&
    !(optInMutation.isPending && optInMutation.variables.activeMode === mode);

  // A switch that could not be saved still applies, so that both cached stacks are readable offline.
  const [unsavedMode, setUnsavedMode] = useState<Mode | null>(null);

  function selectMode(activeMode: Mode) {
    if (profile.modes[activeMode]) {
      setUnsavedMode(activeMode);
      // The other stack is drawn before the request is built.
      setTimeout(() =>
        switchMutation.mutate(
          {activeMode},
          {onSuccess: () => setUnsavedMode(null)},
        ),
      );
    } else {
      optInMutation.reset();
      setOptInMode(activeMode);
    }
  }

  function enableMode(activeMode: Mode) {
    setUnsavedMode(null);
    optInMutation.mutate(
      {activeMode, modes: {[activeMode]: true}},
      {onSuccess: () => setOptInMode(null)},
    );
  }

  return {
    mode:
      unsavedMode && profile.modes[unsavedMode]
        ? unsavedMode
        : profile.activeMode,
    isModeEnabled,
    selectMode,
    getOptInSheetProps: (mode: Mode) => ({
      visible: optInMode === mode,
      busy: optInMutation.isPending,
      error: optInMutation.error && getErrorMessage(optInMutation.error),
      onConfirm: () => enableMode(mode),
      onClose: () => setOptInMode(null),
    }),
  };
}
