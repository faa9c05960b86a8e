import type { WeightUnit } from '../model/weight';
import { splitWords } from '../model/words';
import { parseMetersPerUnit, parseWeightUnit } from './units';

export const COLUMN_HEADERS = {
  start: ['Date', 'Datum', '日期', 'start_time'],
  end: ['end_time'],
  sessionNumber: ['Workout #'],
  title: ['Workout Name', 'Workout-Name', "Nom de l'entraînement", '锻炼名称', 'title'],
  sessionDuration: ['Duration', 'Workout Duration', 'Duration (sec)', 'Dauer', 'Durée'],
  sessionNotes: [
    'Workout Notes',
    'Workout-Notizen',
    "Notes d'entraînement",
    "Notes de l'entraînement",
    '锻炼备注',
    'description',
  ],
  exercise: ['Exercise Name', 'Name der Übung', "Nom de l'exercice", '运动名称', 'exercise_title', 'Exercise'],
  exerciseNotes: ['Notes', 'Notizen', '备注', 'exercise_notes'],
  category: ['Category'],
  setType: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série', '设置顺序', 'set_type'],
  weight: ['Weight', 'Gewicht', 'Poids', '重量'],
  weightUnit: ['Weight Unit'],
  reps: ['Reps', 'Wiederh.', '次'],
  distance: ['Distance', 'Entfernung', '距离'],
  distanceUnit: ['Distance Unit'],
  setDuration: ['Seconds', 'Sekunden', 'Secondes', '秒', 'duration_seconds', 'Time'],
  rpe: ['RPE'],
  setNotes: ['Comment'],
  supersetId: ['Superset ID'],
  // Only `writeHistory` writes the following columns.
  itemNumber: ['Exercise Order'],
  exerciseId: ['Exercise ID'],
  sessionId: ['Session ID'],
  workoutId: ['Workout ID'],
  startedAt: ['Started At'],
  endedAt: ['Ended At'],
};
export type Column = keyof typeof COLUMN_HEADERS;

/** `workoutExercise` is this app, whose files come from `writeHistory`. */
export type SourceApp = 'strong' | 'hevy' | 'fitNotes' | 'workoutExercise';

export interface Layout {
  /** The column at each cell index; undefined for a header that the reader does not use. */
  columns: (Column | undefined)[];
  weightUnit?: WeightUnit;
  /** FitNotes for iOS has a weight column per unit, and can leave the first one empty. */
  secondWeight?: { index: number; unit: WeightUnit };
  metersPerUnit?: number;
  /** Undefined if the columns do not identify an app. */
  sourceApp?: SourceApp;
}

const COLUMNS_BY_HEADER = new Map(
  Object.entries(COLUMN_HEADERS).flatMap(([column, headers]) =>
    headers.map((header) => [splitWords(header).join(''), column as Column]),
  ),
);

/** Parses a header that is a name ("Weight"), a name and a unit ("weight_kg", "Weight in kg") or only a unit ("kg"). */
function parseHeader(header: string): { column?: Column; weightUnit?: WeightUnit; metersPerUnit?: number } {
  const words = splitWords(header);
  const weightUnit = parseWeightUnit(words.at(-1) ?? '');
  const metersPerUnit = parseMetersPerUnit(words.at(-1) ?? '');
  if (!weightUnit && !metersPerUnit) return { column: COLUMNS_BY_HEADER.get(words.join('')) };

  const column = weightUnit ? 'weight' : 'distance';
  const name = words.slice(0, words.at(-2) === 'in' ? -2 : -1).join('');
  return name === '' || COLUMNS_BY_HEADER.get(name) === column ? { column, weightUnit, metersPerUnit } : {};
}

function identifySourceApp(columns: Layout['columns']): SourceApp | undefined {
  if (columns.includes('sessionId')) return 'workoutExercise';
  if (columns.includes('end')) return 'hevy';
  if (columns.includes('category')) return 'fitNotes';
  return columns.includes('setType') ? 'strong' : undefined;
}

/** Returns undefined if `cells` is not the header row of a supported export. */
export function parseLayout(cells: string[]): Layout | undefined {
  const headers = cells.map(parseHeader);
  const columns = headers.map(({ column }) => column);
  const requiredColumns: Column[] = ['start', 'exercise', 'reps'];
  if (!requiredColumns.every((column) => columns.includes(column))) return undefined;
  const secondWeightIndex = columns.indexOf('weight', columns.indexOf('weight') + 1);
  const secondWeightUnit = headers[secondWeightIndex]?.weightUnit;
  return {
    // Of repeated columns, the first one is used.
    columns: columns.map((column, index) => (columns.indexOf(column) === index ? column : undefined)),
    weightUnit: headers[columns.indexOf('weight')]?.weightUnit,
    secondWeight: secondWeightUnit && { index: secondWeightIndex, unit: secondWeightUnit },
    metersPerUnit: headers[columns.indexOf('distance')]?.metersPerUnit,
    sourceApp: identifySourceApp(columns),
  };
}
