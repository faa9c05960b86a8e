import { createRep, createSeated, defineMotion, derivePose, keepWithin, reachRange } from '../../authoring';
import { createLateralRaiseMachine } from '../../gear/machines/lateral-raise-machine';

const lowered = derivePose(createSeated(), { arms: { abduction: 14, elbow: 88, hand: 'grip' } });

const raised = derivePose(lowered, { arms: { abduction: 88 } });

export default defineMotion({
  timeline: createRep(lowered, raised, { firstPhase: 'concentric' }),
  gear: [createLateralRaiseMachine()],
  primaryMuscles: ['sideDelts'],
  secondaryMuscles: ['frontDelts'],
  cameras: [
    { azimuth: 62, elevation: 32 },
    { azimuth: -10, elevation: 24 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'upperArm'],
  rules: [reachRange('armElevation', [85, 95]), keepWithin('elbowFlexion', [80, 100])],
  thumbnail: { cameraIndex: 1 },
});
