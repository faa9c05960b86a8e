import {
  alternateSides,
  bendKnees,
  createPose,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  mirrorPose,
} from '../../authoring';
import { createTreadmill, TREADMILL_BELT_HEIGHT } from '../../gear/machines/treadmill';
import { swingArms } from './shared/running';
import { repeatInOneBreath } from './shared/timing';

const touchdown = createPose(swingArms(-24), {
  pelvis: { pitch: 8 },
  neck: { flexion: -6 },
  leftLeg: { target: [0.08, TREADMILL_BELT_HEIGHT, 0.27], toeOut: 4, isSliding: true },
  rightLeg: { flexion: -3, knee: 62, ankle: -20 },
  goals: { 'pelvis.y': bendKnees(18, 'left') },
});

const midStance = derivePose(touchdown, swingArms(2), {
  leftLeg: { target: [0.08, TREADMILL_BELT_HEIGHT, -0.02], heelRaise: 6 },
  rightLeg: { flexion: 28, knee: 96, ankle: -8 },
  goals: { 'pelvis.y': bendKnees(36, 'left') },
});

const toeOff = derivePose(touchdown, swingArms(30), {
  leftLeg: { target: [0.08, TREADMILL_BELT_HEIGHT, -0.31], heelRaise: 44 },
  rightLeg: { flexion: 44, knee: 66, ankle: 2 },
  goals: { 'pelvis.y': bendKnees(16, 'left') },
});

const step = createSequence(touchdown, [
  { to: midStance, seconds: 0.13, easing: 'linear' },
  { to: toeOff, seconds: 0.13, easing: 'linear', isPeak: true },
  { to: mirrorPose(touchdown), seconds: 0.13, easing: 'linear', jumpHeight: 0.012 },
]);

export default defineMotion({
  timeline: repeatInOneBreath(alternateSides(step), 2),
  gear: [createTreadmill()],
  primaryMuscles: ['quads', 'hamstrings', 'calves', 'glutes'],
  cameras: [
    { azimuth: 78, elevation: 7 },
    { azimuth: -140, elevation: 12 },
  ],
  contacts: [],
  // The belt carries the planted foot backward.
  slidingParts: ['foot'],
  isBallistic: true,
  rules: [keepWithin('trunkLean', [3, 12]), keepWithin('elbowFlexion', [75, 105])],
  thumbnail: { cameraIndex: 0 },
});
