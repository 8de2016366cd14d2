import {
  messageContentSchema,
  type Mode,
  type SharedEvent,
} from '@samewhere/contract';
import {useState} from 'react';
import {listOpeners} from './listOpeners';

const VISIBLE_OPENER_COUNT = 3;

export type OpenerDraft = ReturnType<typeof useOpenerDraft>;

/** Three openers at a time; `showMoreOpeners` cycles through the rest. */
export function useOpenerSuggestions(
  mode: Mode,
  sharedEvent: SharedEvent | null,
) {
  const [offset, setOffset] = useState(0);
  const allOpeners = listOpeners(mode, sharedEvent);
  const startIndex = offset % allOpeners.length;
  return {
    openers: [...allOpeners, ...allOpeners].slice(
      startIndex,
      startIndex + VISIBLE_OPENER_COUNT,
    ),
    defaultOpener: allOpeners[0] ?? '',
    showMoreOpeners: () => setOffset(offset + VISIBLE_OPENER_COUNT),
  };
}

/** The state of an OpenerPicker. Each opener keeps its own edits, so that trying another loses nothing. */
export function useOpenerDraft(mode: Mode, sharedEvent: SharedEvent | null) {
  const {defaultOpener, ...suggestions} = useOpenerSuggestions(
    mode,
    sharedEvent,
  );
  const [selectedOpener = defaultOpener, selectOpener] = useState<string>();
  const [editsByOpener, setEditsByOpener] = useState<Record<string, string>>(
    {},
  );
  const text = editsByOpener[selectedOpener] ?? selectedOpener;
  return {
    ...suggestions,
    selectedOpener,
    selectOpener,
    text,
    setText: (editedText: string) =>
      setEditsByOpener({...editsByOpener, [selectedOpener]: editedText}),
    /** Null while the text is empty or too long. */
    content: messageContentSchema.safeParse({text}).data ?? null,
  };
}
