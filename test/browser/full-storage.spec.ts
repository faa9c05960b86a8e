import { expect } from '@playwright/test';
import { createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

const QUOTA_BYTES = 5_000_000;

/** Runs in the page. Chromium caches the free space, and reads the quota again only if a write exceeds that. */
function attemptWrite(byteCount) {
  return new Promise((resolve) => {
    const request = indexedDB.open('filler');
    request.onupgradeneeded = () => request.result.createObjectStore('bytes');
    request.onsuccess = () => {
      const transaction = request.result.transaction('bytes', 'readwrite');
      transaction.objectStore('bytes').put(new Uint8Array(byteCount), 0);
      transaction.oncomplete = transaction.onabort = () => resolve(transaction.error?.name);
    };
  });
}

test('with full storage a set is refused with a message, and is logged once there is room', async ({
  app,
  member,
  server,
}) => {
  const devtools = await app.page.context().newCDPSession(app.page);
  const setQuota = (quotaSize) => devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await setQuota(QUOTA_BYTES);
  await app.startWorkout(member, createWorkoutDocument());
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('checkbox', 'Set 1 done')).toBeChecked();

  await setQuota(1);
  expect(await app.page.evaluate(attemptWrite, QUOTA_BYTES)).toBe('QuotaExceededError');
  await app.page.reload();
  await app.pressButton('Log set 2 of 3');
  await expect(app.getText("That wasn't saved. Free up some storage and try again.")).toBeVisible();
  await expect(app.getByRole('checkbox', 'Set 2 done')).not.toBeChecked();

  await setQuota(undefined);
  await app.pressButton('Log set 2 of 3');
  await app.finishEarly();
  await expect(app.getByRole('group', 'Sets: 2')).toBeVisible();
});
