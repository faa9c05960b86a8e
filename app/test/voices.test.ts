import { afterEach, expect, test, vi } from 'vitest';
import { createSpeech } from '../src/device/voices';

function createEngine(languageTags) {
  const voices = languageTags.map((languageTag) => ({ id: languageTag, languageTag, isPreferred: true }));
  return { listVoices: async () => voices, speak: vi.fn(async () => 'done'), stop: vi.fn() };
}

afterEach(() => vi.useRealTimers());

test.each([
  ['de', ['en-US', 'de_DE'], 'de_DE'],
  ['zh-Hans', ['zh-HK', 'zh-CN'], 'zh-CN'],
])('%s is spoken by a voice of that language', async (language, languageTags, expectedTag) => {
  const engine = createEngine(languageTags);
  await createSpeech(engine).speakText('text', language);
  expect(engine.speak).toHaveBeenCalledWith('text', expect.objectContaining({ languageTag: expectedTag }));
});

test('a voice of another language is never substituted', async () => {
  expect(await createSpeech(createEngine(['en-US'])).speakText('текст', 'ru')).toBe('no_voice');
});

test('a voice list that never answers times out', async () => {
  vi.useFakeTimers();
  const result = createSpeech({ ...createEngine([]), listVoices: () => new Promise(() => {}) }).speakText('text', 'en');
  await vi.runAllTimersAsync();
  expect(await result).toBe('no_voice');
});
