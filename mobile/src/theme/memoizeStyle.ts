import {StyleSheet, type TextStyle} from 'react-native';

/** Returns a function that creates each distinct style once. Nothing is evicted, so each argument must have few possible values. */
export function memoizeStyle<
  Args extends (string | number | undefined)[],
  Style extends TextStyle,
>(createStyle: (...args: Args) => Style) {
  const stylesByKey = new Map<string, Style>();
  return function getStyle(...args: Args) {
    const key = args.join();
    let style = stylesByKey.get(key);
    if (!style) {
      style = StyleSheet.create({style: createStyle(...args)}).style;
      stylesByKey.set(key, style);
    }
    return style;
  };
}
