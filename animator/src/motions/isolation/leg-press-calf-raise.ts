import { bendKnees, defineMotion, derivePose, keepWithin } from '../../authoring';
import {
  convertRailOffset,
  createLegPressMachine,
  LEG_PRESS_PLATFORM_SLOPE,
} from '../../gear/machines/leg-press-machine';
import { LEG_PRESS_SEAT } from './shared/leg-press-seat';
import { createHeelDropRep, FULL_ANKLE_RANGE } from './shared/machine-calf-raise';

const flat = derivePose(LEG_PRESS_SEAT, {
  legs: {
    anchor: 'pelvis',
    target: convertRailOffset([0.12, 0, 0.95]).toArray(),
    slope: LEG_PRESS_PLATFORM_SLOPE,
    toeOut: 0,
  },
  goals: { 'legs.reach': bendKnees(10) },
});

export default defineMotion({
  timeline: createHeelDropRep(flat, LEG_PRESS_PLATFORM_SLOPE),
  gear: [createLegPressMachine()],
  primaryMuscles: ['calves'],
  cameras: [
    { azimuth: -118, elevation: 2 },
    { azimuth: 96, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [FULL_ANKLE_RANGE, keepWithin('kneeFlexion', [5, 15])],
  thumbnail: { cameraIndex: 1 },
});
