import { createCableStation, createRep, defineMotion, derivePose, STANDING, type Triple } from '../../authoring';
import { createTowerHandle } from '../../gear/tower-handle';
import { LATERAL_RAISE_TOP_ARM } from './shared/lateral-raise';
import { SHOULDER_HEIGHT_RULES } from './shared/rules';

const SUPPORT_HANDLE: Triple = [-0.58, 1.2, 0.1];

const bottom = derivePose(STANDING, {
  leftArm: { axes: 'world', flexion: 15, abduction: -3, rotation: -20, elbow: 16, supination: 15, hand: 'grip' },
  rightArm: { target: SUPPORT_HANDLE, thumb: 'up', hand: 'grip', elbowDirection: [0.2, -1, -0.3] },
});

const top = derivePose(bottom, { leftArm: { ...LATERAL_RAISE_TOP_ARM, abduction: 76 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.2 }),
  gear: [
    createCableStation({ pulley: [-0.54, 0.16, 0.28], attachment: 'handle', towerOffset: [-0.16, 0, 0] }),
    createTowerHandle(SUPPORT_HANDLE, [-0.12, 0, 0]),
  ],
  primaryMuscles: ['leftSideDelts'],
  secondaryMuscles: ['leftFrontDelts'],
  cameras: [
    { azimuth: 14, elevation: 6 },
    { azimuth: 140, elevation: 20 },
  ],
  contacts: ['foot'],
  rules: SHOULDER_HEIGHT_RULES,
  thumbnail: { cameraIndex: 0 },
});
