import { listMissingGear, type Equipment, type ExerciseSummary, type Gear, type Muscle } from './exercise';
import type { Language } from './language';
import { splitWords } from './words';

export interface ExerciseFilter {
  query: string;
  /** An empty list matches every muscle. */
  muscles: readonly Muscle[];
  /** An empty list matches all equipment. */
  equipment: readonly Equipment[];
  /** If set, only exercises that need nothing else match. */
  ownGear?: readonly Gear[];
}

interface IndexedName {
  words: string[];
  /** The words without separators, so that "pushup" matches "Push-Up". */
  joinedWords: string;
}

interface IndexEntry {
  exercise: ExerciseSummary;
  displayedName: IndexedName;
  otherNames: IndexedName[];
  /** All names in one string, to rule out most entries with one comparison per term. */
  allNames: string;
  /** The words of the displayed name and of the description. */
  keywords: string[];
}

export type SearchIndex = readonly IndexEntry[];

function transliterateUmlauts(name: string): string {
  return name.toLowerCase().replace(/ä/g, 'ae').replace(/ö/g, 'oe').replace(/ü/g, 'ue');
}

function indexName(name: string): IndexedName {
  const words = splitWords(name);
  return { words, joinedWords: words.join('') };
}

function indexExercise(exercise: ExerciseSummary, language: Language, description: string): IndexEntry {
  const name = exercise.names[language];
  const displayedName = indexName(name);
  const otherNames = [transliterateUmlauts(name), exercise.names.en, ...exercise.aliases]
    .filter((otherName) => otherName.toLowerCase() !== name.toLowerCase())
    .map(indexName);
  const allNames = [displayedName, ...otherNames].map(({ joinedWords }) => joinedWords).join(' ');
  return {
    exercise,
    displayedName,
    otherNames,
    allNames,
    keywords: [...displayedName.words, ...splitWords(description)],
  };
}

/** Indexes the exercises that are not retired, sorted by their names in `language`. */
export function createSearchIndex(
  exercises: readonly ExerciseSummary[],
  language: Language,
  describeExercise: (exercise: ExerciseSummary) => string,
): SearchIndex {
  const collator = new Intl.Collator(language);
  return exercises
    .filter((exercise) => !exercise.isRetired)
    .sort((left, right) => collator.compare(left.names[language], right.names[language]))
    .map((exercise) => indexExercise(exercise, language, describeExercise(exercise)));
}

/** Returns 3 if `terms` cover all words of `name`, 2 if each starts a word, 1 if each is a substring, else 0. */
function scoreName(name: IndexedName, terms: readonly string[]): number {
  if (!terms.every((term) => name.joinedWords.includes(term))) return 0;
  if (!terms.every((term) => name.words.some((word) => word.startsWith(term)))) return 1;
  return terms.length === name.words.length ? 3 : 2;
}

function scoreNames(entry: IndexEntry, terms: readonly string[]): number {
  if (!terms.every((term) => entry.allNames.includes(term))) return 0;
  const displayedScore = scoreName(entry.displayedName, terms);
  const bestScore = Math.max(displayedScore, ...entry.otherNames.map((name) => scoreName(name, terms)));
  // The displayed name breaks ties.
  return bestScore * 10 + displayedScore;
}

/** A match that needs the description ranks below every match of a name. */
function scoreEntry(entry: IndexEntry, terms: readonly string[]): number {
  return (
    scoreNames(entry, terms) || Number(terms.every((term) => entry.keywords.some((word) => word.startsWith(term))))
  );
}

function matchesSelection<Value>(selection: readonly Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

/** Returns the exercises that match `filter`, best match first, then in the order of `index`. */
export function searchExercises(index: SearchIndex, filter: ExerciseFilter): ExerciseSummary[] {
  // Terms match as prefixes, so dropping a final "s" lets "squats" match "Squat".
  const terms = splitWords(filter.query).map((word) => (word.length > 2 ? word.replace(/s$/, '') : word));
  return index
    .filter(({ exercise }) => matchesSelection(filter.muscles, exercise.primaryMuscle))
    .filter(({ exercise }) => matchesSelection(filter.equipment, exercise.equipment))
    .filter(({ exercise }) => !filter.ownGear || listMissingGear(exercise, filter.ownGear).length === 0)
    .map((entry) => ({ exercise: entry.exercise, score: scoreEntry(entry, terms) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ exercise }) => exercise);
}
