import { createWall, defineMotion, derivePose, reachRange, STANDING } from '../../authoring';
import { createCalfRaiseRep, STRAIGHT_KNEES } from './shared/floor-calf-raises';

const lowered = derivePose(STANDING, {
  pelvis: { z: -0.32, pitch: -1.5 },
  arms: { flexion: -4, elbow: 6 },
  legs: { toeOut: 4 },
});

const raised = derivePose(lowered, { legs: { heelRaise: -33 } });

export default defineMotion({
  timeline: createCalfRaiseRep(lowered, raised, 0.7),
  gear: [createWall({ z: -0.44 })],
  primaryMuscles: ['tibialis'],
  cameras: [
    { azimuth: 38, elevation: 8 },
    { azimuth: 82, elevation: 5 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [STRAIGHT_KNEES, reachRange('ankleFlexion', [12, 25])],
  thumbnail: { cameraIndex: 1 },
});
