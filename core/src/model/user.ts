import * as v from 'valibot';
import { createStringSchema, createTextSchema, TimestampSchema, UuidSchema } from './fields';
import { LanguageSchema } from './language';
import { WeightUnitSchema } from './weight';

export const USER_LIMITS = {
  email: { min: 3, max: 254 },
  password: { min: 8, max: 128 },
  displayName: { min: 2, max: 30 },
};

export const EmailSchema = v.pipe(
  createTextSchema(USER_LIMITS.email),
  v.toLowerCase(),
  v.rfcEmail('Expected an e-mail address'),
  v.regex(/@.+\./, 'Expected an e-mail address with a top-level domain'),
);
export const PasswordSchema = createStringSchema(USER_LIMITS.password);
export const DisplayNameSchema = createTextSchema(USER_LIMITS.displayName);

export const UserSchema = v.object({
  id: UuidSchema,
  email: v.string(),
  displayName: v.string(),
  language: LanguageSchema,
  units: WeightUnitSchema,
  createdAt: TimestampSchema,
});
export type User = v.InferOutput<typeof UserSchema>;
