import {
  createPullUpBar,
  createRep,
  defineMotion,
  derivePose,
  HANGING,
  placeLandmark,
  PULL_UP_BAR_HEIGHT,
} from '../../authoring';

const bottom = derivePose(HANGING, { arms: { target: [0.33, PULL_UP_BAR_HEIGHT, 0] } });

const top = derivePose(bottom, {
  pelvis: { y: 1.7, pitch: -12 },
  spine: { flexion: -10 },
  neck: { flexion: -4 },
  arms: { elbowDirection: [0.7, -1, 0.2], retraction: 8, shrug: -4 },
  legs: { flexion: 8 },
  goals: { 'pelvis.y': placeLandmark('chin', 'y', PULL_UP_BAR_HEIGHT + 0.03) },
});

const halfway = derivePose(top, {
  pelvis: { y: 1.42, pitch: -11 },
  spine: { flexion: -8 },
  arms: { elbowDirection: [0.9, -0.6, 0.5], retraction: 4 },
});

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway], concentricSeconds: 1.2 }),
  gear: [createPullUpBar()],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack', 'rearDelts', 'forearms'],
  cameras: [
    { azimuth: 40, elevation: 4 },
    { azimuth: 165, elevation: 4 },
  ],
  contacts: ['hand'],
});
