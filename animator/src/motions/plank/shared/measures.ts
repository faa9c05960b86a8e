import { type Axis, getDirection, getLandmark, measureAngle, measureClearance } from '../../../authoring';
import type { Landmark } from '../../../body/landmarks';
import type { BodyPart } from '../../../body/volumes';
import type { Measure } from '../../../checks/measures';

/** The height of the lowest point of `part`. */
export function createClearanceMeasure(part: BodyPart): Measure {
  return { name: `${part}Clearance`, unit: 'm', evaluate: (skeleton) => measureClearance(skeleton, part) };
}

/** The bend at the pelvis in the line from `support` to the shoulders: 0 is a straight body. */
export function createBodyBendMeasure(support: Landmark = 'ankle'): Measure {
  return {
    name: 'bodyBend',
    unit: '°',
    evaluate: (skeleton) => {
      const pelvis = getLandmark(skeleton, 'pelvis');
      return measureAngle(
        getDirection(getLandmark(skeleton, support), pelvis),
        getDirection(pelvis, getLandmark(skeleton, 'shoulder')),
      );
    },
  };
}

/** The coordinate of `landmark` minus that of `reference`, on `axis`. */
export function createOffsetMeasure(landmark: Landmark, axis: Axis, reference: Landmark): Measure {
  return {
    name: `${landmark}.${axis} from ${reference}`,
    unit: 'm',
    evaluate: (skeleton) => getLandmark(skeleton, landmark)[axis] - getLandmark(skeleton, reference)[axis],
  };
}
