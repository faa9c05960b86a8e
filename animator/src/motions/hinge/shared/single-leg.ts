import {
  alignLandmark,
  bendKnees,
  createRep,
  derivePose,
  keepWithin,
  type MotionDefinition,
  type PoseChanges,
  reachRange,
  STANDING,
} from '../../../authoring';

/** Balanced on a soft left knee, with the right foot just off the floor. Its angles are from the vertical. */
export const ON_LEFT_LEG = derivePose(STANDING, {
  pelvis: { pitch: 4 },
  leftLeg: { target: [0.07, 0, 0.075], toeOut: 4 },
  rightLeg: { axes: 'world', flexion: 0, abduction: 1, knee: 48, ankle: 5 },
  goals: {
    'pelvis.y': bendKnees(12, 'left'),
    'pelvis.x': alignLandmark('centerOfMass', 'x', 'leftMidFoot', -0.01),
    'pelvis.z': alignLandmark('centerOfMass', 'z', 'leftMidFoot'),
  },
});

/** `topArms` and `bottomArms` pose the arms by angles from the vertical. */
export function createSingleLegDeadlift(
  topArms: PoseChanges,
  bottomArms: PoseChanges,
): Omit<MotionDefinition, 'cameras'> {
  const top = derivePose(ON_LEFT_LEG, { arms: { axes: 'world', elbow: 6 } }, topArms);
  const bottom = derivePose(top, bottomArms, {
    pelvis: { pitch: 82 },
    spine: { flexion: -3 },
    neck: { flexion: -8 },
    rightLeg: { flexion: -81, knee: 4, ankle: 0 },
    goals: { 'pelvis.y': bendKnees(24, 'left') },
  });
  return {
    timeline: createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.2 }),
    primaryMuscles: ['leftHamstrings', 'leftGlutes'],
    secondaryMuscles: ['lowerBack', 'abs'],
    contacts: ['leftFoot'],
    rules: [
      keepWithin('hipFlexion', [-8, 10], 'right'),
      keepWithin('kneeFlexion', [8, 30], 'left'),
      reachRange('trunkLean', [75, 90]),
    ],
  };
}
