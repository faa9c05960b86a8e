import { defineMotion } from '../../authoring';
import { createSingleLegDeadlift } from './shared/single-leg';

export default defineMotion({
  ...createSingleLegDeadlift(
    { arms: { flexion: 12, abduction: 2, rotation: -30, supination: -50 } },
    { arms: { flexion: -2 } },
  ),
  cameras: [
    { azimuth: 68, elevation: 8 },
    { azimuth: 122, elevation: 8 },
  ],
});
