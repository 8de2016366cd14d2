import {useSyncExternalStore} from 'react';
import {emitSystemEvent, subscribeToSystemEvent} from '../systemEvents';

const STORAGE_KEY = 'fontScale';

// Cached, since every Text reads it on every render.
let fontScale = Number(sessionStorage.getItem(STORAGE_KEY) ?? 1);
const listeners = new Set<() => void>();

subscribeToSystemEvent('system:fontScale', nextFontScale => {
  fontScale = nextFontScale;
  sessionStorage.setItem(STORAGE_KEY, String(fontScale));
  listeners.forEach(listener => listener());
});

export const getFontScale = () => fontScale;

export function subscribeToFontScale(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The text size of a phone's accessibility settings; 1 is the default size. */
export function useFontScale() {
  return useSyncExternalStore(subscribeToFontScale, getFontScale);
}

export function setFontScale(nextFontScale: number) {
  emitSystemEvent('system:fontScale', nextFontScale);
}
