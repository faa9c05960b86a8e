import { bendElbows, createMat, defineMotion, derivePose, keepWithin } from '../../authoring';
import { BRIDGE_BOTTOM, raiseHips, RIBS_DOWN_RULE } from './shared/bridge';
import { BAR_ON_HIPS, PADDED_BARBELL } from './shared/padded-barbell';
import { createPausedRep } from './shared/paused-rep';

const bottom = derivePose(
  BRIDGE_BOTTOM,
  { arms: BAR_ON_HIPS },
  {
    arms: { target: [0.48, 0.018, 0.04], shrug: 8 },
    legs: { target: [0.14, 0, 0.56] },
    goals: { 'arms.x': bendElbows(26) },
  },
);

export default defineMotion({
  timeline: createPausedRep(bottom, raiseHips(bottom)),
  gear: [createMat(), ...PADDED_BARBELL],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'abs'],
  cameras: [
    { azimuth: 128, elevation: 24 },
    { azimuth: -36, elevation: 8 },
  ],
  contacts: ['foot', 'chest', 'head'],
  rules: [RIBS_DOWN_RULE, keepWithin('elbowFlexion', [0, 30])],
});
