import {
  alignLandmark,
  createDumbbells,
  createFlatBench,
  createRep,
  createSeated,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
} from '../../authoring';

const bottom = derivePose(createSeated({ recline: -42 }), {
  spine: { flexion: 8 },
  neck: { flexion: -8 },
  legs: { target: [0.39, 0, 0.48], toeOut: 30 },
  leftArm: { flexion: 0, abduction: 0, rotation: -42, elbow: 10, supination: 82, hand: 'grip', retraction: -6 },
  rightArm: {
    anchor: 'rightKnee',
    target: [0, 0.06, -0.02],
    palm: 'down',
    fingers: [0.5, -0.15, 1],
    elbowDirection: [1, -0.3, -0.5],
  },
  goals: { 'leftArm.abduction': alignLandmark('leftElbow', 'x', 'leftKnee', -0.11) },
});

const top = derivePose(bottom, { leftArm: { elbow: 124 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createFlatBench({ z: -0.48 }), createDumbbells('left')],
  primaryMuscles: ['leftBiceps'],
  secondaryMuscles: ['leftBrachialis', 'leftForearms'],
  cameras: [
    { azimuth: 14, elevation: 4 },
    { azimuth: -38, elevation: 6 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [limitTravel('armElevation', [0, 4], 'left'), keepWithin('trunkLean', [35, 60])],
  thumbnail: { pose: 'middle' },
});
