import {
  bendElbows,
  bendKnees,
  createKettlebells,
  createSequence,
  defineMotion,
  derivePose,
  limitTravel,
  PALMS_DOWN,
  placeLandmark,
  restPart,
  straightenElbows,
  SUPINE,
  type Goals,
} from '../../authoring';
import { RIGHT_ARM_VERTICAL, VERTICAL_ARM_RULES } from './shared/overhead-kettlebell';

const KNEE_X = 0.17;
const FRONT_FOOT_Z = 0.54;

const lying = derivePose(SUPINE, RIGHT_ARM_VERTICAL, {
  leftArm: { ...PALMS_DOWN, target: [0.64, 0, -0.13], fingers: [1, 0, 0.5], elbowDirection: [0, -0.35, -1] },
  leftLeg: { abduction: 22, ankle: -5 },
  rightLeg: { target: [-0.12, 0, FRONT_FOOT_Z], toeOut: 8 },
  goals: { 'pelvis.roll': bendElbows(8, 'left') },
});

const rolling = derivePose(lying, {
  pelvis: { pitch: -72, roll: 5, twist: 14 },
  spine: { flexion: 8, twist: 10 },
  neck: { flexion: 0, twist: -22 },
  goals: { 'pelvis.pitch': restPart('leftElbow'), 'pelvis.roll': bendElbows(24, 'left') },
});

const onElbow = derivePose(rolling, {
  pelvis: { pitch: -45, roll: 22, twist: 16 },
  spine: { flexion: 4, twist: 14 },
  neck: { flexion: -12, twist: -42 },
  goals: { 'pelvis.pitch': restPart('leftElbow'), 'pelvis.roll': bendElbows(76, 'left') },
});

const onHand = derivePose(onElbow, {
  pelvis: { pitch: -26, roll: 14, twist: 10 },
  neck: { flexion: -24, twist: -45 },
  goals: { 'pelvis.roll': straightenElbows('left') },
});

const bridged = derivePose(onHand, {
  pelvis: { x: 0.19, y: 0.46, z: 0.12, pitch: -52, roll: 40, twist: 36 },
  spine: { flexion: 0, twist: 22 },
  neck: { flexion: -8, twist: -58 },
  leftLeg: { abduction: 14 },
  goals: { 'pelvis.roll': straightenElbows('left') },
});

const kneeDrawnIn = derivePose(bridged, {
  pelvis: { x: 0.17, y: 0.53, z: 0.08, pitch: -44 },
  leftLeg: { flexion: 92, abduction: 32, rotation: 42, knee: 88, ankle: 10 },
  goals: { 'leftLeg.flexion': restPart('leftFoot', 0.06) },
});

const sweeping = derivePose(bridged, {
  pelvis: { x: 0.13, y: 0.58, z: 0.03, pitch: -25, roll: 52, twist: 22 },
  spine: { sideBend: 8, twist: 8 },
  leftLeg: { flexion: 52, abduction: 28, rotation: 76, knee: 148, ankle: 15 },
  goals: { 'pelvis.roll': straightenElbows('left') },
});

const KNEE_PLANTED: Goals = {
  'pelvis.x': placeLandmark('leftKnee', 'x', KNEE_X),
  'pelvis.y': restPart('leftKnee'),
  'pelvis.z': placeLandmark('leftKnee', 'z', 0),
};

const kneeDown = derivePose(sweeping, {
  pelvis: { yaw: 30, pitch: 30, roll: 48, twist: -12 },
  spine: { sideBend: 14, twist: -22 },
  leftLeg: { flexion: 0, abduction: 10, rotation: 55, knee: 104, ankle: 10, toeBend: 50 },
  goals: { ...KNEE_PLANTED, 'pelvis.roll': straightenElbows('left'), 'leftLeg.knee': restPart('leftFoot') },
});

const kneeling = derivePose(kneeDown, {
  pelvis: { yaw: 12, pitch: 3, roll: 0, twist: 0 },
  spine: { sideBend: 0, twist: -6 },
  neck: { flexion: -20, twist: -25 },
  leftArm: { abduction: 28, elbow: 12 },
  leftLeg: { abduction: 5 },
});

const lunge = derivePose(kneeling, {
  pelvis: { x: 0.05, z: 0, yaw: 0 },
  spine: { twist: 0 },
  neck: { flexion: 0, twist: 0 },
  leftLeg: { target: [KNEE_X + 0.02, 0, -0.45], heelRaise: 82 },
});

const splitStance = derivePose(lunge, {
  pelvis: { x: 0, y: 0.82, z: 0.14, pitch: 10 },
  leftLeg: { heelRaise: 58 },
  goals: { 'pelvis.y': bendKnees(22, 'left') },
});

const standing = derivePose(lunge, {
  pelvis: { x: 0.025, y: 0.94, z: FRONT_FOOT_Z - 0.1, pitch: 1 },
  leftArm: { abduction: 16 },
  leftLeg: { target: [KNEE_X, 0, FRONT_FOOT_Z], toeOut: 8, heelRaise: 0 },
  goals: { 'pelvis.y': bendKnees(8) },
});

const STAGE = { seconds: 0.8, pauseSeconds: 0.2 };

export default defineMotion({
  timeline: createSequence(lying, [
    { ...STAGE, to: onElbow, via: [rolling], breath: 'exhale' },
    { ...STAGE, to: onHand, seconds: 0.6, breath: 'inhale' },
    { ...STAGE, to: bridged, seconds: 0.7, breath: 'exhale' },
    { ...STAGE, to: kneeDown, via: [kneeDrawnIn, sweeping], seconds: 1.3, breath: 'inhale' },
    { to: kneeling, seconds: 0.8, breath: 'exhale' },
    { ...STAGE, to: lunge, seconds: 0.5, breath: 'inhale' },
    { to: splitStance, seconds: 0.7, breath: 'exhale' },
    { to: standing, seconds: 0.8, pauseSeconds: 0.5, isPeak: true },
    { to: splitStance, seconds: 0.8 },
    { ...STAGE, to: lunge, seconds: 0.7, breath: 'inhale' },
    { to: kneeling, seconds: 0.5 },
    { ...STAGE, to: kneeDown, breath: 'exhale' },
    { ...STAGE, to: bridged, via: [sweeping, kneeDrawnIn], seconds: 1.3, breath: 'inhale' },
    { ...STAGE, to: onHand, seconds: 0.7, breath: 'exhale' },
    { ...STAGE, to: onElbow, seconds: 0.6 },
    { ...STAGE, to: lying, via: [rolling], pauseSeconds: 0.5, breath: 'inhale' },
  ]),
  gear: [createKettlebells('right')],
  primaryMuscles: ['abs', 'obliques', 'rightFrontDelts', 'rightSideDelts'],
  secondaryMuscles: ['quads', 'triceps'],
  cameras: [
    { azimuth: 32, elevation: 16 },
    { azimuth: 88, elevation: 14 },
  ],
  contacts: ['rightFoot'],
  // The free heel slides as the hips rise, and the toes as the shin swivels.
  slidingParts: ['leftFoot'],
  rules: [...VERTICAL_ARM_RULES, limitTravel('trunkLean', [80, 100])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
