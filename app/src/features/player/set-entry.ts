import type { ActiveItem } from '@workout/core/model/active-session';
import { createIntegerTextSchema } from '@workout/core/model/fields';
import { LOG_LIMITS, type SetValues } from '@workout/core/model/session';
import { convertWeight, parseWeightValue, type WeightUnit } from '@workout/core/model/weight';
import * as v from 'valibot';
import type { SetOptions } from '../sets/set-options';

const COUNT_SCHEMAS = {
  reps: createIntegerTextSchema(LOG_LIMITS.reps),
  durationSec: createIntegerTextSchema(LOG_LIMITS.durationSec),
};

/** The contents of one row of the set table. */
export interface SetEntry extends SetOptions {
  weightText: string;
  unit: WeightUnit;
  countText: string;
  countField: 'reps' | 'durationSec';
}

/** What the member has typed over the prefilled or logged values. */
export type SetDraft = Partial<SetEntry>;

function getCountField(item: ActiveItem): SetEntry['countField'] {
  return item.target.durationSec === undefined ? 'reps' : 'durationSec';
}

/** A logged weight keeps its own unit; a prefilled one is converted to `preferredUnit`. */
export function createSetEntry(
  item: ActiveItem,
  setIndex: number,
  prefilledValues: SetValues,
  preferredUnit: WeightUnit,
  formatNumber: (value: number) => string,
): SetEntry {
  const loggedSet = item.sets[setIndex];
  const values = loggedSet ?? prefilledValues;
  const unit = loggedSet?.weight?.unit ?? preferredUnit;
  const countField = getCountField(item);
  return {
    weightText: values.weight ? formatNumber(convertWeight(values.weight, unit).value) : '',
    unit,
    countText: String(values[countField] ?? ''),
    countField,
    kind: values.kind ?? 'normal',
    rpe: values.rpe,
  };
}

type ParsedSetEntry =
  { values: SetValues; invalidField?: undefined } | { values?: undefined; invalidField: 'weight' | 'count' };

export function parseSetEntry({ weightText, unit, countText, countField, kind, rpe }: SetEntry): ParsedSetEntry {
  const weightValue = parseWeightValue(weightText);
  if (weightValue === undefined && weightText.trim() !== '') return { invalidField: 'weight' };
  const count = v.safeParse(COUNT_SCHEMAS[countField], countText);
  if (!count.success) return { invalidField: 'count' };
  return {
    values: {
      kind,
      rpe,
      [countField]: count.output,
      weight: weightValue === undefined ? undefined : { value: weightValue, unit },
    },
  };
}
