import { createSeated, derivePose, limitTravel, type Pose, type Rule } from '../../../authoring';

const seated = derivePose(createSeated({ seatHeight: 0.56, recline: 14 }), {
  arms: { anchor: 'pelvis', target: [0.28, -0.09, -0.04], thumb: [0, 0.35, 1], hand: 'grip' },
  // Horizontal thighs make `abduction` a rotation about the levers' vertical axes.
  legs: { axes: 'world', flexion: 90, knee: 86 },
});

export function createHipMachinePose(abduction: number): Pose {
  return derivePose(seated, { legs: { abduction } });
}

export const HIP_MACHINE_RULES: Rule[] = [limitTravel('hipAbduction', [35, 50]), limitTravel('kneeFlexion', [0, 2])];
