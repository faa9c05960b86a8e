import {
  bendKnees,
  createRotation,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  offsetPoint,
  rotateVector,
  STANDING,
  toVector,
  type Pose,
  type Triple,
} from '../../authoring';
import { createJumpRope } from '../../gear/jump-rope';
import { lerp } from '../../math/scalar';
import { createFramePhases, markPeak, repeatInOneBreath } from './shared/timing';

const TURN_CENTER: Triple = [0, 0.06, 0.2];
const TURN_RADIUS = 0.025;

/** `ropeAngle` is 0 overhead, 90 in front and 180 under the feet. `dip` is 0 at takeoff and 1 at the lowest point. */
function createTurnPose(ropeAngle: number, dip = 0): Pose {
  const handOffset = rotateVector([0.35, TURN_RADIUS, 0], createRotation('x', ropeAngle));
  return derivePose(STANDING, {
    pelvis: { z: 0.01, pitch: 2 },
    arms: {
      anchor: 'pelvis',
      target: offsetPoint(TURN_CENTER, handOffset).toArray(),
      thumb: rotateVector([1, 0.3, 0], createRotation('x', ropeAngle))
        .add(toVector([0, 0.35, 0]))
        .toArray(),
      hand: 'grip',
      elbowDirection: [-0.1, -0.5, -1],
    },
    legs: { target: [0.08, 0, 0.075], toeOut: 4, heelRaise: lerp(28, 9, dip) },
    goals: { 'pelvis.y': bendKnees(lerp(12, 28, dip)) },
  });
}

const flightPoses = [120, 140, 160, 180, 200, 220, 240].map((ropeAngle) => createTurnPose(ropeAngle));

const groundPhases = createFramePhases(0.33, (progress) =>
  createTurnPose(lerp(-100, 100, progress), Math.sin(Math.PI * progress)),
);

const turn = createSequence(createTurnPose(100), [
  { to: createTurnPose(260), via: flightPoses, seconds: 0.27, easing: 'linear', jumpHeight: 0.075 },
  ...markPeak(groundPhases, 0.5),
]);

export default defineMotion({
  timeline: repeatInOneBreath(turn, 3),
  gear: [createJumpRope(TURN_CENTER)],
  primaryMuscles: ['calves'],
  secondaryMuscles: ['quads', 'sideDelts', 'forearms'],
  cameras: [
    { azimuth: 35, elevation: 6 },
    { azimuth: 130, elevation: 6 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [keepWithin('armElevation', [0, 35]), keepWithin('kneeFlexion', [5, 35])],
  thumbnail: { cameraIndex: 1 },
});
