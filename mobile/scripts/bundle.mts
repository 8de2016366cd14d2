// Builds the production bundle of each platform as Hermes bytecode, in output/.
import {execFileSync} from 'node:child_process';
import {readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {
  assertModulesAreLinked,
  assertOnlyProductionSources,
  type NativePlatform,
} from './bundleChecks.mts';

const PLATFORMS: NativePlatform[] = ['ios', 'android'];

const HERMES_COMPILER_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const {resolve: resolveModule} = createRequire(import.meta.url);
const projectDirectory = path.resolve(import.meta.dirname, '..');

function runExpoTool(toolName: 'cli' | 'autolinking', args: string[]) {
  return execFileSync(
    process.execPath,
    [resolveModule(`expo/bin/${toolName}`), ...args],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      stdio: toolName === 'cli' ? 'inherit' : 'pipe',
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
}

function listLinkedPackages(platform: NativePlatform): string[] {
  const readConfig = (command: string) =>
    JSON.parse(
      runExpoTool('autolinking', [command, '--json', `--platform=${platform}`]),
    );
  const expoModules: {packageName: string}[] = readConfig('resolve').modules;
  return [
    ...expoModules.map(module => module.packageName),
    ...Object.keys(readConfig('react-native-config').dependencies),
  ];
}

/** Returns the paths of the bundled modules. */
function buildJavaScript(
  platform: NativePlatform,
  bundlePath: string,
): string[] {
  runExpoTool('cli', [
    'export:embed',
    `--platform=${platform}`,
    ...['--dev', 'false', '--minify', 'false'],
    `--entry-file=${path.join(projectDirectory, 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

function compileBytecode(bundlePath: string, bytecodePath: string) {
  const compilerPath = resolveModule(
    `hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`,
  );
  execFileSync(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(projectDirectory, 'output', platform);
  const bundlePath = path.join(outputDirectory, 'main.js');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});

  const sourcePaths = buildJavaScript(platform, bundlePath);
  assertOnlyProductionSources(sourcePaths);
  assertModulesAreLinked(platform, sourcePaths, listLinkedPackages(platform));
  compileBytecode(bundlePath, bytecodePath);

  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${sizeMegabytes} MB of bytecode in ${bytecodePath}`,
  );
}
