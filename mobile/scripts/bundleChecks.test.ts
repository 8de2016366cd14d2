import {expect, test} from 'vitest';
import {
  assertModulesAreLinked,
  assertOnlyProductionSources,
} from './bundleChecks.mts';

test('names the file when a bundle contains code from dev/', () => {
  expect(() =>
    assertOnlyProductionSources(['/mobile/index.js', '/dev/src/main.ts']),
  ).toThrow('/dev/src/main.ts');
});

test('names only the bundled packages whose native code is not linked', () => {
  const sourcePaths = ['axios', 'expo-image', 'react-native-keychain'].map(
    name => `/node_modules/${name}/index.js`,
  );

  expect(() =>
    assertModulesAreLinked('android', sourcePaths, ['expo-image']),
  ).toThrow(/did not find: react-native-keychain$/m);
});
