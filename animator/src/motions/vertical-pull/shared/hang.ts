import {
  derivePose,
  getLandmark,
  HANGING,
  placeLandmark,
  type PoseChanges,
  PULL_UP_BAR_HEIGHT,
  reachRange,
} from '../../../authoring';

/** `HANGING` with the legs together and the hands at shoulder width. */
export const SHOULDER_WIDTH_HANG = derivePose(HANGING, {
  arms: { target: [0.23, PULL_UP_BAR_HEIGHT, 0] },
  legs: { abduction: -1.5 },
});

/** The trunk and legs at the top of a pull-up or a chin-up. */
export const CHIN_OVER_BAR: PoseChanges = {
  pelvis: { y: 1.7, pitch: -14 },
  spine: { flexion: -10 },
  neck: { flexion: 4 },
  arms: { retraction: 8, shrug: -4 },
  legs: { flexion: 8 },
  goals: { 'pelvis.y': placeLandmark('chin', 'y', PULL_UP_BAR_HEIGHT + 0.05) },
};

export const CHIN_CLEARS_BAR = reachRange(
  { name: 'chinAboveBar', unit: 'm', evaluate: (skeleton) => getLandmark(skeleton, 'chin').y - PULL_UP_BAR_HEIGHT },
  [0.03, 0.12],
);
