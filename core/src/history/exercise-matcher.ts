import type { ExerciseDefinition } from '../model/exercise';
import { splitWords } from '../model/words';

export type MatchableExercise = Pick<ExerciseDefinition, 'id' | 'names' | 'aliases' | 'needs' | 'weightMode'>;

/** Returns `fileId` if the catalog has it, else the id for `name`, or null unless exactly one exercise has that name. */
export type ExerciseMatcher = (name: string, fileId?: string) => string | null;

const EQUIPMENT_WORDS = ['barbell', 'dumbbell', 'kettlebell', 'band', 'cable', 'smith', 'machine', 'bodyweight'];
/** These link a movement to its equipment: "à la barre" and "(Barre)" are equivalent. */
const STOP_WORDS = new Set(['with', 'a', 'la', 'aux', 'avec', 'mit', 'con', 'со', 'с']);

function listNameWords(name: string): string[] {
  return splitWords(name)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''));
}

function createMovementKey(name: string): string {
  return listNameWords(name)
    .filter((word) => !EQUIPMENT_WORDS.includes(word))
    .join('');
}

/** Only equipment words may change position: "low to high" and "high to low" are different exercises. */
function createNameKey(name: string): string {
  const words = listNameWords(name);
  return EQUIPMENT_WORDS.filter((word) => words.includes(word)).join('') + createMovementKey(name);
}

/** Returns the English name with each qualifier that it implies, such as "Push-Up (Bodyweight)". */
function listQualifiedNames({ names, needs, weightMode }: MatchableExercise): string[] {
  const qualifiers: string[] = needs.filter((gear) => EQUIPMENT_WORDS.includes(gear));
  if (weightMode === 'added') qualifiers.push('weighted', 'bodyweight');
  if (needs.length === 0) qualifiers.push('bodyweight');
  return qualifiers.map((qualifier) => `${names.en} (${qualifier})`);
}

function indexExercises(
  exercises: readonly MatchableExercise[],
  listKeys: (exercise: MatchableExercise) => string[],
): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  for (const exercise of exercises) {
    for (const key of new Set(listKeys(exercise))) idsByKey.set(key, [...(idsByKey.get(key) ?? []), exercise.id]);
  }
  return idsByKey;
}

export function createExerciseMatcher(exercises: readonly MatchableExercise[]): ExerciseMatcher {
  const idsByName = indexExercises(exercises, ({ names, aliases }) => [names.en, ...aliases].map(createNameKey));
  const idsByQualifiedName = indexExercises(exercises, (exercise) => listQualifiedNames(exercise).map(createNameKey));
  const idsByTranslation = indexExercises(exercises, ({ names }) => Object.values(names).map(createNameKey));
  const idsByMovement = indexExercises(exercises, ({ names }) => [createMovementKey(names.en)]);

  function findIds(name: string): string[] | undefined {
    const key = createNameKey(name);
    const ids = idsByName.get(key) ?? idsByQualifiedName.get(key);
    if (ids) return ids;
    // A translation such as "Squat" can also be an English movement whose equipment is unknown.
    return idsByTranslation.get(key)?.concat(idsByMovement.get(key) ?? []);
  }

  return (name, fileId) => {
    if (fileId && exercises.some((exercise) => exercise.id === fileId)) return fileId;
    const qualifierFirstName = name.replace(/^([^(]+)\(([^)]+)\)$/, '$2 $1');
    const [id, otherId] = new Set(findIds(name) ?? findIds(qualifierFirstName));
    return id && !otherId ? id : null;
  };
}
