import { createSeated, derivePose, limitTravel } from '../../../authoring';

/** The angle of the pad, and of the upper arms on it, from the vertical. */
export const PREACHER_PAD_ANGLE = 48;

export const PREACHER_POSTURE = derivePose(createSeated({ seatHeight: 0.48, recline: -15 }), {
  neck: { flexion: -4 },
  arms: { flexion: PREACHER_PAD_ANGLE, abduction: 2, retraction: -10 },
  legs: { target: [0.24, 0, 0.52], toeOut: 14 },
});

export const UPPER_ARMS_ON_PAD = limitTravel('armElevation', [0, 6]);
