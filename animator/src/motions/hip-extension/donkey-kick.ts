import { createMat, createRep, defineMotion, derivePose, keepWithin, limitTravel, QUADRUPED } from '../../authoring';

const bottom = derivePose(QUADRUPED, { leftLeg: { flexion: -2, knee: 96, ankle: -45 } });
const top = derivePose(bottom, { leftLeg: { flexion: -88, abduction: 1, knee: 90, ankle: 0 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createMat()],
  primaryMuscles: ['leftGlutes'],
  secondaryMuscles: ['leftHamstrings', 'abs'],
  cameras: [
    { azimuth: 84, elevation: 8 },
    { azimuth: 132, elevation: 24 },
  ],
  contacts: ['hand', 'rightKnee'],
  rules: [keepWithin('kneeFlexion', [80, 100], 'left'), limitTravel('trunkLean', [0, 4])],
});
