import {
  bendKnees,
  defineMotion,
  derivePose,
  HANDS_ON_HIPS,
  keepWithin,
  limitTravel,
  placeLandmark,
  STANDING,
  type Pose,
} from '../../authoring';
import { createGrowingCircles } from './shared/circles';

function createCirclePose(leftward: number, backward: number): Pose {
  return derivePose(STANDING, {
    pelvis: { x: 0.16 * leftward, z: -0.04 - 0.13 * backward, roll: -9 * leftward },
    spine: { flexion: 3 * backward },
    neck: { sideBend: 14 * leftward, flexion: -8 * backward },
    arms: HANDS_ON_HIPS,
    legs: { target: [0.23, 0, 0.075], toeOut: 10 },
    goals: {
      'pelvis.y': bendKnees(10),
      'pelvis.pitch': placeLandmark('head', 'z', 0.02),
      'spine.sideBend': placeLandmark('head', 'x', 0),
    },
  });
}

export default defineMotion({
  timeline: createGrowingCircles({ circleCount: 2, secondsPerCircle: 1.6, createPoseAt: createCirclePose }),
  primaryMuscles: ['glutes', 'abductors'],
  secondaryMuscles: ['obliques', 'abs', 'lowerBack'],
  cameras: [
    { azimuth: 20, elevation: 12 },
    { azimuth: 140, elevation: 14 },
  ],
  contacts: ['foot'],
  rules: [
    limitTravel('hipAbduction', [18, 45]),
    limitTravel('hipFlexion', [20, 50]),
    keepWithin('kneeFlexion', [5, 30]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
