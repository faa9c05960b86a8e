import { splitWords } from '../model/words';

const OTHER_LANGUAGES = (
  'af ar az be bg bn bs ca cs cy da de el es et eu fa fi fil fr ga gl he hi hr hu hy id is it ka kk lt lv mk ms ' +
  'nb nl pl pt ro ru sk sl sq sr sr-Latn sv sw ta th tr uk ur uz'
).split(' ');

// Many languages inflect a month name that follows a day.
const MONTH_FORMATS: Intl.DateTimeFormatOptions[] = [
  { month: 'short' },
  { month: 'long' },
  { month: 'short', day: 'numeric' },
  { month: 'long', day: 'numeric' },
];
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MIN_ABBREVIATION_LENGTH = 3;

export function listDateWords(text: string): string[] {
  return splitWords(text.replace(/\d/g, ' '));
}

/** Includes the prefixes of `name`, because apps abbreviate differently from Intl ("Sep", "Sept"). */
function listSpellings(name: string): string[] {
  const spellings = [name];
  for (let length = MIN_ABBREVIATION_LENGTH; length < name.length; length += 1) spellings.push(name.slice(0, length));
  return spellings;
}

/** Returns the month, 1 to 12, of each of `words` that identifies exactly one month in `language`. */
function matchMonths(words: Set<string>, language: string): Map<string, number> {
  const monthsByWord = new Map<string, number>();
  const sharedWords = new Set<string>();
  for (const options of MONTH_FORMATS) {
    const formatter = new Intl.DateTimeFormat(`${language}-u-ca-gregory-nu-latn`, options);
    for (const month of MONTHS) {
      const spellings = listDateWords(formatter.format(new Date(2025, month - 1, 15))).flatMap(listSpellings);
      for (const word of spellings.filter((spelling) => words.has(spelling))) {
        if ((monthsByWord.get(word) ?? month) !== month) sharedWords.add(word);
        monthsByWord.set(word, month);
      }
    }
  }
  for (const word of sharedWords) monthsByWord.delete(word);
  return monthsByWord;
}

/**
 * Returns a word-to-month map for each of the languages that recognize the most of `words`.
 * They can disagree: "lip" is June in Croatian and July in Polish.
 */
export function findMonthMaps(words: Set<string>): Map<string, number>[] {
  // The first use of Intl is slow, and numeric dates do not need it.
  if (words.size === 0) return [];
  const englishMap = matchMonths(words, 'en');
  if (englishMap.size === words.size) return [englishMap];
  const monthMaps = OTHER_LANGUAGES.map((language) => matchMonths(words, language));
  const maxSize = Math.max(...monthMaps.map(({ size }) => size));
  return englishMap.size >= maxSize ? [englishMap] : monthMaps.filter(({ size }) => size === maxSize);
}
