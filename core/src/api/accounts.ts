import * as v from 'valibot';
import { createStringSchema } from '../model/fields';
import { LanguageSchema } from '../model/language';
import { DisplayNameSchema, EmailSchema, PasswordSchema, USER_LIMITS, UserSchema } from '../model/user';
import type { Route } from './route';

const AuthenticationSchema = v.object({ token: v.string(), user: UserSchema });
export type Authentication = v.InferOutput<typeof AuthenticationSchema>;

export const ACCOUNT_ROUTES = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Creates an account, records acceptance of the terms and signs in.',
    access: 'public',
    input: v.object({
      email: EmailSchema,
      password: PasswordSchema,
      displayName: DisplayNameSchema,
      language: v.optional(LanguageSchema, 'en'),
    }),
    output: AuthenticationSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Exchanges an e-mail address and password for a token.',
    access: 'public',
    input: v.object({ email: EmailSchema, password: createStringSchema({ ...USER_LIMITS.password, min: 1 }) }),
    output: AuthenticationSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revokes the token of the request.',
    access: 'member',
    input: v.object({}),
    output: v.object({}),
  },
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: 'Returns the signed-in member.',
    access: 'member',
    input: v.object({}),
    output: UserSchema,
  },
} as const satisfies Record<string, Route>;
