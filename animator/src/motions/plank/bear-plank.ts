import {
  createHold,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  QUADRUPED,
  restPart,
} from '../../authoring';

const kneesDown = derivePose(QUADRUPED, {
  pelvis: { z: 0 },
  legs: { target: [0.115, 0, -0.49], heelRaise: 78 },
});

const hovering = derivePose(kneesDown, {
  legs: { heelRaise: 68 },
  goals: { 'pelvis.y': restPart('knee', 0.065) },
});

export default defineMotion({
  timeline: createHold(kneesDown, hovering, { transitionSeconds: 0.9 }),
  gear: [createMat()],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['quads', 'frontDelts'],
  cameras: [
    { azimuth: 90, elevation: 3 },
    { azimuth: -55, elevation: 8 },
  ],
  contacts: ['foot', 'hand'],
  ruleExceptions: { hipFlexion: 'The knees stay under the hips.' },
  rules: [keepWithin('hipFlexion', [70, 100]), limitTravel('kneeHeight', [0.04, 0.08])],
  thumbnail: { cameraIndex: 0 },
});
