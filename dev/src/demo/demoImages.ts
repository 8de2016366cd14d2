import {readFile} from 'node:fs/promises';
import path from 'node:path';

export type CoverName =
  | 'clay'
  | 'comedy'
  | 'disco'
  | 'dusk'
  | 'hike'
  | 'jazz'
  | 'market'
  | 'sea'
  | 'talk'
  | 'tiles'
  | 'track'
  | 'vinyl';

export type DemoImageName = `covers/${string}` | `portraits/${string}`;

/** Reads a JPEG from `assets`, such as `covers/jazz` or `portraits/ines`. */
export function readDemoImage(name: DemoImageName) {
  return readFile(path.join(import.meta.dirname, 'assets', `${name}.jpg`));
}
