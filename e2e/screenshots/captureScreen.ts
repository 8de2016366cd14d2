import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import {setFontScale} from '../harness';
import {waitForText} from '../harness/controls';
import {listAxeViolations, listSmallTargets, listUnwrappedText} from './audits';
import {listLayoutDefects} from './layoutAudit';

const OUTPUT_DIRECTORY =
  process.env.OUTPUT_DIRECTORY ??
  path.join(import.meta.dirname, '../../output/screenshots');
const MAX_CAPTURE_COUNT = 4;

interface Variant {
  colorScheme: 'light' | 'dark';
  viewport: {width: number; height: number};
  fontScale: number;
  audits: ((page: Page) => Promise<string[]>)[];
}

const DEFAULT_DEVICE = {
  colorScheme: 'dark',
  viewport: {width: 390, height: 844},
  fontScale: 1,
} as const;

// `dark` is last, since it restores the settings with which the test continues.
const VARIANTS: Record<string, Variant> = {
  light: {
    ...DEFAULT_DEVICE,
    colorScheme: 'light',
    audits: [
      listAxeViolations,
      listSmallTargets,
      listUnwrappedText,
      listLayoutDefects,
    ],
  },
  large: {...DEFAULT_DEVICE, fontScale: 2, audits: [listLayoutDefects]},
  narrow: {
    ...DEFAULT_DEVICE,
    viewport: {width: 320, height: 640},
    audits: [listSmallTargets, listLayoutDefects],
  },
  dark: {
    ...DEFAULT_DEVICE,
    audits: [page => listAxeViolations(page, ['color-contrast'])],
  },
};

function areVisibleImagesLoaded() {
  return Array.from(document.images).every(image => {
    const {top, left, bottom, right} = image.getBoundingClientRect();
    const isVisible =
      bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isVisible;
  });
}

/** Repeats until two captures match. A spinner never does, hence the limit. */
export async function captureStableImage(page: Page) {
  await page.waitForFunction(areVisibleImagesLoaded);
  let previousImage: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const image = await page.screenshot({animations: 'disabled'});
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

export async function saveImage(fileName: string, image: Buffer) {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), image);
}

async function applyVariant(page: Page, variant: Variant) {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
  await setFontScale(page, variant.fontScale);
}

/**
 * Writes `<name>-<variant>.png` for each of `VARIANTS`. Audit findings fail the
 * test after it has run to its end.
 */
export async function captureScreen(page: Page, name: string) {
  const findings: string[] = [];
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    const fileName = `${name}-${variantName}`;
    await applyVariant(page, variant);
    await saveImage(`${fileName}.png`, await captureStableImage(page));
    for (const runAudit of variant.audits) {
      const auditFindings = await runAudit(page);
      findings.push(...auditFindings.map(finding => `${fileName}: ${finding}`));
    }
  }
  expect.soft([...new Set(findings)], `audit of screen ${name}`).toEqual([]);
}

export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await waitForText(page, text);
  await captureScreen(page, name);
}
