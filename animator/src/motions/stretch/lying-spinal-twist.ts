import {
  alternateSides,
  createSequence,
  defineMotion,
  derivePose,
  getBone,
  keepWithin,
  limitTravel,
  restPart,
  SUPINE,
} from '../../authoring';
import { createSupineMat } from '../trunk-flexion/shared/supine';

const centered = derivePose(SUPINE, {
  arms: { target: [0.712, 0.038, -0.44], palm: 'up', fingers: 'outward', elbowDirection: [0, -1, 0.1], retraction: 10 },
  legs: { axes: 'pelvis', flexion: 88, abduction: -2, knee: 95, ankle: -15 },
});

const twisted = derivePose(centered, {
  pelvis: { twist: 68 },
  spine: { twist: -62 },
  neck: { twist: -55 },
  leftLeg: { abduction: 10 },
  rightLeg: { abduction: -24, rotation: 4 },
  goals: { 'leftLeg.abduction': restPart('leftKnee', 0.008) },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(centered, [
      { to: twisted, seconds: 1.3, pauseSeconds: 1.4, breath: 'exhale' },
      { to: centered, seconds: 1.3, breath: 'inhale' },
    ]),
  ),
  gear: [createSupineMat()],
  primaryMuscles: ['lowerBack', 'lats', 'obliques'],
  cameras: [
    { azimuth: 140, elevation: 48 },
    { azimuth: -90, elevation: 14 },
  ],
  contacts: ['pelvis', 'chest', 'head', 'hand'],
  rules: [
    limitTravel('spineTwist', [100, 130]),
    keepWithin(
      {
        name: 'shoulderHeight',
        unit: 'm',
        evaluate: (skeleton, side) => getBone(skeleton, 'upperArm', side).position.y,
      },
      [0, 0.13],
    ),
  ],
  thumbnail: { cameraIndex: 0 },
});
