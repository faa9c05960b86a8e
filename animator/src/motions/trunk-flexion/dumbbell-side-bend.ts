import {
  createDumbbells,
  createRep,
  defineMotion,
  derivePose,
  HANDS_BEHIND_HEAD,
  keepWithin,
  placeLandmark,
  reachRange,
  STANDING,
} from '../../authoring';

const upright = derivePose(STANDING, {
  arms: HANDS_BEHIND_HEAD,
  leftArm: { axes: 'world', abduction: 8, elbow: 5, hand: 'grip' },
  goals: { 'leftArm.abduction': placeLandmark('leftGrip', 'x', 0.245) },
});

const bent = derivePose(upright, {
  spine: { sideBend: 34 },
  goals: { 'leftArm.abduction': placeLandmark('leftGrip', 'x', 0.27) },
});

export default defineMotion({
  timeline: createRep(upright, bent, { firstPhase: 'eccentric' }),
  gear: [createDumbbells('left')],
  primaryMuscles: ['rightObliques'],
  secondaryMuscles: ['abs', 'lowerBack'],
  cameras: [
    { azimuth: -8, elevation: 5 },
    { azimuth: -155, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [
    reachRange('spineSideBend', [28, 40]),
    keepWithin('spineFlexion', [-3, 3]),
    keepWithin('spineTwist', [-3, 3]),
  ],
  thumbnail: { cameraIndex: 0 },
});
