import { createDumbbells, defineMotion } from '../../authoring';
import { createSingleLegDeadlift } from './shared/single-leg';

export default defineMotion({
  ...createSingleLegDeadlift(
    {
      leftArm: { abduction: 16 },
      rightArm: { flexion: 12, abduction: 0, rotation: -35, supination: -55, hand: 'grip' },
    },
    { leftArm: { abduction: 50 }, rightArm: { flexion: -6 } },
  ),
  gear: [createDumbbells('right')],
  cameras: [
    { azimuth: -62, elevation: 8 },
    { azimuth: 112, elevation: 8 },
  ],
});
