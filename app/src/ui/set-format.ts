import type { LoggedSet } from '@workout/core/model/session';
import type { Weight } from '@workout/core/model/weight';
import type { Locale } from './locale';

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatClock(totalSeconds: number): string {
  const padPart = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  const leadingParts = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padPart(minutes % 60)}`;
  return `${leadingParts}:${padPart(totalSeconds % 60)}`;
}

export function formatWeight(weight: Weight, { formatMessage, formatNumber }: Locale): string {
  return `${formatNumber(weight.value)} ${formatMessage(`unit.${weight.unit}`)}`;
}

/** Returns a text such as "12 kg × 10", "10 reps" or "30 s". A weight keeps the unit in which it was logged. */
export function formatSet({ weight, reps, durationSec, distanceMeters }: LoggedSet, locale: Locale): string {
  const { formatMessage } = locale;
  const amounts = [
    reps && (weight ? reps : formatMessage('unit.reps', { count: reps })),
    distanceMeters && formatMessage('unit.meters', { meters: Math.round(distanceMeters) }),
    durationSec && formatMessage('unit.seconds', { seconds: durationSec }),
  ]
    .filter(Boolean)
    .join(' · ');
  return weight ? `${formatWeight(weight, locale)} × ${amounts}` : amounts;
}
