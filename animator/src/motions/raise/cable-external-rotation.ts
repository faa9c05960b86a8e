import { createCableStation, createRep, defineMotion, derivePose, HANDS_ON_HIPS, STANDING } from '../../authoring';
import { EXTERNAL_ROTATION_RULES } from './shared/rules';

const rotatedIn = derivePose(STANDING, {
  arms: HANDS_ON_HIPS,
  leftArm: { flexion: 12, abduction: 7, rotation: -55, elbow: 88, hand: 'grip' },
});

const rotatedOut = derivePose(rotatedIn, { leftArm: { flexion: 4, rotation: 55, retraction: 5 } });

export default defineMotion({
  timeline: createRep(rotatedIn, rotatedOut, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createCableStation({ pulley: [-0.75, 1.14, 0.28], attachment: 'handle', towerOffset: [-0.16, 0, 0] })],
  primaryMuscles: ['leftRotatorCuff', 'leftRearDelts'],
  cameras: [
    { azimuth: 18, elevation: 16 },
    { azimuth: 140, elevation: 18 },
  ],
  contacts: ['foot'],
  rules: EXTERNAL_ROTATION_RULES,
});
