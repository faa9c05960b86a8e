import { MAN, type Body } from '../body/bodies';
import { BIND_POSE } from '../body/bones';
import { clamp, RADIANS_PER_DEGREE } from '../math/scalar';

/** `along` is rescaled to the man's bone lengths, so one set of sections and outlines serves both bodies. */
interface LimbPoint {
  along: number;
  outward: number;
}

export const ELBOW_ALONG = MAN.upperArmLength;
export const WRIST_ALONG = MAN.upperArmLength + MAN.forearmLength;
export const KNEE_ALONG = MAN.thighLength;

const ARM_SINE = Math.sin(BIND_POSE.armAbduction * RADIANS_PER_DEGREE);
const ARM_COSINE = Math.cos(BIND_POSE.armAbduction * RADIANS_PER_DEGREE);
const LEG_SINE = Math.sin(BIND_POSE.legAbduction * RADIANS_PER_DEGREE);
const LEG_COSINE = Math.cos(BIND_POSE.legAbduction * RADIANS_PER_DEGREE);

export function toArmSpace(body: Body, x: number, y: number): LimbPoint {
  const offsetX = x - body.shoulderHalfWidth;
  const offsetY = y - BIND_POSE.shoulderHeight;
  const along = offsetX * ARM_SINE - offsetY * ARM_COSINE;
  const upperStretch = (MAN.upperArmLength - body.upperArmLength) * clamp(along / body.upperArmLength);
  const lowerStretch =
    (MAN.forearmLength - body.forearmLength) * clamp((along - body.upperArmLength) / body.forearmLength);
  return { along: along + upperStretch + lowerStretch, outward: offsetX * ARM_COSINE + offsetY * ARM_SINE };
}

export function toLegSpace(body: Body, x: number, y: number): LimbPoint {
  const offsetX = x - body.hipHalfWidth;
  const offsetY = y - BIND_POSE.hipHeight;
  const along = offsetX * LEG_SINE - offsetY * LEG_COSINE;
  const upperStretch = (MAN.thighLength - body.thighLength) * clamp(along / body.thighLength);
  const lowerStretch = (MAN.shinLength - body.shinLength) * clamp((along - body.thighLength) / body.shinLength);
  return { along: along + upperStretch + lowerStretch, outward: offsetX * LEG_COSINE + offsetY * LEG_SINE };
}

export function getAnkleX(body: Body): number {
  return body.hipHalfWidth + (body.thighLength + body.shinLength) * LEG_SINE;
}
