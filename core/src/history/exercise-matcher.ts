import type { ExerciseDefinition } from '../model/exercise';
import type { SourceApp } from './columns';
import { createNameKey, parseExerciseName } from './exercise-names';

export type MatchableExercise = Pick<ExerciseDefinition, 'id' | 'names' | 'aliases' | 'needs' | 'weightMode'>;

/** Returns `fileId` if the catalog has it, else the id for `name`, or null unless exactly one exercise has that name. */
export type ExerciseMatcher = (name: string, fileId?: string) => string | null;

/** The equipment of the stock names that omit it. In a file of another app, such a name is ambiguous. */
const IMPLIED_EQUIPMENT: Partial<Record<SourceApp, Map<string, string>>> = {
  strong: new Map([['chest fly', 'machine']]),
  hevy: new Map(['lunge', 'hip thrust', 'standing calf raise', 'sumo squat'].map((name) => [name, 'bodyweight'])),
  fitNotes: new Map([['good morning', 'barbell']]),
};

/** The apps append a variation that the catalog puts first: "Bench Press - Close Grip", "Push Up (Wide)". */
const VARIATION_PATTERN = /^(.+?)(?: - |\()(.+)$/s;

/** The exercise of each name key; null if several exercises have the key. */
type NameIndex = Map<string, MatchableExercise | null>;

/** Indexing costs more than reading a small file, and the app reads a file again once its unit is chosen. */
const nameIndexCache = new WeakMap<readonly MatchableExercise[], NameIndex>();

function addKey(index: NameIndex, key: string, exercise: MatchableExercise): void {
  index.set(key, index.has(key) && index.get(key) !== exercise ? null : exercise);
}

function createNameIndex(exercises: readonly MatchableExercise[]): NameIndex {
  const aliasIndex: NameIndex = new Map();
  const translationIndex: NameIndex = new Map();
  for (const exercise of exercises) {
    const { en: englishName, ...translations } = exercise.names;
    for (const name of [englishName, ...exercise.aliases])
      addKey(aliasIndex, createNameKey(parseExerciseName(name)), exercise);
    for (const name of Object.values(translations))
      addKey(translationIndex, createNameKey(parseExerciseName(name)), exercise);
  }
  // A translation such as "Squat" can also be an English movement whose equipment is unknown.
  for (const exercise of exercises) {
    const { movement } = parseExerciseName(exercise.names.en);
    if (translationIndex.has(movement)) addKey(translationIndex, movement, exercise);
  }
  // An English name or an alias takes precedence over a translation.
  return new Map([...translationIndex, ...aliasIndex]);
}

/** Returns true if a name of the exercise may add `qualifier`, as in "Push-Up (Bodyweight)". */
function impliesQualifier({ needs, weightMode }: MatchableExercise, qualifier: string): boolean {
  if (qualifier === 'weighted') return weightMode === 'added';
  if (qualifier === 'bodyweight') return weightMode === 'added' || needs.length === 0;
  return needs.some((gear) => gear === qualifier);
}

function findExercise(index: NameIndex, name: string): MatchableExercise | null {
  const { movement, qualifiers } = parseExerciseName(name);
  const exactMatch = index.get(createNameKey({ movement, qualifiers }));
  if (exactMatch !== undefined) return exactMatch;

  const candidates = qualifiers.flatMap((qualifier) => {
    const otherQualifiers = qualifiers.filter((other) => other !== qualifier);
    const exercise = index.get(createNameKey({ movement, qualifiers: otherQualifiers }));
    return exercise && impliesQualifier(exercise, qualifier) ? [exercise] : [];
  });
  const [exercise, otherExercise] = new Set(candidates);
  return exercise && !otherExercise ? exercise : null;
}

export function createExerciseMatcher(exercises: readonly MatchableExercise[], sourceApp?: SourceApp): ExerciseMatcher {
  const catalogIds = new Set(exercises.map(({ id }) => id));
  const index = nameIndexCache.get(exercises) ?? createNameIndex(exercises);
  nameIndexCache.set(exercises, index);

  return (name, fileId) => {
    if (fileId && catalogIds.has(fileId)) return fileId;
    const equipment = sourceApp && IMPLIED_EQUIPMENT[sourceApp]?.get(name.toLowerCase());
    const exercise = findExercise(index, equipment ? `${name} (${equipment})` : name);
    if (exercise) return exercise.id;
    const [, movement, variation] = VARIATION_PATTERN.exec(name) ?? [];
    return variation ? (findExercise(index, `${variation} ${movement}`)?.id ?? null) : null;
  };
}
