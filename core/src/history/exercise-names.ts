import { splitWords } from '../model/words';

/** Only these words may change position: "low to high" and "high to low" are different exercises. */
const QUALIFIERS = (
  'barbell dumbbell kettlebell band cable smith machine bodyweight weighted assisted ' +
  'seated standing lying incline decline'
).split(' ');

/** These link a movement to its equipment: "à la barre" and "(Barre)" are equivalent. */
const STOP_WORDS = new Set('with a la au aux avec mit dem am an der con en al alla ai со с'.split(' '));

/** The words and phrases that are replaced by each key. */
const SYNONYMS: Record<string, string[]> = {
  // "Barre" and "barra" are absent because they also mean a pull-up bar.
  barbell: ['BB', 'Langhantel', 'bilanciere', '杠铃'],
  dumbbell: ['DB', 'dumbell', 'haltère', 'Kurzhantel', 'Kurzhanteln', 'mancuerna', 'manubrio', 'manubri', '哑铃'],
  kettlebell: ['KB'],
  band: ['banded', 'resistance band'],
  cable: ['pulley', 'poulie', 'Kabel', 'Kabelzug', 'polea', 'cavo', 'cavi'],
  smith: ['Multipresse', 'multipower'],
  machine: ['plate loaded', 'Hammer Strength', 'iso-lateral', 'Maschine', 'máquina', 'macchina'],
  weighted: ['lesté', 'lestée', 'gewichtet', 'peso añadido', 'peso aggiunto'],
  single: ['one'],
  wide: ['wide grip'],
  close: ['close grip'],
  fly: ['flye', 'flies'],
  curl: ['biceps curl', 'curl biceps', 'curl de bíceps', 'curl bicipiti'],
  pushdown: ['pressdown', 'press down'],
  'leg curl': ['hamstring curl'],
  'romanian deadlift': ['RDL'],
  incline: ['couché incliné'],
  inclinado: ['de banca inclinado'],
};

interface ParsedName {
  /** The name without its qualifiers and spaces, so that "Pull Down" equals "Pulldown". */
  movement: string;
  /** In the order of `QUALIFIERS`. */
  qualifiers: string[];
}

function removePluralSuffix(word: string): string {
  return word.replace(/(ch|ss|on|al)es?$/, '$1').replace(/s$/, '');
}

function normalizePhrase(phrase: string): string {
  return splitWords(phrase)
    .filter((word) => !STOP_WORDS.has(word))
    .map(removePluralSuffix)
    .join(' ');
}

const REPLACEMENTS = new Map(
  Object.entries(SYNONYMS).flatMap(([replacement, phrases]) =>
    phrases.map((phrase) => [normalizePhrase(phrase), replacement]),
  ),
);
const SYNONYM_PATTERN = new RegExp(`(?<=^| )(?:${[...REPLACEMENTS.keys()].join('|')})(?= |$)`, 'g');

export function parseExerciseName(name: string): ParsedName {
  const words = normalizePhrase(name)
    .replace(SYNONYM_PATTERN, (phrase) => REPLACEMENTS.get(phrase) ?? phrase)
    .split(' ');
  return {
    movement: words.filter((word) => !QUALIFIERS.includes(word)).join(''),
    qualifiers: QUALIFIERS.filter((qualifier) => words.includes(qualifier)),
  };
}

/** Returns a key that is equal for two spellings of one name. */
export function createNameKey({ movement, qualifiers }: ParsedName): string {
  const redundantQualifier = qualifiers.includes('smith') ? 'machine' : undefined;
  return qualifiers.filter((qualifier) => qualifier !== redundantQualifier).join('') + movement;
}
