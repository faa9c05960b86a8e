import { createBarbell, createMat, defineMotion, derivePose, restPart, SUPINE_KNEES_BENT } from '../../authoring';
import { createPressRack } from '../../gear/press-rack';
import { BARBELL_GRIP_HALF_WIDTH, CHEST_PRESS_MUSCLES, createLockout } from './shared/chest-press';
import { createFloorPressRep, FLOOR_PRESS } from './shared/floor-press';

const top = createLockout(SUPINE_KNEES_BENT, BARBELL_GRIP_HALF_WIDTH);

const bottom = derivePose(top, {
  arms: { target: [BARBELL_GRIP_HALF_WIDTH, 0.3, 0.14], elbowDirection: [0.7, -0.6, -0.8] },
  goals: { 'arms.y': restPart('elbow') },
});

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  ...FLOOR_PRESS,
  timeline: createFloorPressRep(top, bottom),
  gear: [createMat(), createPressRack(), createBarbell()],
  cameras: [
    { azimuth: 44, elevation: 22 },
    { azimuth: -28, elevation: 44 },
  ],
});
