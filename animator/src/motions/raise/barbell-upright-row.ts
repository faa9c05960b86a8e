import { createBarbell, defineMotion } from '../../authoring';
import { createUprightRow } from './shared/upright-row';

export default defineMotion({
  ...createUprightRow(0.28),
  gear: [createBarbell('light')],
  cameras: [
    { azimuth: -14, elevation: 12 },
    { azimuth: 50, elevation: 18 },
  ],
});
