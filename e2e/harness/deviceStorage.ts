import type {Page} from '@playwright/test';

/** Joins every value in the phone's key-value storage, so that a test can wait for a write before restarting the app. */
export function readStoredText(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>(resolve => {
        const opening = indexedDB.open(
          `${sessionStorage.getItem('deviceId')}:keyValue`,
        );
        opening.onsuccess = () => {
          const reading = opening.result
            .transaction('items')
            .objectStore('items')
            .getAll();
          reading.onsuccess = () => resolve(reading.result.join('\n'));
        };
      }),
  );
}
