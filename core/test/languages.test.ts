import { isPluralElement, isArgumentElement, parse } from '@formatjs/icu-messageformat-parser';
import { describe, expect, test } from 'vitest';
import { MESSAGES } from '../src/messages/messages';
import { LANGUAGES, resolveLanguage } from '../src/model/language';

function flattenElements(elements) {
  return elements.flatMap((element) => [
    element,
    ...Object.values(element.options ?? {}).flatMap((option) => flattenElements(option.value)),
  ]);
}

function listArguments(message) {
  const elements = flattenElements(parse(message)).filter(
    (element) => isArgumentElement(element) || isPluralElement(element),
  );
  return [...new Set(elements.map((element) => element.value))].sort();
}

test.each([
  [['zh-Hans-CN'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['de-AT', 'en'], 'de'],
  [['da-DK', 'fr-FR'], 'fr'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('the device languages %j resolve to %s', (tags, expected) => {
  expect(resolveLanguage(tags)).toBe(expected);
});

describe.each(LANGUAGES)('the %s messages', (language) => {
  const entries = Object.entries(MESSAGES[language]);

  test('have the ids of the English ones', () => {
    expect(Object.keys(MESSAGES[language])).toEqual(Object.keys(MESSAGES.en));
  });

  test('take the arguments of the English ones', () => {
    for (const [id, message] of entries) expect(listArguments(message), id).toEqual(listArguments(MESSAGES.en[id]));
  });

  test('have every plural form', () => {
    const pluralRules = new Intl.PluralRules(language);
    const categories = [0, 1, 2, 5, 11, 21].map((count) => pluralRules.select(count));
    for (const [id, message] of entries) {
      for (const plural of flattenElements(parse(message)).filter(isPluralElement)) {
        expect(Object.keys(plural.options), id).toEqual(expect.arrayContaining(categories));
      }
    }
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))('no %s sentence is left in English', (language) => {
  const sentenceIds = Object.keys(MESSAGES.en).filter((id) => /\w+ \w+ \w+/.test(MESSAGES.en[id]));
  expect(sentenceIds.filter((id) => MESSAGES[language][id] === MESSAGES.en[id])).toEqual([]);
});
