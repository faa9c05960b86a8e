import {
  alignLandmark,
  createDipBars,
  createPose,
  createRep,
  defineMotion,
  derivePose,
  DIP_BARS,
  keepWithin,
  placeLandmark,
  reachRange,
  straightenElbows,
} from '../../authoring';
import { SHOULDER_ABOVE_ELBOW } from '../press/shared/measures';

const top = createPose({
  pelvis: { y: DIP_BARS.height + 0.15, pitch: 26 },
  spine: { flexion: 5 },
  neck: { flexion: -6 },
  arms: {
    target: [DIP_BARS.halfWidth, DIP_BARS.height, 0],
    thumb: 'forward',
    hand: 'grip',
    elbowDirection: [0.6, -0.3, -1],
    shrug: -4,
  },
  legs: { axes: 'world', flexion: 14, knee: 85, ankle: -25 },
  goals: { 'pelvis.y': straightenElbows(), 'pelvis.z': placeLandmark('centerOfMass', 'z', 0) },
});

const bottom = derivePose(top, {
  pelvis: { y: DIP_BARS.height, pitch: 45 },
  neck: { flexion: -14 },
  arms: { retraction: 8, shrug: 0 },
  legs: { flexion: 8 },
  goals: { 'pelvis.y': alignLandmark('shoulder', 'y', 'elbow', 0.015) },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric' }),
  gear: [createDipBars()],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts'],
  cameras: [
    { azimuth: -78, elevation: 4 },
    { azimuth: 36, elevation: 2 },
  ],
  contacts: ['hand'],
  rules: [
    keepWithin(SHOULDER_ABOVE_ELBOW, [0, 0.31]),
    reachRange(SHOULDER_ABOVE_ELBOW, [0, 0.1]),
    keepWithin('trunkLean', [25, 55]),
  ],
});
