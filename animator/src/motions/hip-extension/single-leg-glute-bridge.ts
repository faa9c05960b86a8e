import { alignLandmark, createMat, defineMotion, derivePose, keepWithin } from '../../authoring';
import { BRIDGE_BOTTOM, raiseHips, RIBS_DOWN_RULE } from './shared/bridge';
import { createPausedRep } from './shared/paused-rep';

const bottom = derivePose(BRIDGE_BOTTOM, {
  leftLeg: { target: [0.1, 0, 0.5] },
  rightLeg: { axes: 'world', flexion: 135, knee: 4, ankle: -10 },
  goals: { 'rightLeg.flexion': alignLandmark('rightKnee', 'y', 'leftKnee') },
});

export default defineMotion({
  timeline: createPausedRep(bottom, raiseHips(bottom)),
  gear: [createMat()],
  primaryMuscles: ['leftGlutes'],
  secondaryMuscles: ['leftHamstrings', 'abs'],
  cameras: [
    { azimuth: 96, elevation: 6 },
    { azimuth: 50, elevation: 14 },
  ],
  contacts: ['leftFoot', 'chest', 'head', 'hand'],
  rules: [RIBS_DOWN_RULE, keepWithin('kneeFlexion', [0, 10], 'right')],
});
