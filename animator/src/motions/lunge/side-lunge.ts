import { defineMotion, derivePose, reachRange, STANDING } from '../../authoring';
import { HANDS_CLASPED } from '../squat/shared/arm-poses';
import { createAlternatingLunge, LUNGE_DEFAULTS, ONE_LEG_STRAIGHT } from './shared/lunges';

const standing = derivePose(STANDING, { arms: HANDS_CLASPED, legs: { target: [0.09, 0, 0.075], toeOut: 5 } });

const touchdown = derivePose(standing, {
  pelvis: { x: 0.35, z: -0.09, pitch: 14 },
  leftLeg: { target: [0.87, 0, 0.075], toeOut: 10 },
});

const bottom = derivePose(touchdown, {
  pelvis: { x: 0.675, z: -0.27, pitch: 42 },
  spine: { flexion: -4 },
  neck: { flexion: -16 },
  arms: { target: [0.008, 0.12, 0.17] },
});

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: createAlternatingLunge(standing, touchdown, bottom),
  secondaryMuscles: ['hamstrings', 'adductors'],
  cameras: [
    { azimuth: 8, elevation: 8 },
    { azimuth: 58, elevation: 10 },
  ],
  // The support leg stays straight, so the body falls onto the stepping foot and is pushed back from it.
  isBallistic: true,
  rules: [ONE_LEG_STRAIGHT, reachRange('hipAbduction', [40, 60])],
  thumbnail: { cameraIndex: 0 },
});
