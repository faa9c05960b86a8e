import { writeHistory } from '@workout/core/history/write-history';
import type { DocumentBodies, DocumentKind } from '@workout/core/model/document';
import type { Language } from '@workout/core/model/language';
import { isCompleted } from '@workout/core/model/session';
import { and, eq, isNotNull } from 'drizzle-orm';
import { exercises } from '../../db/catalog-tables';
import type { Database } from '../../db/database';
import { TABLE_BY_KIND } from '../../db/document-tables';

type TrainingData = { [Kind in DocumentKind]: (DocumentBodies[Kind] & { id: string })[] };

export async function readTrainingData(database: Database, userId: string): Promise<TrainingData> {
  const documentsByKind: Record<string, object[]> = {};
  for (const [kind, table] of Object.entries(TABLE_BY_KIND)) {
    const rows = await database
      .select({ id: table.id, body: table.body })
      .from(table)
      .where(and(eq(table.userId, userId), isNotNull(table.body)))
      .orderBy(table.revision);
    documentsByKind[kind] = rows.map(({ id, body }) => ({ id, ...(body as object) }));
  }
  // Each body was validated for its kind when it was pushed.
  return documentsByKind as TrainingData;
}

export async function formatTrainingLog(
  database: Database,
  training: TrainingData,
  language: Language,
): Promise<string> {
  const catalogRows = await database
    .select({ id: exercises.id, names: exercises.names, primaryMuscle: exercises.primaryMuscle })
    .from(exercises);
  const namedExercises = [
    ...catalogRows.map((row) => ({ ...row, name: row.names[language] })),
    ...training.customExercise,
  ];
  const exercisesById = new Map(namedExercises.map((exercise) => [exercise.id, exercise]));
  return writeHistory(training.session.filter(isCompleted), (id) => exercisesById.get(id) ?? { name: id });
}
