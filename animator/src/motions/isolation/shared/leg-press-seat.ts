import { createSeated, derivePose } from '../../../authoring';

/** The trunk and the arms in `createLegPressMachine()`. Add a leg target on the platform. */
export const LEG_PRESS_SEAT = derivePose(createSeated({ seatHeight: 0.38, recline: 64 }), {
  neck: { flexion: -4 },
  arms: { anchor: 'pelvis', axes: 'pelvis', target: [0.28, -0.1, -0.04], thumb: [0, 0.2, 1], hand: 'grip' },
});
