import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { MESSAGES } from '@workout/core/messages/messages';
import { createSampleTraining } from '../../dev/sample-training';
import { test as baseTest } from '../browser/fixtures';

// Lets deferred content and requests arrive.
const SETTLE_MS = 300;

export const test = baseTest.extend({
  /** Gives `member` training, photos, a friend and a support thread. Returns their ids. */
  sample: async ({ server, member }, use) => {
    const documents = createSampleTraining(12);
    const bodyWeights = [
      ['2026-08-01', 74],
      ['2026-12-01', 71.5],
    ].map(([date, value]) => ({ kind: 'bodyWeight', id: randomUUID(), body: { date, weight: { value, unit: 'kg' } } }));
    await member.pushDocuments(...documents, ...bodyWeights);

    const friend = await server.createMember({ displayName: 'A member with a very long name' });
    const photo = await friend.postPhoto({ caption: 'Twelve weeks of squats' });
    await member.callApi('followMember', { id: friend.id });
    await friend.callApi('followMember', { id: member.id });
    await member.postComment(photo.id);
    const ownPhoto = await member.postPhoto({ audience: 'only_me' });
    await member.askSupport();

    const findId = (kind) => documents.find((document) => document.kind === kind).id;
    await use({
      memberId: member.id,
      friendId: friend.id,
      photoId: photo.id,
      ownPhotoId: ownPhoto.id,
      workoutId: findId('workout'),
      sessionId: findId('session'),
    });
  },

  /** Returns a function that opens a screen by its link, on a device that has the member's documents. */
  openScreen: async ({ app, member, sample }, use) => {
    await use(async ({ path, messageId, hasActiveSession }, language = 'en') => {
      await app.openAs(member, `workout/${sample.workoutId}`);
      await expect(app.getByRole('heading', 'Upper body')).toBeVisible();
      if (hasActiveSession) {
        await app.pressButton(MESSAGES[language]['workout.start']);
        await expect(app.page.getByText(/0:(0[1-9]|[1-5]\d) ·/)).toBeVisible();
      }
      await app.openPath(resolvePath(path, sample));
      await expect(app.getText(MESSAGES[language][messageId])).toBeVisible();
    });
  },
});

export function resolvePath(path, sample) {
  return path.replace(/:(\w+)/, (_match, field) => sample[field]);
}

/** Matches a label that starts with the message, whatever its arguments. */
function toPattern(message) {
  return new RegExp(`^${message.replace(/\{\w+\}/g, '.+')}`);
}

/** Calls `inspectState` for the open screen, and again after each step but those that only close something. */
export async function visitStates(app, { steps = [] }, language, inspectState) {
  await app.page.waitForTimeout(SETTLE_MS);
  await inspectState(0);
  for (const [index, { role, name, file }] of steps.entries()) {
    const message = MESSAGES[language][name];
    if (file) await app.pickFile(message, await readFile(file));
    else
      await app
        .getByRole(role, message ? toPattern(message) : name)
        .last()
        .click();
    if (name === 'common.close' && steps[index - 1]?.name !== name) continue;
    await app.page.waitForTimeout(SETTLE_MS);
    // A dialog gets its role when its animation ends.
    await expect(app.page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    await inspectState(index + 1);
  }
}
