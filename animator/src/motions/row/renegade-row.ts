import {
  alternateSides,
  createDumbbells,
  createRep,
  defineMotion,
  derivePose,
  HIGH_PLANK,
  keepWithin,
} from '../../authoring';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

/** The height of the handle of a dumbbell that lies on the floor. */
const HANDLE_HEIGHT = 0.055;

const plank = derivePose(HIGH_PLANK, {
  arms: { target: [0.2, HANDLE_HEIGHT, 0.31], thumb: 'forward', hand: 'grip', elbowDirection: [0.25, -1, -0.6] },
  legs: { abduction: 13 },
});

// The dumbbell travels toward the hip first, so that it stays under the elbow.
const halfway = derivePose(plank, { leftArm: { target: [0.23, 0.17, 0.16], thumb: [0, 0.15, 1] } });

const top = derivePose(plank, {
  leftArm: { target: [0.25, 0.48, 0.12], thumb: [0, 0.15, 1], elbowDirection: [0.15, -0.7, -1], retraction: 14 },
});

export default defineMotion({
  timeline: alternateSides(
    createRep(plank, top, { firstPhase: 'concentric', via: [halfway], concentricSeconds: 0.85 }),
  ),
  gear: [createDumbbells()],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['abs', 'obliques', 'biceps', 'rearDelts'],
  cameras: [
    { azimuth: 35, elevation: 22 },
    { azimuth: 100, elevation: 24 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('hipFlexion', [-5, 10]), keepWithin('spineTwist', [-5, 5]), ELBOW_PASSES_BACK],
});
