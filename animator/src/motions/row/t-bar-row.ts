import {
  createHinge,
  createRep,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  straightenElbows,
} from '../../authoring';
import { createLandmineWithRowHandle } from '../../gear/landmine';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const bottom = derivePose(createHinge(62, 44), {
  arms: {
    anchor: 'shoulder',
    target: [0.11, -0.62, -0.02],
    palm: 'inward',
    hand: 'grip',
    elbowDirection: [0.4, -0.8, -0.7],
    retraction: -10,
  },
  legs: { target: [0.24, 0, 0.075], toeOut: 14 },
  goals: { 'arms.y': straightenElbows(), 'pelvis.z': keepOverMidFoot('pelvis', -0.23) },
});

const top = derivePose(bottom, { arms: { target: [0.11, -0.275, -0.115], retraction: 16 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createLandmineWithRowHandle()],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts', 'lowerBack', 'hamstrings'],
  cameras: [
    { azimuth: 55, elevation: 12 },
    { azimuth: -112, elevation: 20 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('trunkLean', [48, 65]), ELBOW_PASSES_BACK],
});
