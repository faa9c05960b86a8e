import {
  BENCH_HEIGHT,
  createDumbbells,
  createFlatBench,
  createPose,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  PALMS_DOWN,
  restPart,
  straightenElbows,
} from '../../authoring';
import { ELBOW_PASSES_BACK, HANGING_ROW_ARM } from './shared/row-arms';

const bottom = createPose({
  pelvis: { y: 0.9, pitch: 80 },
  spine: { flexion: -2 },
  neck: { flexion: -8 },
  rightLeg: { axes: 'world', flexion: 10, abduction: 2, knee: 100, ankle: -45 },
  leftLeg: { target: [0.27, 0, -0.04], toeOut: 12 },
  rightArm: { ...PALMS_DOWN, target: [-0.13, BENCH_HEIGHT, 0.6], fingers: 'forward' },
  leftArm: HANGING_ROW_ARM,
  goals: {
    'pelvis.y': restPart('rightKnee', BENCH_HEIGHT),
    'pelvis.pitch': straightenElbows('right'),
    'leftArm.y': straightenElbows('left'),
  },
});

const top = derivePose(bottom, { leftArm: { target: [0.07, -0.24, -0.2], retraction: 14 } });

// The dumbbell travels in an arc toward the hip, so that it stays under the elbow.
const halfway = derivePose(bottom, { leftArm: { target: [0.05, -0.56, -0.14], retraction: -2 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway] }),
  gear: [createFlatBench({ x: -0.11, z: 0.2 }), createDumbbells('left')],
  primaryMuscles: ['leftLats', 'leftMidBack'],
  secondaryMuscles: ['leftRearDelts', 'leftBiceps'],
  cameras: [
    { azimuth: 60, elevation: 16 },
    { azimuth: 110, elevation: 22 },
  ],
  contacts: ['leftFoot', 'rightKnee', 'rightHand'],
  rules: [keepWithin('forearmTilt', [0, 20], 'left'), ELBOW_PASSES_BACK],
});
