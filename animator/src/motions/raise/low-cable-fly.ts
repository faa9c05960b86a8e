import { createRep, defineMotion } from '../../authoring';
import { createCablePair } from '../press/shared/cable-pair';
import { createStaggeredStance } from '../press/shared/postures';
import { CHEST_FLY, closeArms, openArms } from './shared/chest-flies';

const stance = createStaggeredStance(7);

export default defineMotion({
  ...CHEST_FLY,
  timeline: createRep(openArms(stance, { flexion: -12, abduction: 35, rotation: 0 }), closeArms(stance, 80), {
    firstPhase: 'concentric',
    concentricSeconds: 1.1,
  }),
  gear: createCablePair([0.85, 0.2, -0.55]),
  cameras: [
    { azimuth: -36, elevation: 8 },
    { azimuth: 4, elevation: 8 },
  ],
  contacts: ['foot'],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
