import Papa from 'papaparse';
import type { Muscle } from '../model/exercise';
import { compareBy } from '../model/order';
import type { LoggedSet, Session, SetKind } from '../model/session';
import { listSupersetIndexes } from '../model/superset';
import { escapeCell } from './cell-escaping';
import { COLUMN_HEADERS, type Column } from './columns';

const COLUMNS: Column[] = [
  'start',
  'sessionNumber',
  'title',
  'itemNumber',
  'exercise',
  'setType',
  'weight',
  'weightUnit',
  'reps',
  'distance',
  'distanceUnit',
  'setDuration',
  'rpe',
  'setNotes',
  'exerciseNotes',
  'sessionNotes',
  'supersetId',
  'category',
  'startedAt',
  'endedAt',
  'exerciseId',
  'workoutId',
  'sessionId',
];

const SET_TYPES: Record<SetKind, string | undefined> = { normal: undefined, warm_up: 'W', drop: 'D', failure: 'F' };
const ROW_WITHOUT_SET: Cells = { setType: 'Note' };

type Cells = Partial<Record<Column, string | number | null>>;
type DescribeExercise = (exerciseId: string) => { name: string; primaryMuscle?: Muscle };

function createSetCells(set: LoggedSet, setIndex: number): Cells {
  return {
    setType: SET_TYPES[set.kind] ?? setIndex + 1,
    weight: set.weight?.value,
    weightUnit: set.weight?.unit,
    reps: set.reps,
    distance: set.distanceMeters,
    distanceUnit: set.distanceMeters === undefined ? undefined : 'm',
    setDuration: set.durationSec,
    rpe: set.rpe,
    setNotes: set.notes,
  };
}

/** Long values are written once, which keeps a file of 100,000 sets within the size limit of the reader. */
function extendRows(rows: Cells[], everyRowCells: Cells, firstRowCells: Cells): Cells[] {
  const extendedRows = rows.length > 0 ? rows : [{ ...ROW_WITHOUT_SET }];
  return extendedRows.map((row, index) => Object.assign(row, everyRowCells, index === 0 && firstRowCells));
}

function listItemRows({ items }: Session, describeExercise: DescribeExercise): Cells[] {
  return items.flatMap(({ exerciseId, sets, notes }, itemIndex) => {
    const { name, primaryMuscle } = describeExercise(exerciseId);
    const [firstIndex, partnerIndex] = listSupersetIndexes(items, itemIndex);
    return extendRows(
      sets.map(createSetCells),
      {
        itemNumber: itemIndex + 1,
        exercise: name,
        category: primaryMuscle,
        exerciseId,
        supersetId: partnerIndex && firstIndex,
      },
      { exerciseNotes: notes },
    );
  });
}

/** Returns `sessions` as CSV, one row per set, which `readHistory` reads back unchanged. */
export function writeHistory(
  sessions: readonly (Session & { id: string })[],
  describeExercise: DescribeExercise,
): string {
  const rows = [...sessions].sort(compareBy(({ startedAt }) => startedAt)).flatMap((session, index) => {
    const { id, workoutId, workoutTitle, localDate, startedAt, endedAt, notes } = session;
    return extendRows(
      listItemRows(session, describeExercise),
      { start: localDate, sessionNumber: index + 1, title: workoutTitle },
      { sessionId: id, workoutId, startedAt, endedAt, sessionNotes: notes },
    );
  });
  const records = rows.map((row) =>
    COLUMNS.map((column) => (typeof row[column] === 'string' ? escapeCell(row[column]) : row[column])),
  );
  // The mark makes Excel read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS.map((column) => COLUMN_HEADERS[column][0]), ...records]);
}
