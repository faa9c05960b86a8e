import { bendElbows, createCableStation, createRep, defineMotion, derivePose, type PoseChanges } from '../../authoring';
import { claspHandle } from './shared/two-hand-holds';
import { CHOP_BOTTOM, CHOP_MIDDLE, CHOP_RULES, CHOP_TOP } from './shared/woodchop';

const LONG_ARMS: PoseChanges = { goals: { 'leftArm.reach': bendElbows(18) } };

const top = derivePose(CHOP_TOP, claspHandle([-0.03, 0.33, 0.48]), LONG_ARMS);
const middle = derivePose(CHOP_MIDDLE, claspHandle([0, -0.08, 0.57]), LONG_ARMS);
const bottom = derivePose(CHOP_BOTTOM, { spine: { twist: 22 } }, claspHandle([0, -0.4, 0.42]), LONG_ARMS);

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'concentric', via: [middle], concentricSeconds: 1.2 }),
  gear: [createCableStation({ pulley: [-1.15, 2.05, 0.85], attachment: 'handle', towerOffset: [-0.16, 0, 0] })],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'frontDelts'],
  cameras: [
    { azimuth: 12, elevation: 6 },
    { azimuth: 58, elevation: 14 },
  ],
  contacts: ['foot'],
  rules: CHOP_RULES,
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
