import {
  createAdjustableBench,
  createDumbbells,
  createRep,
  createSeated,
  defineMotion,
  derivePose,
  keepWithin,
} from '../../authoring';
import { UNDERHAND_GRIP } from './shared/grip-rules';

const bottom = derivePose(createSeated({ recline: 32 }), {
  neck: { flexion: -8 },
  arms: { flexion: -2, abduction: 15, rotation: 14, elbow: 10, supination: 72, hand: 'grip', retraction: 4 },
  legs: { target: [0.16, 0, 0.57], toeOut: 6 },
});

const top = derivePose(bottom, { arms: { flexion: 2, abduction: 13, elbow: 130, supination: 88 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createAdjustableBench(), createDumbbells()],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -35, elevation: 12 },
    { azimuth: 82, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [keepWithin('shoulderExtension', [20, 45]), UNDERHAND_GRIP],
  thumbnail: { cameraIndex: 1 },
});
