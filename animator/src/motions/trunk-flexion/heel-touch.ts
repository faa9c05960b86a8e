import {
  alignLandmark,
  alternateSides,
  createSequence,
  defineMotion,
  derivePose,
  getLandmark,
  keepWithin,
  limitTravel,
  mirrorPose,
  placeLandmark,
  reachRange,
  SUPINE_KNEES_BENT,
} from '../../authoring';
import { addSide } from '../../body/sides';
import type { Measure } from '../../checks/measures';
import { createSupineMat, curlTrunk } from './shared/supine';

const FINGERTIPS_TO_HEEL: Measure = {
  name: 'fingertipsToHeel',
  unit: 'm',
  evaluate: (skeleton, side) =>
    getLandmark(skeleton, addSide(side, 'fingertips')).distanceTo(getLandmark(skeleton, addSide(side, 'heel'))),
};

const touchingLeft = derivePose(SUPINE_KNEES_BENT, curlTrunk(40), {
  spine: { sideBend: 28 },
  arms: { flexion: 76, supination: 0, retraction: 0 },
  leftArm: { abduction: -6, shrug: -8 },
  rightArm: { abduction: 22 },
  legs: { target: [0.16, 0, 0.55] },
  goals: {
    'leftArm.abduction': alignLandmark('leftFingertips', 'x', 'leftHeel', 0.045),
    'leftArm.flexion': placeLandmark('leftFingertips', 'y', 0.06),
    'rightArm.flexion': placeLandmark('rightFingertips', 'y', 0.08),
  },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(touchingLeft, [{ to: mirrorPose(touchingLeft), seconds: 1, pauseSeconds: 0.2, breath: 'exhale' }]),
  ),
  gear: [createSupineMat()],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs'],
  cameras: [
    { azimuth: 80, elevation: 20 },
    { azimuth: -150, elevation: 55 },
  ],
  contacts: ['pelvis', 'foot'],
  rules: [
    reachRange(FINGERTIPS_TO_HEEL, [0, 0.07]),
    keepWithin('spineFlexion', [25, 45]),
    limitTravel('spineSideBend', [45, 70]),
  ],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
