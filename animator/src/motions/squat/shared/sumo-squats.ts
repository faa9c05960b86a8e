import { derivePose, keepWithin, reachRange, STANDING, type MotionDefinition } from '../../../authoring';
import { SQUAT_DEFAULTS, THIGHS_LEVEL } from './squats';

export const SUMO_STANCE = derivePose(STANDING, { legs: { target: [0.44, 0, 0.06], toeOut: 42 } });

export const SUMO_SQUAT_DEFAULTS = {
  ...SQUAT_DEFAULTS,
  primaryMuscles: ['glutes', 'quads'],
  cameras: [
    { azimuth: 16, elevation: 8 },
    { azimuth: 132, elevation: 8 },
  ],
  rules: [THIGHS_LEVEL, reachRange('hipAbduction', [35, 60]), keepWithin('trunkLean', [0, 30])],
} satisfies Partial<MotionDefinition>;
