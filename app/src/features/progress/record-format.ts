import type { PersonalRecord } from '@workout/core/model/personal-records';
import type { WeightUnit } from '@workout/core/model/weight';
import type { Locale } from '../../ui/locale';
import { formatClock, formatWeight } from '../../ui/set-format';

export function describeRecord(
  { kind, value }: PersonalRecord,
  unit: WeightUnit,
  locale: Locale,
): { label: string; value: string } {
  const label = locale.formatMessage(`record.${kind}`);
  if (kind === 'reps') return { label, value: locale.formatNumber(value) };
  if (kind === 'durationSec') return { label, value: formatClock(value) };
  return { label, value: formatWeight({ value, unit }, locale) };
}
