import { createBarbell, createFlatBench, createRep, defineMotion, derivePose, keepWithin } from '../../authoring';
import { createPressRack } from '../../gear/press-rack';
import { createLockout } from './shared/chest-press';
import { HAND_SPACING } from './shared/measures';
import { ON_FLAT_BENCH } from './shared/postures';

const GRIP_HALF_WIDTH = 0.21;

const top = derivePose(createLockout(ON_FLAT_BENCH, GRIP_HALF_WIDTH), { arms: { elbowDirection: [0.5, -1, -0.3] } });

const bottom = derivePose(top, {
  arms: { target: [GRIP_HALF_WIDTH, 0.19, 0.21], elbowDirection: [0.35, -0.8, -0.8], retraction: 10 },
});

// The bar leaves the line of the shoulders early, which keeps the wrists over the tucked elbows.
const halfway = derivePose(top, {
  arms: { target: [GRIP_HALF_WIDTH, 0.45, 0.17], elbowDirection: [0.3, -1, -0.5], retraction: 8 },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', via: [halfway] }),
  gear: [createFlatBench({ z: -0.35 }), createPressRack(), createBarbell('light')],
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['chest', 'frontDelts'],
  cameras: [
    { azimuth: 54, elevation: 16 },
    { azimuth: -20, elevation: 22 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [keepWithin(HAND_SPACING, [0.34, 0.44]), keepWithin('forearmTilt', [0, 25])],
  thumbnail: { pose: 'start' },
});
