import { bendKnees, defineMotion, derivePose, getLandmark, reachRange, STANDING } from '../../authoring';
import { HANDS_CLASPED } from '../squat/shared/arm-poses';
import { createAlternatingLunge, LUNGE_DEFAULTS } from './shared/lunges';

const standing = derivePose(STANDING, { arms: HANDS_CLASPED, legs: { target: [0.11, 0, 0.075], toeOut: 10 } });

const touchdown = derivePose(standing, {
  pelvis: { x: 0.08, z: -0.2, pitch: 12 },
  rightLeg: { target: [0.34, 0, -0.66], toeOut: 20, heelRaise: 45 },
  goals: { 'pelvis.y': bendKnees(28, 'right') },
});

const bottom = derivePose(touchdown, {
  pelvis: { x: 0.1, y: 0.55, z: -0.32, pitch: 18 },
  neck: { flexion: -8 },
  rightLeg: { heelRaise: 74 },
});

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: createAlternatingLunge(standing, touchdown, bottom),
  primaryMuscles: ['glutes', 'abductors', 'quads'],
  cameras: [
    { azimuth: 5, elevation: 10 },
    { azimuth: 140, elevation: 12 },
  ],
  rules: [
    reachRange('kneeHeight', [0.06, 0.2]),
    reachRange(
      {
        name: 'ankleCrossover',
        unit: 'm',
        evaluate: (skeleton) => getLandmark(skeleton, 'rightAnkle').x - getLandmark(skeleton, 'leftAnkle').x,
      },
      [0.15, 0.35],
    ),
  ],
  thumbnail: { cameraIndex: 0 },
});
