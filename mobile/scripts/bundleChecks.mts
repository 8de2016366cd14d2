import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';

export type NativePlatform = 'ios' | 'android';

const workspaceDirectory = path.resolve(import.meta.dirname, '../..');

const NATIVE_SOURCE_DIRECTORIES = {ios: ['ios', 'apple'], android: ['android']};

/** `sourcePaths` start at the workspace root, such as `/mobile/index.js`. */
export function assertOnlyProductionSources(sourcePaths: string[]) {
  assert(
    sourcePaths.includes('/mobile/index.js'),
    'the bundle lacks /mobile/index.js',
  );
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    /^\/(bench|dev|e2e|server|mobile\/test|node_modules\/react-native-web)\/|\.test\.tsx?$/.test(
      sourcePath,
    ),
  );
  assert.equal(
    forbiddenPaths.length,
    0,
    `the bundle contains non-production code: ${forbiddenPaths.join(', ')}`,
  );
}

/** Fails when the bundle imports a package whose native code is not linked. */
export function assertModulesAreLinked(
  platform: NativePlatform,
  sourcePaths: string[],
  linkedPackages: string[],
) {
  const packageDirectories = new Set(
    sourcePaths.flatMap(
      sourcePath =>
        sourcePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
    ),
  );
  const unlinkedPackages = [...packageDirectories]
    .filter(directory =>
      NATIVE_SOURCE_DIRECTORIES[platform].some(name =>
        existsSync(path.join(workspaceDirectory, directory, name)),
      ),
    )
    .map(directory => directory.replace(/^.*node_modules\//, ''))
    // Firebase is linked, and loaded, only when its configuration file exists.
    .filter(name => !name.startsWith('@react-native-firebase/'))
    .filter(name => !linkedPackages.includes(name));
  assert.equal(
    unlinkedPackages.length,
    0,
    `autolinking for ${platform} did not find: ${unlinkedPackages.join(', ')}`,
  );
}
