import { createBarbell, defineMotion, derivePose, straightenElbows } from '../../authoring';
import { BARBELL_ON_SHOULDERS } from './shared/arm-poses';
import { SQUAT_STANCE } from './shared/squats';
import { createThruster, THRUSTER_DEFAULTS } from './shared/thrusters';

const racked = derivePose(
  SQUAT_STANCE,
  { spine: { flexion: -4 }, neck: { flexion: -8 }, arms: BARBELL_ON_SHOULDERS },
  { arms: { thumb: 'inward', fingers: [0, 0.6, -0.8], elbowDirection: [0.1, -0.5, 1] } },
);

const midPress = derivePose(racked, {
  arms: {
    target: [0.31, 0.26, 0.025],
    thumb: 'inward',
    fingers: [0, 1, -0.45],
    elbowDirection: [0.6, -0.5, 0.9],
    retraction: -6,
  },
});

const overhead = derivePose(racked, {
  spine: { flexion: 0 },
  neck: { flexion: 2 },
  arms: {
    target: [0.31, 0.62, -0.09],
    thumb: 'inward',
    fingers: [0, 1, -0.25],
    elbowDirection: [1, 0, 0.6],
    retraction: 0,
  },
  goals: { 'arms.y': straightenElbows() },
});

export default defineMotion({
  ...THRUSTER_DEFAULTS,
  timeline: createThruster({ racked, bottomArms: { elbowDirection: [0.05, 0, 1] }, midPress, overhead }),
  gear: [createBarbell('light')],
  secondaryMuscles: ['triceps', 'sideDelts', 'abs'],
  cameras: [
    { azimuth: 24, elevation: 6 },
    { azimuth: -62, elevation: 6 },
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
