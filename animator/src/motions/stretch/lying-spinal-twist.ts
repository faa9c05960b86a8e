import {
  alternateSides,
  buildBox,
  createFixedGear,
  createSequence,
  defineMotion,
  derivePose,
  getBone,
  keepWithin,
  limitTravel,
  restPart,
  SUPINE,
} from '../../authoring';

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
  // `createMat` would align the mat with the spread arms instead of the spine.
  gear: [
    createFixedGear([
      buildBox([0, -0.004, -0.18], [0.7, 0.008, 1.6], { name: 'mat', material: 'mat', cornerRadius: 0.003 }),
    ]),
  ],
  primaryMuscles: ['lowerBack', 'lats'],
  secondaryMuscles: ['glutes', 'obliques'],
  cameras: [
    { azimuth: 12, elevation: 48 },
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
