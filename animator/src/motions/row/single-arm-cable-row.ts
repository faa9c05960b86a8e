import { createRep, defineMotion, derivePose, keepWithin, straightenElbows } from '../../authoring';
import { createLowRowMachine } from '../../gear/machines/low-row-machine';
import { LOW_ROW_POSTURE } from './shared/low-row-posture';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const extended = derivePose(LOW_ROW_POSTURE, {
  leftArm: {
    anchor: 'leftShoulder',
    target: [-0.06, -0.25, 0.57],
    palm: 'inward',
    hand: 'grip',
    elbowDirection: [0.2, -0.8, -0.7],
    retraction: -12,
  },
  rightArm: {
    anchor: 'rightThigh',
    target: [0, 0.005, 0],
    palm: 'down',
    fingers: [0.1, -0.1, 1],
    elbowDirection: [0.5, -0.5, -1],
  },
  goals: { 'leftArm.reach': straightenElbows('left') },
});

const pulled = derivePose(extended, { leftArm: { target: [0.02, -0.31, 0.13], retraction: 16 } });

export default defineMotion({
  timeline: createRep(extended, pulled, { firstPhase: 'concentric' }),
  gear: [createLowRowMachine('handle')],
  primaryMuscles: ['leftLats', 'leftMidBack'],
  secondaryMuscles: ['leftBiceps', 'leftRearDelts', 'obliques'],
  cameras: [
    { azimuth: 68, elevation: 14 },
    { azimuth: 140, elevation: 16 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [keepWithin('spineTwist', [-4, 4]), ELBOW_PASSES_BACK],
  thumbnail: { pose: 'start' },
});
