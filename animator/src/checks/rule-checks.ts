import { SIDES, type Side } from '../body/sides';
import type { Motion } from '../motion/motion';
import { FAMILY_RULES } from './family-rules';
import { MEASURES, type Measure } from './measures';
import { summarizeReadings, type CheckResult, type Reading } from './results';
import { JOINT_RANGE_RULES, keepWithin, type Rule } from './rules';
import type { Snapshot } from './snapshots';

function readMeasure(measure: Measure, side: Side, snapshots: Snapshot[]): Reading[] {
  return snapshots.map(({ frame, frameIndex }) => ({ value: measure.evaluate(frame.skeleton, side), frameIndex }));
}

function computeTravel(readings: Reading[]): Reading {
  const greatest = readings.reduce((first, second) => (second.value > first.value ? second : first));
  return { ...greatest, value: greatest.value - Math.min(...readings.map(({ value }) => value)) };
}

function evaluateRule(category: string, { kind, measure, limit, side }: Rule, snapshots: Snapshot[]): CheckResult[] {
  const readingsBySide = (side ? [side] : SIDES).map((measuredSide) => readMeasure(measure, measuredSide, snapshots));
  const check = `${category} ${measure.name}`;
  switch (kind) {
    case 'always':
      return summarizeReadings(check, measure.unit, limit, readingsBySide.flat());
    case 'reaches':
      return summarizeReadings(`${check} reached`, measure.unit, limit, readingsBySide.flat(), 'best');
    case 'travel': {
      const travels = readingsBySide.map(computeTravel).sort((first, second) => second.value - first.value);
      return summarizeReadings(`${check} travel`, measure.unit, limit, travels.slice(0, 1));
    }
  }
}

export function checkRules({ family, rules = [], ruleExceptions = {} }: Motion, snapshots: Snapshot[]): CheckResult[] {
  const ownMeasureNames = rules.map(({ measure }) => measure.name);
  const unreplacedName = Object.keys(ruleExceptions).find((name) => !ownMeasureNames.includes(name));
  if (unreplacedName) throw new Error(`ruleExceptions.${unreplacedName} requires a rule for that measure in "rules"`);
  const techniqueRules = [...FAMILY_RULES[family].filter(({ measure }) => !(measure.name in ruleExceptions)), ...rules];
  // Reported without a limit, so that authors can see their ranges.
  const otherMeasures = Object.values(MEASURES).filter((measure) =>
    JOINT_RANGE_RULES.every((rule) => rule.measure !== measure),
  );
  return [
    ...JOINT_RANGE_RULES.flatMap((rule) => evaluateRule('joint range', rule, snapshots)),
    ...techniqueRules.flatMap((rule) => evaluateRule('technique', rule, snapshots)),
    ...otherMeasures.flatMap((measure) =>
      evaluateRule('measure', keepWithin(measure, [-Infinity, Infinity]), snapshots),
    ),
  ];
}
