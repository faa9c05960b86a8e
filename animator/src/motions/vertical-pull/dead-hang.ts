import { createHold, createRack, defineMotion, derivePose, HANGING, keepWithin, STANDING } from '../../authoring';

/** Low enough to reach from the floor, so that the arms are loaded without a jump. */
const BAR_HEIGHT = 2.13;

const standing = derivePose(STANDING, {
  arms: { target: [0.23, BAR_HEIGHT, 0], thumb: 'inward', hand: 'grip', elbowDirection: [1, -0.3, 0.6] },
  legs: { target: [0.1, 0, 0.06], toeOut: 2, heelRaise: 10 },
});

const onToes = derivePose(standing, { legs: { heelRaise: 30 }, goals: HANGING.goals });

const hanging = derivePose(onToes, { arms: { shrug: 8 }, legs: { target: [0.1, 0.13, -0.2], heelRaise: 70 } });

export default defineMotion({
  timeline: createHold(standing, hanging, { via: [onToes] }),
  gear: [createRack({ barHeight: BAR_HEIGHT })],
  primaryMuscles: ['lats', 'forearms'],
  secondaryMuscles: ['rearDelts', 'traps'],
  cameras: [
    { azimuth: 55, elevation: 4 },
    { azimuth: 148, elevation: 4 },
  ],
  contacts: ['hand'],
  rules: [keepWithin('armElevation', [150, 180])],
  ruleExceptions: { armElevation: 'A hang has no pull, so the arms stay overhead.' },
});
