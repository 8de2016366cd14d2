import {
  createContext,
  useContext,
  useDeferredValue,
  type ReactNode,
} from 'react';

const IsFocusableContext = createContext(true);

export const useIsFocusable = () => useContext(IsFocusableContext);

interface FocusScopeProps {
  isFocusable: boolean;
  children: ReactNode;
}

/** Keeps keyboard focus out of covered content. The controls render in the background, so revealing them does not wait. */
export function FocusScope({isFocusable, children}: FocusScopeProps) {
  const value = useDeferredValue(useIsFocusable() && isFocusable);
  return <IsFocusableContext value={value}>{children}</IsFocusableContext>;
}
