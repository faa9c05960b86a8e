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
import { BARBELL_ROW } from './shared/barbell-rows';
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

const top = derivePose(bottom, { arms: { target: [0.11, -0.293, -0.12], retraction: 16 } });

export default defineMotion({
  ...BARBELL_ROW,
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createLandmineWithRowHandle()],
  cameras: [
    { azimuth: 55, elevation: 12 },
    { azimuth: -112, elevation: 20 },
  ],
  rules: [keepWithin('trunkLean', [48, 65]), ELBOW_PASSES_BACK],
});
