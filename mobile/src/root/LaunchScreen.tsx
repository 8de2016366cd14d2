import {AppMark, Screen, Stack} from '../ui';

/** Continues the native launch screen while the session and its cache are read. */
export function LaunchScreen() {
  return (
    <Screen edges={[]}>
      <Stack flex={1} align="center" justify="center">
        <AppMark size={96} />
      </Stack>
    </Screen>
  );
}
