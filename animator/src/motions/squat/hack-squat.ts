import {
  createPose,
  createRep,
  createRotation,
  defineMotion,
  keepWithin,
  limitTravel,
  offsetPoint,
  reachRange,
  rotateVector,
  type Pose,
  type Triple,
} from '../../authoring';
import { createHackSquatMachine } from '../../gear/machines/hack-squat-machine';
import { YOKE_GRIP } from '../isolation/shared/yoke-grip';

const RAIL_RECLINE = 35;
/** The point of the hips' path that is level with the ankles, measured along the rails. */
const PATH_ORIGIN: Triple = [0, 0.085, 0.2];

function createCarriagePose(railDistance: number): Pose {
  const { y, z } = offsetPoint(PATH_ORIGIN, rotateVector([0, railDistance, 0], createRotation('x', -RAIL_RECLINE)));
  return createPose({
    pelvis: { y, z, pitch: -RAIL_RECLINE },
    arms: YOKE_GRIP,
    legs: { target: [0.2, 0.24, 0.6], slope: 30, toeOut: 12 },
  });
}

export default defineMotion({
  timeline: createRep(createCarriagePose(0.788), createCarriagePose(0.37), {
    firstPhase: 'eccentric',
    concentricSeconds: 1.2,
  }),
  gear: [createHackSquatMachine()],
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings'],
  cameras: [
    { azimuth: -30, elevation: 16 },
    { azimuth: 78, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [limitTravel('trunkLean', [0, 1]), keepWithin('kneeFlexion', [8, 120]), reachRange('hipFlexion', [88, 105])],
  thumbnail: { cameraIndex: 1 },
});
