import {
  alternateSides,
  bendKnees,
  createSequence,
  createSplitStance,
  defineMotion,
  derivePose,
  HANDS_ON_HIPS,
  keepWithin,
  reachRange,
  restPart,
  STANDING,
} from '../../authoring';

const standing = derivePose(STANDING, { arms: HANDS_ON_HIPS });

const steppedBack = derivePose(createSplitStance(0.95), {
  arms: HANDS_ON_HIPS,
  pelvis: { z: -0.3, pitch: 9 },
  goals: { 'pelvis.y': bendKnees(28) },
});

const bottom = derivePose(steppedBack, {
  pelvis: { y: 0.52, z: -0.41 },
  rightLeg: { heelRaise: 72 },
  goals: { 'pelvis.y': restPart('rightKnee', 0.04) },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(standing, [
      { to: steppedBack, seconds: 0.9 },
      { to: bottom, seconds: 1, pauseSeconds: 0.1, breath: 'inhale', isPeak: true },
      { to: steppedBack, seconds: 0.67, breath: 'exhale' },
      { to: standing, seconds: 0.9, pauseSeconds: 0.2 },
    ]),
  ),
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings', 'calves'],
  cameras: [
    { azimuth: 35, elevation: 8 },
    { azimuth: 98, elevation: 6 },
  ],
  contacts: [],
  rules: [reachRange('kneeHeight', [0.06, 0.14]), keepWithin('trunkLean', [0, 15])],
});
