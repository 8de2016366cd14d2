import {useEffect, useRef, useState} from 'react';
import type {z} from 'zod';
import {readJsonItem, useAccountSession} from '../services';

/** Reads a form's draft once: `undefined` while loading, then the draft or null. `schema` must be a constant. */
export function useStoredDraft<Draft>(key: string, schema: z.ZodType<Draft>) {
  const {durableStorage} = useAccountSession();
  const [draft, setDraft] = useState<Draft | null>();
  useEffect(() => {
    readJsonItem(durableStorage, key, schema).then(setDraft, () =>
      setDraft(null),
    );
  }, [durableStorage, key, schema]);
  return draft;
}

/** Stores `draft` whenever it changes. Returns a function that deletes it and ends the saving. */
export function useDraftAutosave(key: string, draft: unknown) {
  const {durableStorage} = useAccountSession();
  const isDeletedRef = useRef(false);
  const json = JSON.stringify(draft);
  useEffect(() => {
    if (!isDeletedRef.current) {
      void durableStorage.setItem(key, json);
    }
  }, [durableStorage, key, json]);

  return function deleteDraft() {
    isDeletedRef.current = true;
    return durableStorage.removeItem(key);
  };
}
