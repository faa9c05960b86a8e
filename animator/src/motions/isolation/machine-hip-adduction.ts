import { createRep, defineMotion } from '../../authoring';
import { createHipMachine } from '../../gear/machines/hip-machine';
import { createHipMachinePose, HIP_MACHINE_RULES } from './shared/hip-machine-seat';

export default defineMotion({
  timeline: createRep(createHipMachinePose(42), createHipMachinePose(1), { firstPhase: 'concentric' }),
  gear: [createHipMachine('inside')],
  primaryMuscles: ['adductors'],
  cameras: [
    { azimuth: 38, elevation: 28 },
    { azimuth: 2, elevation: 18 },
  ],
  contacts: ['foot', 'knee', 'pelvis', 'chest'],
  rules: HIP_MACHINE_RULES,
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
