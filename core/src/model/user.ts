import * as v from 'valibot';
import { createStringSchema, createTextSchema, TimestampSchema, UuidSchema } from './fields';
import { LanguageSchema } from './language';
import { WeightUnitSchema } from './weight';

export const USER_LIMITS = {
  email: { min: 3, max: 254 },
  password: { min: 8, max: 128 },
  displayName: { min: 2, max: 30 },
  bio: { min: 0, max: 160 },
};

export const EmailSchema = v.pipe(
  createTextSchema(USER_LIMITS.email),
  v.toLowerCase(),
  v.rfcEmail('Expected an e-mail address'),
  v.regex(/@.+\./, 'Expected an e-mail address with a top-level domain'),
);
export const PasswordSchema = createStringSchema(USER_LIMITS.password);
export const DisplayNameSchema = createTextSchema(USER_LIMITS.displayName);

export const BioSchema = createTextSchema(USER_LIMITS.bio);

export const CODE_LENGTH = 8;
export const CodeSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.digits('Expected digits'),
  v.length(CODE_LENGTH),
);

/** A member as they see themselves. */
export const UserSchema = v.object({
  id: UuidSchema,
  email: v.string(),
  isEmailConfirmed: v.boolean(),
  hasPassword: v.boolean(),
  displayName: v.string(),
  bio: v.string(),
  avatarUrl: v.nullable(v.string()),
  role: v.picklist(['member', 'agent']),
  isSuspended: v.boolean(),
  language: LanguageSchema,
  units: WeightUnitSchema,
  autoShareFacebook: v.boolean(),
  shareLocation: v.boolean(),
  followerCount: v.number(),
  followingCount: v.number(),
  createdAt: TimestampSchema,
});
export type User = v.InferOutput<typeof UserSchema>;
