import { defineMotion, keepWithin, limitTravel, reachRange } from '../../authoring';
import { createCablePair } from './shared/cable-pair';
import { HAND_SPACING, SHOULDER_ABOVE_ELBOW } from './shared/measures';
import { createStaggeredStance } from './shared/postures';
import { createStandingPressRep } from './shared/standing-press';

export default defineMotion({
  timeline: createStandingPressRep(createStaggeredStance(12), [-1, 0.15, 0], 0.09),
  gear: createCablePair([0.68, 1.35, -0.6]),
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts', 'abs'],
  cameras: [
    { azimuth: -70, elevation: 8 },
    { azimuth: -16, elevation: 16 },
  ],
  contacts: ['foot'],
  rules: [
    limitTravel('trunkLean', [0, 2]),
    keepWithin(SHOULDER_ABOVE_ELBOW, [0.02, 0.3]),
    reachRange(HAND_SPACING, [0.1, 0.2]),
  ],
  thumbnail: { cameraIndex: 0 },
});
