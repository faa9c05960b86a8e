import { createDumbbells, createMat, defineMotion, derivePose, restPart, SUPINE_KNEES_BENT } from '../../authoring';
import { CHEST_PRESS_MUSCLES, createLockout } from './shared/chest-press';
import { createFloorPressRep, FLOOR_PRESS } from './shared/floor-press';

const top = createLockout(SUPINE_KNEES_BENT, 0.17);

const halfway = derivePose(top, {
  arms: { target: [0.32, 0.48, 0.09], thumb: [-1, 0, -0.2], elbowDirection: [0.7, -0.55, -0.8] },
});

const bottom = derivePose(halfway, {
  arms: { target: [0.39, 0.3, 0.16], thumb: [-1, 0, -0.3] },
  goals: { 'arms.y': restPart('elbow') },
});

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  ...FLOOR_PRESS,
  timeline: createFloorPressRep(top, bottom, [halfway]),
  gear: [createMat(), createDumbbells()],
  cameras: [
    { azimuth: 76, elevation: 20 },
    { azimuth: -36, elevation: 42 },
  ],
});
