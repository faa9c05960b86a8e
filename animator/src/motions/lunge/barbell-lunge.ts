import { createBarbell, defineMotion } from '../../authoring';
import { BARBELL_ON_BACK } from '../squat/shared/arm-poses';
import { createForwardLunge, LUNGE_DEFAULTS } from './shared/lunges';

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: createForwardLunge(BARBELL_ON_BACK),
  gear: [createBarbell('light')],
  secondaryMuscles: ['hamstrings', 'abs'],
  cameras: [
    { azimuth: -40, elevation: 8 },
    { azimuth: 116, elevation: 8 },
  ],
  thumbnail: { cameraIndex: 0 },
});
