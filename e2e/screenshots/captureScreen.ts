import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import {listAxeViolations, listSmallTargets, listUnwrappedText} from './audits';

const OUTPUT_DIRECTORY =
  process.env.OUTPUT_DIRECTORY ??
  path.join(import.meta.dirname, '../../output/screenshots');
const NARROW_VIEWPORT = {width: 320, height: 640};
const MAX_CAPTURE_COUNT = 6;

function areVisibleImagesLoaded() {
  return Array.from(document.images).every(image => {
    const {top, left, bottom, right} = image.getBoundingClientRect();
    const isVisible =
      bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isVisible;
  });
}

/** Repeats until two captures match. A spinner never does, hence the limit. */
async function captureStableImage(page: Page) {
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

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForFunction(areVisibleImagesLoaded);
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    await captureStableImage(page),
  );
}

/**
 * Writes `<name>-dark.png` and `<name>-light.png`, and with `narrow` also
 * `<name>-320.png`. Audit findings fail the test after it has run to its end.
 */
export async function captureScreen(
  page: Page,
  name: string,
  {narrow = false} = {},
) {
  const findings: string[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await saveScreenshot(page, `${name}-${colorScheme}`);
    findings.push(...(await listAxeViolations(page)));
  }
  findings.push(
    ...(await listSmallTargets(page)),
    ...(await listUnwrappedText(page)),
  );

  const originalViewport = page.viewportSize();
  if (narrow && originalViewport) {
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveScreenshot(page, `${name}-${NARROW_VIEWPORT.width}`);
    await page.setViewportSize(originalViewport);
  }
  expect.soft([...new Set(findings)], `audit of screen ${name}`).toEqual([]);
}
