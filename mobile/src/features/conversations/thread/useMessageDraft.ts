import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useDebouncedValue} from '../../../services';
import {useToast} from '../../../ui';
import {useMessagingEngine, usePeerField} from '../MessagingProvider';
import {STORAGE_FAILURE_MESSAGE} from '../useLocalWrite';

const SAVE_DELAY_MS = 800;

export type MessageDraft = ReturnType<typeof useMessageDraft>;

/** The composer's text, which is stored encrypted after a pause in typing and on leaving. */
export function useMessageDraft(peerId: string) {
  const engine = useMessagingEngine();
  const {showToast} = useToast();
  const storedText = usePeerField(peerId, 'draft');
  const [editedText, setText] = useState<string>();
  const settledText = useDebouncedValue(editedText, SAVE_DELAY_MS);

  const saveDraft = useEffectEvent(() => {
    if (editedText !== undefined) {
      engine.saveDraft(peerId, editedText);
    }
  });
  useEffect(() => () => saveDraft(), [settledText]);

  const appendText = useCallback(
    (addedText: string) =>
      setText((text = storedText) =>
        `${text.trimEnd()} ${addedText}`.trimStart(),
      ),
    [storedText],
  );

  function sendText(text: string) {
    setText('');
    engine.sendMessage(peerId, {text}).catch(() => {
      appendText(text);
      showToast(STORAGE_FAILURE_MESSAGE, {tone: 'danger'});
    });
    engine.saveDraft(peerId, '');
  }

  return {text: editedText ?? storedText, setText, appendText, sendText};
}
