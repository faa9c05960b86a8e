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
import { BARBELL_ROW } from './shared/barbell-rows';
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
  ...BARBELL_ROW,
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createBarbell()],
  cameras: [
    { azimuth: 48, elevation: 16 },
    { azimuth: -132, elevation: 22 },
  ],
  rules: [keepWithin('trunkLean', [58, 72]), ELBOW_PASSES_BACK],
});
