import {
  alternateSides,
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';
import { swingArms } from './shared/running';
import { repeatInOneBreath } from './shared/timing';

const standing = derivePose(STANDING, swingArms(0), {
  legs: { target: [0.095, 0, 0.075], toeOut: 4 },
  goals: { 'pelvis.y': bendKnees(12) },
});

const kneeLifted = derivePose(standing, swingArms(34), {
  pelvis: { x: 0.05 },
  rightLeg: { target: [-0.06, 0.41, 0.36], heelRaise: 18 },
  goals: { 'pelvis.y': bendKnees(7) },
});

const step = createSequence(standing, [
  { to: kneeLifted, seconds: 0.4 },
  { to: standing, seconds: 0.4 },
]);

export default defineMotion({
  timeline: repeatInOneBreath(alternateSides(step), 2),
  primaryMuscles: ['quads', 'hipFlexors'],
  secondaryMuscles: ['calves', 'abs'],
  cameras: [
    { azimuth: 38, elevation: 8 },
    { azimuth: -80, elevation: 5 },
  ],
  contacts: [],
  rules: [reachRange('hipFlexion', [70, 95]), keepWithin('trunkLean', [0, 6])],
  thumbnail: { cameraIndex: 0 },
});
