import { createRep, defineMotion, derivePose, keepWithin, limitTravel, type Pose } from '../../authoring';
import {
  convertRailOffset,
  createLegPressMachine,
  LEG_PRESS_PLATFORM_SLOPE,
} from '../../gear/machines/leg-press-machine';
import { LEG_PRESS_SEAT } from '../isolation/shared/leg-press-seat';

function createPressPose(railDistance: number): Pose {
  const target = convertRailOffset([0.19, 0.24, railDistance]).toArray();
  return derivePose(LEG_PRESS_SEAT, {
    legs: { anchor: 'pelvis', target, slope: LEG_PRESS_PLATFORM_SLOPE, toeOut: 12 },
  });
}

export default defineMotion({
  timeline: createRep(createPressPose(0.942), createPressPose(0.675), {
    firstPhase: 'eccentric',
    concentricSeconds: 1.1,
  }),
  gear: [createLegPressMachine()],
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings'],
  cameras: [
    { azimuth: 138, elevation: 26 },
    { azimuth: 96, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [limitTravel('trunkLean', [0, 1]), keepWithin('kneeFlexion', [8, 100])],
  ruleExceptions: { trunkLean: 'The trunk lies on a reclined backrest.' },
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
