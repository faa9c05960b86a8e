import { createDumbbells, defineMotion } from '../../authoring';
import { createUprightRow } from './shared/upright-row';

export default defineMotion({
  ...createUprightRow(0.23, [-1, 0.25, 0]),
  gear: [createDumbbells()],
  cameras: [
    { azimuth: -18, elevation: 12 },
    { azimuth: 62, elevation: 14 },
  ],
  thumbnail: { cameraIndex: 0 },
});
