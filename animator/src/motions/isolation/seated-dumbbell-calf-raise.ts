import {
  createDumbbells,
  createFlatBench,
  createSeated,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
} from '../../authoring';
import { createCalfRaiseRep, FLOOR_CALF_RAISE_DEFAULTS } from './shared/floor-calf-raises';

const lowered = derivePose(createSeated(), {
  pelvis: { pitch: 8 },
  arms: { anchor: 'leftThigh', target: [0, 0.12, 0.07], thumb: 'up', hand: 'grip', elbowDirection: [0.5, -1, -0.5] },
  legs: { target: [0.15, 0, 0.53], toeOut: 5 },
});

const raised = derivePose(lowered, { arms: { target: [0, 0.135, 0.07] }, legs: { heelRaise: 39 } });

export default defineMotion({
  ...FLOOR_CALF_RAISE_DEFAULTS,
  timeline: createCalfRaiseRep(lowered, raised, 1.8),
  gear: [createDumbbells(), createFlatBench({ z: -0.48 })],
  cameras: [
    { azimuth: 48, elevation: 10 },
    { azimuth: 100, elevation: 6 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [keepWithin('kneeFlexion', [80, 115]), limitTravel('ankleFlexion', [28, 50])],
});
