import {
  alignLandmark,
  createHold,
  createWall,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';

const WALL_X = -0.62;

const standing = derivePose(STANDING, {
  legs: { target: [0.1, 0, 0.075], toeOut: 4 },
  rightArm: { target: [WALL_X, 1.36, 0.12], palm: 'outward', fingers: 'up', hand: 'flat' },
  goals: { 'pelvis.z': alignLandmark('centerOfMass', 'z', 'rightMidFoot', -0.015) },
});

const footLifted = derivePose(standing, {
  pelvis: { x: -0.06 },
  leftLeg: { target: [0.08, 0.07, -0.02], heelRaise: 35 },
});

const kneeBent = derivePose(footLifted, {
  pelvis: { x: -0.075, pitch: 5 },
  leftLeg: { flexion: 10, abduction: 0, knee: 120, ankle: -35 },
  leftArm: { flexion: -34, abduction: 8, elbow: 24 },
});

const held = derivePose(kneeBent, {
  pelvis: { pitch: 0 },
  leftLeg: { flexion: -8, knee: 148, ankle: -45 },
  leftArm: {
    anchor: 'leftAnkle',
    target: [0.035, 0, -0.03],
    palm: [-1, 0, 0.7],
    elbowDirection: [0.5, 0, -1],
    retraction: 8,
  },
});

export default defineMotion({
  timeline: createHold(standing, held, { via: [footLifted, kneeBent], transitionSeconds: 1.7, holdSeconds: 2.6 }),
  gear: [createWall({ x: WALL_X, yaw: 90 })],
  primaryMuscles: ['leftQuads'],
  secondaryMuscles: ['leftHipFlexors'],
  cameras: [
    { azimuth: 92, elevation: 5 },
    { azimuth: 42, elevation: 8 },
  ],
  contacts: ['rightFoot', 'rightHand'],
  rules: [
    reachRange('kneeFlexion', [140, 155], 'left'),
    keepWithin('hipAbduction', [-8, 8], 'left'),
    keepWithin('trunkLean', [0, 10]),
  ],
});
