import {
  alternateSides,
  createHold,
  createMat,
  defineMotion,
  derivePose,
  limitTravel,
  QUADRUPED,
  straightenElbows,
} from '../../authoring';

const extended = derivePose(QUADRUPED, {
  leftArm: { anchor: 'leftShoulder', target: [0.02, 0.02, 0.63], palm: 'inward', fingers: 'forward' },
  rightLeg: { flexion: -88, abduction: 0, knee: 3, ankle: -5 },
  goals: { 'leftArm.z': straightenElbows('left'), 'pelvis.pitch': straightenElbows('right') },
});

// The knee and the elbow stay bent at first, so that the foot and the hand clear the floor.
const halfway = derivePose(extended, {
  leftArm: { target: [0.02, -0.33, 0.36], palm: [-1, -1, 0], fingers: [0, -0.3, 1] },
  rightLeg: { flexion: -42, knee: 66, ankle: -45 },
});

export default defineMotion({
  timeline: alternateSides(createHold(QUADRUPED, extended, { via: [halfway], holdSeconds: 0.8 })),
  gear: [createMat()],
  primaryMuscles: ['lowerBack', 'abs', 'glutes'],
  secondaryMuscles: ['obliques', 'sideDelts', 'hamstrings'],
  cameras: [
    { azimuth: 85, elevation: 10 },
    { azimuth: -66, elevation: 42 },
  ],
  contacts: [],
  rules: [limitTravel('trunkLean', [0, 4])],
});
