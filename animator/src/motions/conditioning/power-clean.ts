import { createSequence, defineMotion, derivePose, keepWithin, reachRange } from '../../authoring';
import { BAR_AT_KNEES, BAR_ON_FLOOR } from '../hinge/shared/barbell-pull';
import { CLEAN, CLEAN_STANCE, createCleanPhases } from '../hinge/shared/clean';
import { EXPLOSIVE_LIFT_RULES } from '../hinge/shared/explosive-lift';

const barOnFloor = derivePose(BAR_ON_FLOOR, CLEAN_STANCE);
const barAtKnees = derivePose(BAR_AT_KNEES, CLEAN_STANCE);

export default defineMotion({
  ...CLEAN,
  timeline: createSequence(barOnFloor, [
    ...createCleanPhases({ firstPull: [barAtKnees], pullSeconds: 0.95, catchKneeFlexion: 66 }),
    { to: barOnFloor, via: [barAtKnees], seconds: 0.9, pauseSeconds: 0.4, breath: 'inhale' },
  ]),
  cameras: [
    { azimuth: 20, elevation: 6 },
    { azimuth: -48, elevation: 8 },
  ],
  rules: [...EXPLOSIVE_LIFT_RULES, keepWithin('kneeFlexion', [0, 85]), reachRange('armElevation', [65, 110])],
});
