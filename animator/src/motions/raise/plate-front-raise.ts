import { createPlate, defineMotion, placeLandmark, PLATE_RADIUS } from '../../authoring';
import { createFrontRaiseTimeline } from './shared/front-raise';
import { SHOULDER_HEIGHT_RULES } from './shared/rules';

export default defineMotion({
  timeline: createFrontRaiseTimeline({
    arms: { flexion: 10, rotation: -15, elbow: 16, supination: 15, wrist: 18, hand: 'fist' },
    goals: { 'arms.abduction': placeLandmark('leftPalm', 'x', PLATE_RADIUS) },
  }),
  gear: [createPlate()],
  primaryMuscles: ['frontDelts'],
  secondaryMuscles: ['sideDelts', 'chest', 'abs'],
  cameras: [
    { azimuth: -45, elevation: 14 },
    { azimuth: 70, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: SHOULDER_HEIGHT_RULES,
  thumbnail: { cameraIndex: 0 },
});
