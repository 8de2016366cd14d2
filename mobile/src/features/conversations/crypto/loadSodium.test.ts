import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {expect, test, vi} from 'vitest';
import {decryptPayload} from './envelope';
import {loadSodium} from './loadSodium';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../..');
const sodium = await loadSodium();

test("loads only names that libsodium's native build exports", () => {
  const nativePath = createRequire(import.meta.url).resolve(
    'react-native-libsodium/lib/commonjs/lib.native.js',
  );
  const exportMatches = readFileSync(nativePath, 'utf8').matchAll(
    /exports(?:\.|, ")(\w+)/g,
  );

  expect(Array.from(exportMatches, match => match[1])).toEqual(
    expect.arrayContaining(Object.keys(sodium)),
  );
});

test('imports libsodium in one module, by name', () => {
  const sources = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => /(?<!\.test)\.tsx?$/.test(name))
    .map(name => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'));

  expect(
    sources.join().match(/import [^;]+ from '[^']*libsodium[^']*'/g),
  ).toEqual([expect.stringMatching(/^import \{/)]);
});

test('passes no ciphertext shorter than its overhead to libsodium', () => {
  const openSealedBox = vi.spyOn(sodium, 'crypto_box_seal_open');

  expect(
    decryptPayload(
      sodium,
      sodium.crypto_box_keypair(),
      Buffer.alloc(119).toString('base64'),
    ),
  ).toBeNull();
  expect(openSealedBox).not.toHaveBeenCalled();
});
