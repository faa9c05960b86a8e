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
import { UNDERHAND_GRIP } from '../curl/shared/grip-rules';
import { BARBELL_ROW } from './shared/barbell-rows';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const bottom = derivePose(createHinge(52, 28), {
  arms: {
    anchor: 'shoulder',
    target: [0.24, -0.62, -0.03],
    thumb: 'outward',
    hand: 'grip',
    elbowDirection: [0.1, -0.7, -0.8],
    retraction: -10,
  },
  goals: { 'arms.y': straightenElbows(), 'pelvis.z': keepOverMidFoot('pelvis', -0.21) },
});

const top = derivePose(bottom, {
  arms: { anchor: 'navel', axes: 'chest', target: [0.24, 0, 0.035], retraction: 15 },
});

export default defineMotion({
  ...BARBELL_ROW,
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createBarbell()],
  cameras: [
    { azimuth: -30, elevation: 8 },
    { azimuth: 130, elevation: 22 },
  ],
  rules: [keepWithin('trunkLean', [42, 56]), UNDERHAND_GRIP, ELBOW_PASSES_BACK],
});
