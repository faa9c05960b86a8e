import { createRep, defineMotion } from '../../authoring';
import { createCablePair } from '../press/shared/cable-pair';
import { createStaggeredStance } from '../press/shared/postures';
import { CHEST_FLY, closeArms, openArms } from './shared/chest-flies';

const stance = createStaggeredStance(18);

export default defineMotion({
  ...CHEST_FLY,
  timeline: createRep(openArms(stance, { flexion: 55, abduction: 86, rotation: -50 }), closeArms(stance, 55), {
    firstPhase: 'concentric',
    concentricSeconds: 1.1,
  }),
  gear: createCablePair([0.86, 1.98, -0.5]),
  cameras: [
    { azimuth: -36, elevation: 8 },
    { azimuth: 3, elevation: 6 },
  ],
  contacts: ['foot'],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
