import {
  buildKettlebell,
  createMovingGear,
  createRotation,
  defineMotion,
  getBoneDirection,
  getLandmark,
  KETTLEBELL_HORN_OFFSET,
  moveParts,
  transformParts,
} from '../../authoring';
import { RADIANS_PER_DEGREE } from '../../math/scalar';
import { NEUTRAL_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES } from './shared/standing-curl';
import { createTwoHandCurl } from './shared/two-hand-curl';

/** How far the horns turn in the fists as the bell's weight pulls it toward hanging upright. */
const MAX_HORN_TILT = 20;

const kettlebellParts = moveParts(buildKettlebell(), [0, 0.055, 0]);

const kettlebell = createMovingGear((skeleton) => {
  const thumb = getBoneDirection(skeleton, 'hand', [0, 0, 1]);
  const thumbPitch = Math.atan2(thumb.z, thumb.y) / RADIANS_PER_DEGREE;
  const pitch = thumbPitch - MAX_HORN_TILT * Math.tanh(thumbPitch / MAX_HORN_TILT);
  return transformParts(kettlebellParts, {
    position: getLandmark(skeleton, 'grip'),
    rotation: createRotation('x', pitch),
  });
});

export default defineMotion({
  timeline: createTwoHandCurl({
    gripHalfWidth: KETTLEBELL_HORN_OFFSET,
    grip: 'neutral',
    upperArmAngles: [16, 12],
    elbowAngles: [14, 122],
  }),
  gear: [kettlebell],
  primaryMuscles: ['biceps', 'brachialis'],
  secondaryMuscles: ['forearms'],
  cameras: [
    { azimuth: -32, elevation: 5 },
    { azimuth: 74, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, NEUTRAL_GRIP],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
