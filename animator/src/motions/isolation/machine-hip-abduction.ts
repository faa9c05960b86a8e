import { createHold, defineMotion } from '../../authoring';
import { createHipMachine } from '../../gear/machines/hip-machine';
import { createHipMachinePose, HIP_MACHINE_RULES } from './shared/hip-machine-seat';

export default defineMotion({
  timeline: createHold(createHipMachinePose(0), createHipMachinePose(42), { transitionSeconds: 1.2, holdSeconds: 1 }),
  gear: [createHipMachine('outside')],
  primaryMuscles: ['abductors', 'glutes'],
  cameras: [
    { azimuth: 16, elevation: 38 },
    { azimuth: 78, elevation: 30 },
  ],
  contacts: ['foot', 'knee', 'pelvis', 'chest'],
  rules: HIP_MACHINE_RULES,
  thumbnail: { cameraIndex: 1 },
});
