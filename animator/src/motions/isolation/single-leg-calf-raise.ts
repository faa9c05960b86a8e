import { alignLandmark, createWall, defineMotion } from '../../authoring';
import { createStandingCalfRaise, FLOOR_CALF_RAISE_DEFAULTS } from './shared/floor-calf-raises';

const WALL_Z = 0.53;
/** The curled fingers of a relaxed hand reach this far beyond its palm. */
const FINGERTIP_DEPTH = 0.045;

export default defineMotion({
  ...FLOOR_CALF_RAISE_DEFAULTS,
  timeline: createStandingCalfRaise({
    arms: { target: [0.22, 1.36, WALL_Z - FINGERTIP_DEPTH], palm: 'forward', fingers: 'up' },
    rightLeg: { flexion: 4, abduction: 2, knee: 85, ankle: -20 },
    goals: { 'pelvis.x': alignLandmark('centerOfMass', 'x', 'leftMidFoot', -0.02) },
  }),
  gear: [createWall({ z: WALL_Z, yaw: 180 })],
  primaryMuscles: ['leftCalves'],
  cameras: [
    { azimuth: 92, elevation: 5 },
    { azimuth: 138, elevation: 6 },
  ],
  contacts: ['leftFoot'],
});
