import { createBand, defineMotion } from '../../authoring';
import { LATERAL_RAISE_TIMELINE } from './shared/lateral-raise';
import { SHOULDER_HEIGHT_RULES } from './shared/rules';

export default defineMotion({
  timeline: LATERAL_RAISE_TIMELINE,
  // The band leaves the floor at the outer edge of each shoe.
  gear: [createBand(['leftGrip', [0.19, 0.008, 0.03], [-0.19, 0.008, 0.03], 'rightGrip'])],
  primaryMuscles: ['sideDelts'],
  secondaryMuscles: ['frontDelts'],
  cameras: [
    { azimuth: -12, elevation: 20 },
    { azimuth: 58, elevation: 16 },
  ],
  contacts: ['foot'],
  rules: SHOULDER_HEIGHT_RULES,
  thumbnail: { cameraIndex: 0 },
});
