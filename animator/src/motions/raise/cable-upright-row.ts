import { createCableStation, defineMotion } from '../../authoring';
import { createUprightRow } from './shared/upright-row';

export default defineMotion({
  ...createUprightRow(0.24),
  gear: [createCableStation({ pulley: [0, 0.16, 0.55], attachment: 'bar' })],
  cameras: [
    { azimuth: 52, elevation: 12 },
    { azimuth: -125, elevation: 14 },
  ],
  thumbnail: { cameraIndex: 0 },
});
