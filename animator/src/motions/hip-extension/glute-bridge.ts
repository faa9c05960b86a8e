import { createMat, defineMotion, keepWithin } from '../../authoring';
import { BRIDGE_BOTTOM, raiseHips, RIBS_DOWN_RULE } from './shared/bridge';
import { createPausedRep } from './shared/paused-rep';

export default defineMotion({
  timeline: createPausedRep(BRIDGE_BOTTOM, raiseHips(BRIDGE_BOTTOM)),
  gear: [createMat()],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'abs'],
  cameras: [
    { azimuth: 90, elevation: 6 },
    { azimuth: -58, elevation: 10 },
  ],
  contacts: ['foot', 'chest', 'head', 'hand'],
  rules: [RIBS_DOWN_RULE, keepWithin('hipFlexion', [-6, 70])],
});
