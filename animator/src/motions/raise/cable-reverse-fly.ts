import { createCableStation, createRep, defineMotion, derivePose, STANDING } from '../../authoring';
import { REVERSE_FLY_RULES } from './shared/rules';

// The left arm is higher, so that the forearms and the cables clear each other.
const crossed = derivePose(STANDING, {
  arms: { abduction: -14, rotation: -70, elbow: 16, supination: 70, hand: 'grip', retraction: -8 },
  leftArm: { flexion: 91 },
  rightArm: { flexion: 77 },
});

const open = derivePose(crossed, { arms: { abduction: 86, retraction: 12 } });

export default defineMotion({
  timeline: createRep(crossed, open, { firstPhase: 'concentric', concentricSeconds: 1.2 }),
  gear: [
    createCableStation({ pulley: [-0.8, 1.48, 1], attachment: 'handle', side: 'left' }),
    createCableStation({ pulley: [0.8, 1.38, 1], attachment: 'handle', side: 'right' }),
  ],
  primaryMuscles: ['rearDelts'],
  secondaryMuscles: ['midBack', 'traps', 'rotatorCuff'],
  cameras: [
    { azimuth: 0, elevation: 16 },
    { azimuth: 160, elevation: 24 },
  ],
  contacts: ['foot'],
  rules: REVERSE_FLY_RULES,
});
