import {
  createKettlebells,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  STANDING,
  straightenElbows,
} from '../../authoring';
import { createCarry, createWalkingLane } from './shared/carry';

const standing = derivePose(STANDING, {
  leftArm: { abduction: 13, elbow: 16 },
  rightArm: { anchor: 'shoulder', target: [-0.3, -0.62, 0.01], thumb: 'forward', hand: 'grip' },
  goals: { 'rightArm.y': straightenElbows('right') },
});

const squatting = derivePose(standing, {
  pelvis: { y: 0.58, z: -0.25, pitch: 50 },
  spine: { flexion: 4 },
  neck: { flexion: -16 },
  leftArm: { flexion: 65, abduction: 22 },
  goals: { 'pelvis.y': placeLandmark('rightGrip', 'y', 0.253) },
});

export default defineMotion({
  timeline: createCarry(squatting, standing, 'left'),
  gear: [createKettlebells('right'), createWalkingLane()],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['rightForearms', 'traps', 'rightSideDelts', 'lowerBack'],
  cameras: [
    { azimuth: 14, elevation: 10 },
    { azimuth: -58, elevation: 10 },
  ],
  contacts: [],
  slidingParts: ['foot'],
  rules: [keepWithin('spineSideBend', [-2, 2]), keepWithin('elbowFlexion', [0, 15], 'right')],
  thumbnail: { cameraIndex: 1 },
});
