import { createSeated, defineMotion, keepWithin, reachRange } from '../../authoring';
import { createReverseFlyMachine } from '../../gear/machines/fly-machine';
import { createMachineFlyRep } from './shared/machine-fly';

export default defineMotion({
  timeline: createMachineFlyRep(createSeated({ recline: -4 }), {
    forwardArm: { target: [0, -0.02, 0.62], thumb: [-1, 0, 0], elbowDirection: [1, -0.15, 0] },
    startAngle: -2,
    endAngle: 86,
  }),
  gear: [createReverseFlyMachine()],
  primaryMuscles: ['rearDelts'],
  secondaryMuscles: ['midBack', 'rotatorCuff'],
  cameras: [
    { azimuth: 132, elevation: 6 },
    { azimuth: -165, elevation: 18 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [keepWithin('armElevation', [75, 100]), reachRange('shoulderExtension', [0, 20])],
});
