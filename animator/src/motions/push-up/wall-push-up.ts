import { createPose, createWall, defineMotion, keepWithin, placeLandmark, straightenElbows } from '../../authoring';
import { createPushUpRep, PUSH_UP, STRAIGHT_HIPS } from './shared/push-up-form';

const WALL_Z = 0.92;
const ANKLE_HEIGHT = 0.0914;

const top = createPose({
  pelvis: { y: 0.9, z: 0.22, pitch: 16 },
  neck: { flexion: -4 },
  arms: {
    target: [0.28, 1.34, WALL_Z],
    palm: 'forward',
    fingers: [0.1, 1, 0],
    hand: 'flat',
    elbowDirection: [0.7, -0.7, -0.4],
    retraction: -4,
  },
  legs: { flexion: 2, abduction: 2, knee: 3, ankle: 16 },
  // The feet stay flat, so the body tilts at the ankles.
  goals: {
    'pelvis.y': placeLandmark('ankle', 'y', ANKLE_HEIGHT),
    'pelvis.z': placeLandmark('ankle', 'z', 0),
    'legs.ankle': placeLandmark('midFoot', 'y', 0),
    'pelvis.pitch': straightenElbows(),
  },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(top, placeLandmark('forehead', 'z', WALL_Z - 0.06)),
  gear: [createWall({ x: 0.15, z: WALL_Z, yaw: 180 })],
  secondaryMuscles: ['triceps', 'frontDelts'],
  cameras: [
    { azimuth: 122, elevation: 8 },
    { azimuth: -85, elevation: 0 },
  ],
  rules: [STRAIGHT_HIPS, keepWithin('trunkLean', [10, 35])],
});
