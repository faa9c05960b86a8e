import {
  createMat,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  QUADRUPED,
  reachRange,
} from '../../authoring';

const bottom = derivePose(QUADRUPED, { leftLeg: { knee: 100, ankle: -52 } });
const top = derivePose(bottom, { leftLeg: { abduction: 62, knee: 92, ankle: -20 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createMat()],
  primaryMuscles: ['leftGlutes', 'leftAbductors'],
  secondaryMuscles: ['abs', 'obliques'],
  cameras: [
    { azimuth: 14, elevation: 26 },
    { azimuth: 158, elevation: 18 },
  ],
  contacts: ['hand', 'rightKnee'],
  rules: [
    reachRange('hipAbduction', [45, 65], 'left'),
    keepWithin('hipFlexion', [70, 95]),
    limitTravel('trunkLean', [0, 4]),
  ],
  ruleExceptions: { hipFlexion: 'The hip stays flexed while the thigh moves out to the side.' },
});
