import { createKettlebells, defineMotion, derivePose, keepWithin } from '../../authoring';
import {
  createFrontLoadedBottom,
  createSquatRep,
  HIPS_BELOW_KNEES,
  SQUAT_DEFAULTS,
  SQUAT_STANCE,
} from './shared/squats';

const top = derivePose(SQUAT_STANCE, {
  arms: {
    anchor: 'sternum',
    axes: 'chest',
    target: [0.075, 0.12, 0.1],
    palm: [-1, -0.2, 0.55],
    hand: 'grip',
    elbowDirection: [0.1, -1, 0.2],
  },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, createFrontLoadedBottom(top)),
  gear: [createKettlebells()],
  secondaryMuscles: ['abs', 'midBack', 'lowerBack'],
  rules: [HIPS_BELOW_KNEES, keepWithin('trunkLean', [0, 30]), keepWithin('armElevation', [0, 45])],
});
