import {
  createCableStation,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  straightenElbows,
  type Gear,
  type Triple,
} from '../../authoring';
import { createLowRowMachine } from '../../gear/machines/low-row-machine';
import { HAND_SPACING } from '../press/shared/measures';
import { LOW_ROW_POSTURE } from './shared/low-row-posture';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const GRIP_HALF_WIDTH = 0.38;
/** Equals the pulley position of `createLowRowMachine`. */
const PULLEY: Triple = [0, 0.62, 0.98];

/** The low row machine's frame, with a long bar on its cable. */
function createLowRowMachineWithBar(): Gear {
  return (setup) => ({
    fixedParts: createLowRowMachine('doubleHandle')(setup).fixedParts,
    getMovingParts: createCableStation({ pulley: PULLEY, attachment: 'bar' })(setup).getMovingParts,
  });
}

const extended = derivePose(LOW_ROW_POSTURE, {
  arms: {
    anchor: 'shoulder',
    target: [GRIP_HALF_WIDTH, -0.2, 0.55],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [1, -0.5, -0.5],
    retraction: -12,
  },
  goals: { 'arms.reach': straightenElbows() },
});

const pulled = derivePose(extended, {
  pelvis: { pitch: -3 },
  spine: { flexion: -5 },
  arms: { target: [GRIP_HALF_WIDTH, -0.17, 0.2], retraction: 16 },
});

export default defineMotion({
  timeline: createRep(extended, pulled, { firstPhase: 'concentric' }),
  gear: [createLowRowMachineWithBar()],
  primaryMuscles: ['midBack'],
  secondaryMuscles: ['lats', 'rearDelts', 'biceps'],
  cameras: [
    { azimuth: -54, elevation: 18 },
    { azimuth: 148, elevation: 22 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [keepWithin('trunkLean', [0, 10]), keepWithin(HAND_SPACING, [0.7, 0.9]), ELBOW_PASSES_BACK],
});
