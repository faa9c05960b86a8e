import { createDumbbells, defineMotion } from '../../authoring';
import { LATERAL_RAISE_TIMELINE } from './shared/lateral-raise';
import { SHOULDER_HEIGHT_RULES } from './shared/rules';

export default defineMotion({
  timeline: LATERAL_RAISE_TIMELINE,
  gear: [createDumbbells()],
  primaryMuscles: ['sideDelts'],
  secondaryMuscles: ['frontDelts', 'traps'],
  cameras: [
    { azimuth: 15, elevation: 20 },
    { azimuth: 140, elevation: 22 },
  ],
  contacts: ['foot'],
  rules: SHOULDER_HEIGHT_RULES,
  thumbnail: { cameraIndex: 0 },
});
