import { derivePose, keepWithin, STANDING } from '../../../authoring';

export const ELBOWS_AT_SIDES = keepWithin('armElevation', [0, 22]);

/** The hands are independent and wide enough for a dumbbell to clear the thigh. */
export const UNDERHAND_CURL_BOTTOM = derivePose(STANDING, {
  arms: { flexion: 6, abduction: 13, rotation: 12, elbow: 12, supination: 72, hand: 'grip', retraction: 3 },
});

export const UNDERHAND_CURL_TOP = derivePose(UNDERHAND_CURL_BOTTOM, {
  arms: { flexion: 10, abduction: 9, rotation: 8, elbow: 134, supination: 88 },
});
