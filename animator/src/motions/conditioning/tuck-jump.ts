import { createSequence, defineMotion, derivePose, keepWithin, reachRange, STANDING } from '../../authoring';
import { QUARTER_SQUAT, TAKEOFF } from './shared/jumping';

const dip = derivePose(STANDING, QUARTER_SQUAT, { arms: { flexion: -35, elbow: 18 } });
const takeoff = derivePose(STANDING, TAKEOFF, { arms: { flexion: 22, abduction: 18, elbow: 55 } });

const rising = derivePose(takeoff, {
  pelvis: { y: 0.99 },
  arms: { flexion: 28 },
  legs: { flexion: 17, abduction: 3, knee: 26, ankle: -25 },
});

const tucked = derivePose(takeoff, {
  pelvis: { y: 0.99, z: -0.08, pitch: 0 },
  spine: { flexion: 10 },
  neck: { flexion: -8 },
  arms: { flexion: 68, abduction: 24, elbow: 45, supination: -60 },
  legs: { flexion: 122, abduction: 5, knee: 128, ankle: -12 },
});

const landing = derivePose(STANDING, QUARTER_SQUAT, { arms: { flexion: 30, abduction: 14, elbow: 55 } });

export default defineMotion({
  timeline: createSequence(STANDING, [
    { to: dip, seconds: 0.53, breath: 'inhale' },
    { to: takeoff, seconds: 0.27, easing: 'accelerate', breath: 'exhale' },
    { to: takeoff, via: [rising, tucked, rising], seconds: 0.67, easing: 'linear', jumpHeight: 0.42 },
    { to: landing, seconds: 0.2, easing: 'decelerate' },
    // The tuck is halfway to this peak, which makes it the thumbnail.
    { to: STANDING, seconds: 0.6, pauseSeconds: 0.45, isPeak: true },
  ]),
  primaryMuscles: ['quads', 'glutes', 'calves'],
  secondaryMuscles: ['abs', 'hipFlexors'],
  cameras: [
    { azimuth: 35, elevation: 6 },
    { azimuth: 92, elevation: 5 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [reachRange('hipAboveKnee', [-0.3, -0.1]), keepWithin('spineFlexion', [-5, 15])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
