import { expect } from '@playwright/test';
import { readSnapshot } from '@workout/catalog/snapshot';
import { BENCH_PRESS_ITEM, createWorkoutDocument, PLANK_ITEM } from '../harness/documents';
import { test } from './fixtures';

/** Headless Chromium has no voices, so this replaces its synthesizer. An utterance lasts until the test ends it. */
function installVoices(app, languageTags) {
  return app.page.addInitScript((tags) => {
    window.utterances = [];
    Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { value: null, writable: true });
    speechSynthesis.getVoices = () => tags.map((lang) => ({ lang, voiceURI: lang, localService: true }));
    speechSynthesis.speak = (utterance) => window.utterances.push(utterance);
  }, languageTags);
}

const listSpokenTexts = (app) => app.page.evaluate(() => window.utterances.map(({ lang, text }) => `${lang}: ${text}`));

test("the steps are read in the member's language, and the current one is marked", async ({ openDevice }) => {
  const steps = readSnapshot().exercises.find(({ id }) => id === 'plank').instructions.de;
  const app = await openDevice({ locale: 'de-DE' });
  await installVoices(app, ['en-US', 'de-DE']);
  await app.openPath('exercise/plank');
  await app.pressButton(/vorlesen/);
  await expect.poll(() => listSpokenTexts(app)).toEqual([`de-DE: ${steps[0]}`]);

  await app.page.evaluate(() => window.utterances[0].dispatchEvent(new Event('end')));
  await expect(app.page.locator('[aria-current=step]')).toContainText(steps[1]);
});

test('the app says when no voice speaks the language', async ({ app }) => {
  await installVoices(app, ['fr-FR']);
  await app.openPath('exercise/plank');
  await app.pressButton('Read the steps aloud');
  await expect(app.getText(/^This device has no voice for your language/)).toBeVisible();
});

test('the voice announces the next exercise and the end of a rest', async ({ app, member }) => {
  await installVoices(app, ['en-GB']);
  await app.startWorkout(
    member,
    createWorkoutDocument({ items: [{ ...BENCH_PRESS_ITEM, sets: 1, restSec: 1 }, PLANK_ITEM] }),
  );
  await app.getByRole('switch', 'Voice announcements').click();
  await app.pressButton('Log set 1 of 1');
  await expect
    .poll(() => listSpokenTexts(app))
    .toEqual(['en-GB: Announcements are on', 'en-GB: Next: Plank', 'en-GB: Rest is over']);
});
