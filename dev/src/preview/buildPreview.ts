import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {build} from 'vite';
import {PREVIEW_BUILD_DIRECTORY, PREVIEW_ROOT} from './previewServer';

const INPUT_PATHS = [
  '../contract/src',
  '../mobile/src',
  '../package-lock.json',
  'index.html',
  'src/browser',
  'vite.config.ts',
];

function listFiles(inputPath: string): string[] {
  return statSync(inputPath).isDirectory()
    ? readdirSync(inputPath).flatMap(name =>
        listFiles(path.join(inputPath, name)),
      )
    : [inputPath];
}

function hashInputs() {
  const hash = createHash('sha256');
  const filePaths = INPUT_PATHS.flatMap(inputPath =>
    listFiles(path.join(PREVIEW_ROOT, inputPath)),
  );
  for (const filePath of filePaths.filter(
    name => !/\.test\.tsx?$|\.tsbuildinfo$/.test(name),
  )) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Makes a production build of the preview, unless the last one is current. */
export async function buildPreview() {
  const markerPath = path.join(PREVIEW_BUILD_DIRECTORY, `.${hashInputs()}`);
  if (!existsSync(markerPath)) {
    await build({root: PREVIEW_ROOT, logLevel: 'error'});
    writeFileSync(markerPath, '');
  }
}
