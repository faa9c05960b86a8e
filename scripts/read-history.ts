import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { HistoryFileError } from '@workout/core/history/errors';
import { assertFileSize, readHistory, type History } from '@workout/core/history/read-history';
import type { CatalogSummary } from '@workout/core/model/catalog';
import { WEIGHT_UNITS, type WeightUnit } from '@workout/core/model/weight';
import { formatRefusal, PROBLEM_MESSAGES } from './history-messages';

function parseArguments(): { filePath: string; unit?: WeightUnit } {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { unit: { type: 'string' } } });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error('Usage: npm run -s read-history -- FILE [--unit kg|lb]');
  const unit = WEIGHT_UNITS.find((candidate) => candidate === values.unit);
  if (values.unit !== undefined && !unit) throw new Error(`Expected --unit to be kg or lb, got "${values.unit}".`);
  // npm runs scripts in the package root; INIT_CWD is the directory of the caller.
  return { filePath: path.resolve(process.env.INIT_CWD ?? '.', file), unit };
}

function readText(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`No such file: ${filePath}`);
  assertFileSize(stats.size);
  return readFileSync(filePath, 'utf8');
}

/** Importing the snapshot would load its guides too, and send both files through the TypeScript loader. */
function readCatalogSummary(): CatalogSummary {
  const summaryUrl = new URL(import.meta.resolve('@workout/catalog/snapshot/summary.json'));
  return JSON.parse(readFileSync(summaryUrl, 'utf8')) as CatalogSummary;
}

function formatSummary({ sessions, problems }: History): string {
  const items = sessions.flatMap((session) => session.items);
  const sets = items.flatMap((item) => item.sets);
  return JSON.stringify({
    sessions: sessions.length,
    sets: sets.length,
    reps: sets.reduce((repCount, set) => repCount + (set.reps ?? 0), 0),
    matchedSets: items.filter((item) => item.exerciseId !== null).flatMap((item) => item.sets).length,
    problems: problems.map(({ row, cause }) => ({ row, cause: PROBLEM_MESSAGES[cause] })),
  });
}

try {
  const { filePath, unit } = parseArguments();
  console.log(formatSummary(readHistory(readText(filePath), { unit, exercises: readCatalogSummary().exercises })));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof HistoryFileError ? formatRefusal(error) : error.message);
  process.exitCode = 1;
}
