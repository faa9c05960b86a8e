import { createSeated, defineMotion, derivePose, keepWithin } from '../../authoring';
import { CALF_BLOCK_HEIGHT, createSeatedCalfRaiseMachine } from '../../gear/machines/calf-raise-machines';
import { createHeelDropRep, FULL_ANKLE_RANGE } from './shared/machine-calf-raise';

const flat = derivePose(createSeated({ seatHeight: 0.52, recline: -3 }), {
  arms: {
    anchor: 'knee',
    target: [0.15, 0.23, -0.04],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [0.35, -1, -0.5],
  },
  legs: { target: [0.13, CALF_BLOCK_HEIGHT, 0.55], toeOut: 3 },
});

export default defineMotion({
  timeline: createHeelDropRep(flat),
  gear: [createSeatedCalfRaiseMachine()],
  primaryMuscles: ['calves'],
  cameras: [
    { azimuth: -68, elevation: 10 },
    { azimuth: 112, elevation: 6 },
  ],
  contacts: ['foot', 'pelvis', 'thigh'],
  rules: [FULL_ANKLE_RANGE, keepWithin('kneeFlexion', [75, 105])],
});
