import { defineMotion, derivePose, keepWithin, STANDING, straightenElbows, type Pose } from '../../authoring';
import { createGrowingCircles } from './shared/circles';

const CIRCLE_RADIUS = 0.19;

function createCirclePose(upward: number, forward: number): Pose {
  return derivePose(STANDING, {
    arms: {
      anchor: 'leftShoulder',
      target: [0.58, CIRCLE_RADIUS * upward, 0.04 + CIRCLE_RADIUS * forward],
      palm: 'down',
      hand: 'flat',
      elbowDirection: [0, -0.3, -1],
    },
    goals: { 'arms.x': straightenElbows() },
  });
}

export default defineMotion({
  timeline: createGrowingCircles({ circleCount: 3, secondsPerCircle: 0.9, createPoseAt: createCirclePose }),
  primaryMuscles: ['sideDelts', 'frontDelts', 'rearDelts'],
  secondaryMuscles: ['traps', 'rotatorCuff'],
  cameras: [
    { azimuth: 28, elevation: 10 },
    { azimuth: 122, elevation: 12 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('elbowFlexion', [0, 12]), keepWithin('armElevation', [65, 115])],
  thumbnail: { cameraIndex: 0 },
});
