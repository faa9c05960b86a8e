import { createDumbbells, createRep, defineMotion, derivePose, reachRange } from '../../authoring';
import { createPreacherBench } from '../../gear/machines/preacher-bench';
import { PREACHER_POSTURE, UPPER_ARMS_ON_PAD } from './shared/preacher-posture';

const bottom = derivePose(PREACHER_POSTURE, {
  leftArm: { elbow: 18, supination: 88, hand: 'grip' },
  // The free forearm lies across the pad.
  rightArm: { abduction: 18, rotation: -88, elbow: 98, hand: 'fist' },
});

const top = derivePose(bottom, { leftArm: { elbow: 126 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createPreacherBench(), createDumbbells('left')],
  primaryMuscles: ['leftBiceps'],
  secondaryMuscles: ['leftBrachialis', 'leftForearms'],
  cameras: [
    { azimuth: -28, elevation: 16 },
    { azimuth: 78, elevation: 10 },
  ],
  contacts: ['foot', 'pelvis', 'upperArm'],
  rules: [UPPER_ARMS_ON_PAD, reachRange('forearmTilt', [0, 10], 'left')],
  thumbnail: { pose: 'middle' },
});
