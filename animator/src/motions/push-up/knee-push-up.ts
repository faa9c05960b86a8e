import {
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  restPart,
  straightenElbows,
} from '../../authoring';
import { createPushUpRep, PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

const top = derivePose(PUSH_UP_TOP, {
  pelvis: { y: 0.28, pitch: 60 },
  legs: { knee: 70, ankle: -35, toeBend: 0 },
  goals: {
    'pelvis.y': restPart('knee'),
    'pelvis.z': placeLandmark('knee', 'z', -0.39),
    'pelvis.pitch': straightenElbows(),
  },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(top, restPart('chest', 0.08)),
  gear: [createMat()],
  contacts: ['knee', 'hand'],
  rules: [STRAIGHT_HIPS, keepWithin('kneeHeight', [0, 0.06])],
});
