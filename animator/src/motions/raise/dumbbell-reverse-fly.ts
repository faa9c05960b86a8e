import { createDumbbells, createHinge, createRep, defineMotion, derivePose, keepWithin } from '../../authoring';
import { REVERSE_FLY_RULES } from './shared/rules';

const bottom = derivePose(createHinge(76, 28), {
  arms: { flexion: 0, abduction: 3, rotation: -75, elbow: 18, supination: 75, hand: 'grip', retraction: -8 },
});

const top = derivePose(bottom, { arms: { abduction: 92, retraction: 12 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createDumbbells()],
  primaryMuscles: ['rearDelts'],
  secondaryMuscles: ['midBack', 'traps', 'rotatorCuff'],
  cameras: [
    { azimuth: 48, elevation: 12 },
    { azimuth: -20, elevation: 24 },
  ],
  contacts: ['foot'],
  rules: [...REVERSE_FLY_RULES, keepWithin('trunkLean', [65, 90])],
  thumbnail: { cameraIndex: 1 },
});
