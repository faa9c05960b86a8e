import type { Side } from '../body/sides';
import { MEASURES, type Measure, type MeasureName } from './measures';
import type { Range } from './results';

export interface Rule {
  kind: 'always' | 'reaches' | 'travel';
  measure: Measure;
  limit: Range;
  side?: Side;
}

function resolveMeasure(measure: MeasureName | Measure): Measure {
  return typeof measure === 'string' ? MEASURES[measure] : measure;
}

/** The measure is within `limit` in every frame, on `side` or on both sides. */
export function keepWithin(measure: MeasureName | Measure, limit: Range, side?: Side): Rule {
  return { kind: 'always', measure: resolveMeasure(measure), limit, side };
}

/** The measure is within `limit` in some frame, on `side` or on either side. */
export function reachRange(measure: MeasureName | Measure, limit: Range, side?: Side): Rule {
  return { kind: 'reaches', measure: resolveMeasure(measure), limit, side };
}

/** The measure's greatest value minus its least is within `limit`, on `side` or on the side that moves more. */
export function limitTravel(measure: MeasureName | Measure, limit: Range, side?: Side): Rule {
  return { kind: 'travel', measure: resolveMeasure(measure), limit, side };
}

/** What a healthy, mobile adult can do. No motion is exempt. */
export const JOINT_RANGE_RULES = [
  keepWithin('elbowFlexion', [0, 155]),
  keepWithin('supination', [-115, 110]),
  keepWithin('wristBend', [0, 100]),
  keepWithin('shoulderTwist', [-110, 200]),
  keepWithin('shoulderExtension', [-90, 72]),
  keepWithin('hipFlexion', [-35, 140]),
  keepWithin('hipAbduction', [-35, 65]),
  keepWithin('kneeFlexion', [0, 158]),
  keepWithin('ankleFlexion', [-70, 42]),
  keepWithin('spineFlexion', [-50, 75]),
  keepWithin('spineSideBend', [-45, 45]),
  keepWithin('spineTwist', [-65, 65]),
  keepWithin('neckFlexion', [-55, 60]),
  keepWithin('neckSideBend', [-45, 45]),
  keepWithin('neckTwist', [-80, 80]),
];
