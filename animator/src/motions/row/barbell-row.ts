import {
  createBarbell,
  createHinge,
  createRep,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  straightenElbows,
} from '../../authoring';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const bottom = derivePose(createHinge(67, 32), {
  arms: {
    anchor: 'shoulder',
    target: [0.29, -0.62, -0.05],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [0.7, -0.7, -0.8],
    retraction: -10,
  },
  goals: { 'arms.y': straightenElbows(), 'pelvis.z': keepOverMidFoot('pelvis', -0.24) },
});

const top = derivePose(bottom, {
  arms: { anchor: 'navel', axes: 'chest', target: [0.29, 0.09, 0.035], retraction: 15 },
});

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createBarbell()],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts', 'lowerBack', 'hamstrings'],
  cameras: [
    { azimuth: 48, elevation: 16 },
    { azimuth: -132, elevation: 22 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('trunkLean', [58, 72]), ELBOW_PASSES_BACK],
});
