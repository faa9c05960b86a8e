import { createTwoHandDumbbell, defineMotion, derivePose, keepWithin } from '../../authoring';
import {
  createFrontLoadedBottom,
  createSquatRep,
  HIPS_BELOW_KNEES,
  SQUAT_DEFAULTS,
  SQUAT_STANCE,
} from './shared/squats';

const top = derivePose(SQUAT_STANCE, {
  arms: {
    anchor: 'sternum',
    axes: 'chest',
    target: [0.06, 0.09, 0.08],
    palm: [-0.6, 0.8, 0],
    fingers: [0.8, 0.6, 0.25],
    elbowDirection: [0.1, -1, 0.4],
    retraction: -8,
  },
  legs: { target: [0.26, 0, 0.075], toeOut: 24 },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, createFrontLoadedBottom(top)),
  gear: [createTwoHandDumbbell('chest')],
  secondaryMuscles: ['abs', 'adductors'],
  cameras: [
    { azimuth: 68, elevation: 8 },
    { azimuth: -20, elevation: 8 },
  ],
  rules: [HIPS_BELOW_KNEES, keepWithin('trunkLean', [0, 30])],
  thumbnail: { cameraIndex: 1 },
});
