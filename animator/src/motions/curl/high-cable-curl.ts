import { createCableStation, createRep, defineMotion, derivePose, keepWithin, STANDING } from '../../authoring';
import { UNDERHAND_GRIP } from './shared/grip-rules';

const extended = derivePose(STANDING, {
  arms: { abduction: 98, rotation: 84, elbow: 12, supination: 85, hand: 'grip', shrug: -3 },
  legs: { target: [0.19, 0, 0.075] },
});

const flexed = derivePose(extended, { arms: { elbow: 126 } });

export default defineMotion({
  timeline: createRep(extended, flexed, { firstPhase: 'concentric' }),
  gear: [
    createCableStation({ pulley: [1.05, 1.9, 0], attachment: 'handle', side: 'left' }),
    createCableStation({ pulley: [-1.05, 1.9, 0], attachment: 'handle', side: 'right' }),
  ],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -34, elevation: 3 },
    { azimuth: 44, elevation: 20 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('armElevation', [90, 105]), UNDERHAND_GRIP],
});
