import { createSeated, defineMotion, keepWithin, limitTravel } from '../../authoring';
import { createChestFlyMachine } from '../../gear/machines/fly-machine';
import { createMachineFlyRep } from './shared/machine-fly';

export default defineMotion({
  timeline: createMachineFlyRep(createSeated({ recline: 4 }), {
    forwardArm: { target: [0, -0.09, 0.605], thumb: [0, 1, 0], elbowDirection: [1, -0.4, 0] },
    startAngle: 73,
    endAngle: -10,
  }),
  gear: [createChestFlyMachine()],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['frontDelts'],
  cameras: [
    { azimuth: 48, elevation: 12 },
    { azimuth: -16, elevation: 12 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [
    keepWithin('shoulderExtension', [-90, 5]),
    limitTravel('shoulderExtension', [65, 95]),
    keepWithin('elbowFlexion', [10, 45]),
  ],
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
