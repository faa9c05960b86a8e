import {
  createKettlebells,
  createPose,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  straightenElbows,
} from '../../authoring';
import { ELBOW_PASSES_BACK, HANGING_ROW_ARM } from './shared/row-arms';

const bottom = createPose({
  pelvis: { x: -0.05, y: 0.75, z: -0.33, pitch: 66 },
  spine: { flexion: -2 },
  neck: { flexion: -8 },
  rightLeg: { target: [-0.15, 0, 0.13], toeOut: 4 },
  leftLeg: { target: [0.15, 0, -0.82], toeOut: 4, heelRaise: 35 },
  // The forearm rests across the front thigh.
  rightArm: { axes: 'world', flexion: -20, abduction: 0, rotation: -48, elbow: 88, retraction: -10, hand: 'fist' },
  leftArm: { ...HANGING_ROW_ARM, target: [-0.04, -0.63, -0.02] },
  goals: { 'leftArm.y': straightenElbows('left') },
});

const halfway = derivePose(bottom, { leftArm: { target: [0.03, -0.55, -0.16], retraction: 0 } });

const top = derivePose(bottom, { leftArm: { target: [0.06, -0.27, -0.23], retraction: 14 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway] }),
  gear: [createKettlebells('left')],
  primaryMuscles: ['leftLats', 'leftMidBack'],
  secondaryMuscles: ['leftBiceps', 'leftRearDelts'],
  cameras: [
    { azimuth: 48, elevation: 12 },
    { azimuth: 108, elevation: 20 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('forearmTilt', [0, 20], 'left'), ELBOW_PASSES_BACK],
  thumbnail: { cameraIndex: 0 },
});
