import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import type {EventDetails} from '@samewhere/contract';
import {useEffect, useState} from 'react';
import {useAppNavigation} from '../../../navigation/types';
import {useToast} from '../../../ui';
import type {EventFormState} from './useEventForm';

function describeSavedEvent({status, edit}: EventDetails) {
  if (status === 'pending') {
    return 'Sent for review';
  }
  return edit ? 'Saved. Some changes wait for review.' : 'Changes saved';
}

/**
 * Every way back (the header button, Android's back button, the iOS swipe) goes back one step, and asks
 * before leaving unsaved changes. The form closes once the event is saved.
 */
export function useFormExit(
  {stepIndex, goToStep, hasUnsavedChanges, savedEvent}: EventFormState,
  isEditing: boolean,
) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const {showToast} = useToast();
  const [exitStatus, setExitStatus] = useState<
    'idle' | 'confirming' | 'confirmed'
  >('idle');
  const isConfirmed = exitStatus === 'confirmed';

  usePreventRemove(
    !savedEvent && !isConfirmed && (stepIndex > 0 || hasUnsavedChanges),
    () =>
      stepIndex > 0 ? goToStep(stepIndex - 1) : setExitStatus('confirming'),
  );

  useEffect(() => {
    // A link or a notification can cover the form while it saves.
    if (!isFocused) {
      return;
    }
    if (savedEvent) {
      showToast(describeSavedEvent(savedEvent));
    }
    if (savedEvent && !isEditing) {
      navigation.replace('EventDetail', {eventId: savedEvent.id});
    } else if (savedEvent || isConfirmed) {
      navigation.goBack();
    }
  }, [isFocused, savedEvent, isConfirmed, isEditing, navigation, showToast]);

  return {
    isConfirming: exitStatus === 'confirming',
    cancelExit: () => setExitStatus('idle'),
    confirmExit: () => setExitStatus('confirmed'),
  };
}
