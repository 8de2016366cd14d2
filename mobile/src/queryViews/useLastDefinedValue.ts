import {replaceEqualDeep} from '@tanstack/react-query';
import {useState} from 'react';

/** Keeps a query's data through a cache reset, so that a form or an open sheet stays mounted with its input. */
export function useLastDefinedValue<Value>(value: Value | undefined) {
  const [lastValue, setLastValue] = useState(value);
  // Compared by content, since a caller may build an equal object on every render.
  if (value !== undefined && replaceEqualDeep(lastValue, value) !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
