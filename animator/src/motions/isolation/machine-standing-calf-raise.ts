import { createPose, defineMotion, keepWithin, straightenKnees } from '../../authoring';
import { CALF_BLOCK_HEIGHT, createStandingCalfRaiseMachine } from '../../gear/machines/calf-raise-machines';
import { createHeelDropRep, FULL_ANKLE_RANGE } from './shared/machine-calf-raise';
import { YOKE_GRIP } from './shared/yoke-grip';

// The carriage slides vertically, so the pelvis has a fixed z instead of a balance goal.
const flat = createPose({
  pelvis: { y: 1.03, z: 0.01 },
  arms: YOKE_GRIP,
  legs: { target: [0.12, CALF_BLOCK_HEIGHT, 0.075], toeOut: 3 },
  goals: { 'pelvis.y': straightenKnees() },
});

export default defineMotion({
  timeline: createHeelDropRep(flat),
  gear: [createStandingCalfRaiseMachine()],
  primaryMuscles: ['calves'],
  cameras: [
    { azimuth: 95, elevation: 5 },
    { azimuth: -140, elevation: 8 },
  ],
  contacts: ['foot', 'chest'],
  rules: [FULL_ANKLE_RANGE, keepWithin('kneeFlexion', [2, 10])],
});
