import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import type {AppNotification} from '@samewhere/contract';
import {MEDIA_ACCESS_DENIED_KEY} from '@samewhere/dev/browser/standIns/mediaAccess';
import type {SystemEvents} from '@samewhere/dev/browser/systemEvents';
import {createPhotoFile} from '@samewhere/server/test/mediaFiles';

/** Presses `trigger`, which opens the media picker, and picks `files`. */
export async function pickFiles(
  trigger: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Like `pickFiles`, with one generated JPEG. */
export async function pickPhoto(trigger: Locator) {
  const buffer = await createPhotoFile();
  await pickFiles(trigger, {name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}

/** Presses `trigger`, which opens the picker, and confirms `2000-05-10` or `18:30`. */
export async function pickDateTime(trigger: Locator, value: string) {
  await trigger.click();
  const input = trigger.page().getByTestId('date-time-input');
  await input.fill(value);
  await trigger
    .page()
    .getByRole('button', {name: 'Done', exact: true})
    .last()
    .click();
  await expect(input).toBeHidden();
}

/** Returns the URL in the open share sheet, and closes the sheet. */
export async function readSharedLink(page: Page) {
  const sheet = page.locator('dialog.system-dialog');
  const text = await sheet.getByRole('paragraph').innerText();
  await sheet.getByRole('button', {name: 'Close'}).click();
  return text.slice(text.lastIndexOf('\n') + 1);
}

/** Makes the media picker report a denied permission. */
export async function denyMediaAccess(page: Page) {
  await page.evaluate(
    key => sessionStorage.setItem(key, 'true'),
    MEDIA_ACCESS_DENIED_KEY,
  );
}

async function dispatchSystemEvent(
  page: Page,
  event: {name: keyof SystemEvents; detail: unknown},
) {
  await page.evaluate(
    ({name, detail}) => window.dispatchEvent(new CustomEvent(name, {detail})),
    event,
  );
}

/** Opens a deep link in the running app. */
export function openLink(page: Page, url: string) {
  return dispatchSystemEvent(page, {name: 'system:link', detail: url});
}

/** Sets the phone's text size; 2 is 200%. */
export function setFontScale(page: Page, fontScale: number) {
  return dispatchSystemEvent(page, {
    name: 'system:fontScale',
    detail: fontScale,
  });
}

export function emitPush(page: Page, notification: AppNotification) {
  return dispatchSystemEvent(page, {name: 'system:push', detail: notification});
}
