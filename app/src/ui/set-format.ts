import type { LoggedSet } from '@workout/core/model/session';
import type { Weight } from '@workout/core/model/weight';
import type { Locale } from './locale';

const MAX_PLAIN_SECONDS = 120;

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatClock(totalSeconds: number): string {
  const padPart = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  const leadingParts = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padPart(minutes % 60)}`;
  return `${leadingParts}:${padPart(totalSeconds % 60)}`;
}

export function formatWeight(weight: Weight, { formatMessage, formatNumber }: Locale): string {
  return `${formatNumber(weight.value)}\u00a0${formatMessage(`unit.${weight.unit}`)}`;
}

/** Returns a text such as "12 kg × 10", "10 reps" or "30 s". A weight keeps the unit in which it was logged. */
export function formatSet({ weight, reps, durationSec, distanceMeters }: LoggedSet, locale: Locale): string {
  const { formatMessage } = locale;
  const amounts = [
    reps && (weight ? reps : formatMessage('unit.reps', { count: reps })),
    distanceMeters && formatMessage('unit.meters', { meters: Math.round(distanceMeters) }),
    durationSec &&
      (durationSec > MAX_PLAIN_SECONDS
        ? formatClock(durationSec)
        : formatMessage('unit.seconds', { seconds: durationSec })),
  ]
    .filter(Boolean)
    .join(' · ');
  return weight ? `${formatWeight(weight, locale)} × ${amounts}` : amounts;
}

/** Returns one line per set, such as "60 kg × 8 · Drop set · RPE 9". */
export function describeSets(sets: readonly LoggedSet[], locale: Locale): string {
  const listDetails = (set: LoggedSet): unknown[] => [
    formatSet(set, locale),
    set.kind !== 'normal' && locale.formatMessage(`set.kind.${set.kind}`),
    set.rpe && `RPE ${locale.formatNumber(set.rpe)}`,
    set.notes,
  ];
  return sets.map((set) => listDetails(set).filter(Boolean).join(' · ')).join('\n');
}
