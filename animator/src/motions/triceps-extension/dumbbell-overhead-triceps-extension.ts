import {
  createRep,
  createTwoHandDumbbell,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  reachRange,
  STANDING,
} from '../../authoring';

const top = derivePose(STANDING, {
  legs: { target: [0.16, 0, 0.075] },
  arms: { flexion: 172, abduction: -8, rotation: -22, elbow: 16, supination: -35, wrist: -55 },
  goals: { 'arms.abduction': placeLandmark('leftPalm', 'x', 0.055) },
});

// The wrists straighten as the elbows bend, so that the dumbbell keeps hanging vertically.
const bottom = derivePose(top, { neck: { flexion: 5 }, arms: { elbow: 118, wrist: 0 } });

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.1 }),
  gear: [createTwoHandDumbbell()],
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['frontDelts', 'sideDelts'],
  cameras: [
    { azimuth: 112, elevation: 6 },
    { azimuth: -48, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('armElevation', [160, 180]), reachRange('elbowFlexion', [105, 135])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
