import { createRep, defineMotion, derivePose } from '../../authoring';
import { createPreacherCurlMachine } from '../../gear/machines/preacher-bench';
import { UNDERHAND_GRIP } from './shared/grip-rules';
import { PREACHER_POSTURE, UPPER_ARMS_ON_PAD } from './shared/preacher-posture';

// Parallel arms keep the grips at one radius and one spacing, as the lever requires.
const bottom = derivePose(PREACHER_POSTURE, { arms: { abduction: 0, elbow: 18, supination: 90, hand: 'grip' } });

const top = derivePose(bottom, { arms: { elbow: 118 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createPreacherCurlMachine()],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: 32, elevation: 16 },
    { azimuth: 74, elevation: 10 },
  ],
  contacts: ['foot', 'pelvis', 'upperArm'],
  rules: [UPPER_ARMS_ON_PAD, UNDERHAND_GRIP],
  thumbnail: { pose: 'middle' },
});
