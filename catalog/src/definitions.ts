import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ExerciseDefinitionSchema, type ExerciseDefinition } from '@workout/core/model/exercise';
import { ReadyMadeWorkoutDefinitionSchema, type ReadyMadeWorkoutDefinition } from '@workout/core/model/workout';
import * as v from 'valibot';

/** Parses every JSON file in `directoryName`. The file name is the id. */
function readDefinitions<Schema extends v.GenericSchema>(
  directoryName: string,
  schema: Schema,
): v.InferOutput<Schema>[] {
  const directory = join(import.meta.dirname, '..', directoryName);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return fileNames.sort().map((fileName) => {
    const fields = JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as object;
    const result = v.safeParse(schema, { ...fields, id: basename(fileName, '.json') });
    if (!result.success) throw new Error(`Invalid ${directoryName}/${fileName}:\n${v.summarize(result.issues)}`);
    return result.output;
  });
}

export function readExerciseDefinitions(): ExerciseDefinition[] {
  return readDefinitions('exercises', ExerciseDefinitionSchema);
}

export function readWorkoutDefinitions(): ReadyMadeWorkoutDefinition[] {
  return readDefinitions('workouts', ReadyMadeWorkoutDefinitionSchema);
}
