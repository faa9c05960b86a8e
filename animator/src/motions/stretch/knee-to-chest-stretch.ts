import { createHold, createMat, defineMotion, derivePose, keepWithin, reachRange, SUPINE } from '../../authoring';
import { SUPINE_KNEE_RAISED } from './shared/supine-leg';

const shinHeld = derivePose(SUPINE_KNEE_RAISED, {
  leftLeg: { flexion: 212, knee: 130 },
  leftArm: { target: [0.075, 0.39, -0.14], palm: [-0.7, -1, 0], wrist: 30 },
  rightArm: { target: [-0.075, 0.38, -0.14], retraction: -16, palm: [0.7, -1, 0], wrist: 30 },
});

const hugged = derivePose(shinHeld, {
  leftLeg: { flexion: 224, knee: 137 },
  leftArm: { target: [0.05, 0.345, -0.22], retraction: 0 },
  rightArm: { target: [-0.05, 0.345, -0.2], retraction: -8 },
});

export default defineMotion({
  timeline: createHold(SUPINE, hugged, {
    via: [SUPINE_KNEE_RAISED, shinHeld],
    transitionSeconds: 1.8,
    holdSeconds: 2.4,
  }),
  gear: [createMat()],
  primaryMuscles: ['leftGlutes'],
  secondaryMuscles: ['lowerBack'],
  cameras: [
    { azimuth: 90, elevation: 10 },
    { azimuth: 42, elevation: 22 },
  ],
  contacts: ['pelvis', 'chest', 'head', 'rightFoot'],
  rules: [reachRange('hipFlexion', [122, 140], 'left'), keepWithin('kneeFlexion', [0, 10], 'right')],
  thumbnail: { cameraIndex: 0 },
});
