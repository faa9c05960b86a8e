import type { Body } from '../body/bodies';
import { BIND_POSE } from '../body/bones';
import { hypot, smoothstep } from '../math/scalar';
import { measureCapsule, measureEllipsoid, smoothMax, smoothMin, type DistanceField } from './distance-fields';
import { measureHand } from './hand-field';
import { measureHead } from './head-field';
import { getAnkleX, toArmSpace, toLegSpace, WRIST_ALONG } from './limb-space';
import { createLoft } from './loft';
import { ARM_SECTIONS, LEG_SECTIONS, SHOE_SECTIONS, TRUNK_SECTIONS } from './sections';

/** Both fields describe the left half of the body: x must not be negative. */
export interface BodyField {
  measureDistance: DistanceField;
  /** Positive where the arm is nearer than the trunk and the leg. */
  measureArmAffinity: DistanceField;
}

/** Returned outside a part's bounds, where the exact distance does not matter. */
const FAR_DISTANCE = 0.3;

const TRUNK_DETAILS = {
  woman: {
    trapeziusStart: [0.02, 1.48, -0.036, 0.028],
    trapeziusEnd: [0.142, 1.438, -0.022, 0.034],
    clavicleStart: [0.022, 1.468, 0.032, 0.008],
    clavicleEnd: [0.135, 1.463, -0.002, 0.008],
    gluteWidth: 0.082,
    gluteDepth: 0.072,
  },
  man: {
    trapeziusStart: [0.02, 1.505, -0.036, 0.038],
    trapeziusEnd: [0.169, 1.443, -0.022, 0.042],
    clavicleStart: [0.022, 1.468, 0.04, 0.008],
    clavicleEnd: [0.162, 1.472, -0.002, 0.008],
    gluteWidth: 0.074,
    gluteDepth: 0.064,
  },
} as const;

function createTrunkField(body: Body): DistanceField {
  const measureLoft = createLoft(TRUNK_SECTIONS[body.name], 0.35);
  const details = TRUNK_DETAILS[body.name];
  return (x, y, z) => {
    if (y <= 0.74 || x >= 0.34) return FAR_DISTANCE;
    let distance = measureLoft(y, x, z);
    if (y > 1.34) {
      distance = smoothMin(distance, measureCapsule(x, y, z, details.trapeziusStart, details.trapeziusEnd), 0.03);
      distance = smoothMin(distance, measureCapsule(x, y, z, details.clavicleStart, details.clavicleEnd), 0.016);
    }
    if (y < 1.1) {
      const glute = measureEllipsoid(
        hypot(x, 0.064) - 0.084,
        y - 0.925,
        z + 0.05,
        details.gluteWidth,
        0.092,
        details.gluteDepth,
      );
      distance = smoothMin(distance, glute, 0.025);
    }
    if (body.name === 'woman' && y > 1.18 && y < 1.48) {
      const bust = measureEllipsoid(hypot(x, 0.046) - 0.072, y - 1.318, z - 0.07, 0.06, 0.06, 0.055);
      distance = smoothMin(distance, bust, 0.03);
    }
    return distance;
  };
}

function createLegField(body: Body): DistanceField {
  const measureLoft = createLoft(LEG_SECTIONS, 0, (along) =>
    body.name === 'woman'
      ? 1.04 - 0.08 * smoothstep(18, 44, along)
      : 1 + 0.07 * smoothstep(6, 24, along) * smoothstep(84, 66, along),
  );
  const measureShoe = createLoft(SHOE_SECTIONS, 0.6);
  const ankleX = getAnkleX(body);
  return (x, y, z) => {
    if (y >= 1.14 || x >= 0.36) return FAR_DISTANCE;
    const { along, outward } = toLegSpace(body, x, y);
    const leg = measureLoft(along, outward, z);
    return y < 0.2 ? smoothMin(leg, smoothMax(measureShoe(z, x - ankleX, y), -y, 0.006), 0.01) : leg;
  };
}

function createArmField(body: Body): DistanceField {
  const isWoman = body.name === 'woman';
  const measureLoft = createLoft(ARM_SECTIONS, 0, (along) =>
    isWoman ? 0.88 + 0.03 * smoothstep(4, 30, along) : 1 + 0.11 * smoothstep(2, 16, along) * smoothstep(56, 38, along),
  );
  const deltoidScale = isWoman ? 0.86 : 1.03;
  return (x, y, z) => {
    const { along, outward } = toArmSpace(body, x, y);
    if (y <= 0.8 || x <= 0.06 || Math.abs(outward) >= 0.2) return FAR_DISTANCE;
    const front = z - BIND_POSE.shoulderZ;
    const deltoid = measureEllipsoid(
      along - 0.022,
      outward - 0.002,
      front,
      0.074 * deltoidScale,
      0.054 * deltoidScale,
      0.059 * deltoidScale,
    );
    const arm = smoothMin(measureLoft(along, outward, front), deltoid, 0.01);
    return along > 0.5
      ? smoothMin(arm, measureHand(along - WRIST_ALONG, outward, front) + (isWoman ? 0.0008 : 0), 0.014)
      : arm;
  };
}

export function createBodyField(body: Body): BodyField {
  const measureTrunk = createTrunkField(body);
  const measureLeg = createLegField(body);
  const measureArm = createArmField(body);
  return {
    measureDistance: (x, y, z) => {
      let distance = smoothMin(measureTrunk(x, y, z), measureLeg(x, y, z), 0.008 + 0.022 * smoothstep(0, 0.08, x));
      distance = smoothMin(distance, measureArm(x, y, z), 0.022 + 0.022 * smoothstep(1.43, 1.37, y));
      if (y > 1.52 && x < 0.16) distance = smoothMin(distance, measureHead(body, x, y, z), 0.012);
      return Math.min(distance, 0.04);
    },
    measureArmAffinity: (x, y, z) => Math.min(measureTrunk(x, y, z), measureLeg(x, y, z)) - measureArm(x, y, z),
  };
}
