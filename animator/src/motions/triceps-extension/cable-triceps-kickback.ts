import { createCableStation, createHinge, defineMotion, derivePose, type Triple } from '../../authoring';
import { createTowerHandle } from '../../gear/tower-handle';
import { createKickback } from './shared/kickback';

const SUPPORT_HANDLE: Triple = [-0.08, 1, 0.84];

const stance = derivePose(createHinge(72, 30), {
  rightArm: { target: SUPPORT_HANDLE, thumb: 'up', hand: 'grip', elbowDirection: [0.4, -0.3, 1] },
});

export default defineMotion({
  ...createKickback(stance),
  gear: [
    createCableStation({ pulley: [0.1, 0.3, 0.8], attachment: 'handle', towerOffset: [0, 0, 0.16] }),
    createTowerHandle(SUPPORT_HANDLE, [0, 0, 0.12]),
  ],
  cameras: [
    { azimuth: 82, elevation: 8 },
    { azimuth: 120, elevation: 26 },
  ],
  thumbnail: { cameraIndex: 0 },
});
