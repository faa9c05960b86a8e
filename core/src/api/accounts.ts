import * as v from 'valibot';
import { createStringSchema, UuidSchema } from '../model/fields';
import { LanguageSchema } from '../model/language';
import {
  BioSchema,
  CodeSchema,
  DisplayNameSchema,
  EmailSchema,
  PasswordSchema,
  USER_LIMITS,
  UserSchema,
} from '../model/user';
import type { Route } from './route';

const AuthenticationSchema = v.object({ token: v.string(), user: UserSchema });
export type Authentication = v.InferOutput<typeof AuthenticationSchema>;

const ExistingPasswordSchema = createStringSchema({ ...USER_LIMITS.password, min: 1 });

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
    input: v.object({ email: EmailSchema, password: ExistingPasswordSchema }),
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
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Changes the given fields of the profile. A null avatarKey removes the avatar.',
    access: 'member',
    input: v.partial(v.object({ displayName: DisplayNameSchema, bio: BioSchema, avatarKey: v.nullable(UuidSchema) })),
    output: UserSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Hides the account and revokes its tokens at once. A job then purges its data.',
    access: 'member',
    input: v.object({}),
    output: v.object({}),
  },
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'Returns the web client id for Google sign-in, or null if the server has none.',
    access: 'public',
    input: v.object({}),
    output: v.object({ googleClientId: v.nullable(v.string()) }),
  },
  signInWithGoogle: {
    method: 'POST',
    path: '/auth/google',
    summary:
      'Exchanges a Google ID token for a token. Repeat it with the field that display_name_required or code_required asks for.',
    access: 'public',
    input: v.object({
      idToken: createStringSchema({ min: 1, max: 8192 }),
      displayName: v.optional(DisplayNameSchema),
      code: v.optional(CodeSchema),
      language: v.optional(LanguageSchema, 'en'),
    }),
    output: AuthenticationSchema,
  },
  requestEmailConfirmation: {
    method: 'POST',
    path: '/auth/confirmation-code',
    summary: 'Mails a new code that confirms the address.',
    access: 'member',
    input: v.object({}),
    output: v.object({}),
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/confirm-email',
    summary: 'Confirms the address with the mailed code.',
    access: 'member',
    input: v.object({ code: CodeSchema }),
    output: UserSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/reset-code',
    summary: 'Mails a reset code. The response does not reveal whether the address has an account.',
    access: 'public',
    input: v.object({ email: EmailSchema }),
    output: v.object({}),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Sets a new password with the mailed code, revokes all tokens and signs in.',
    access: 'public',
    input: v.object({ email: EmailSchema, code: CodeSchema, password: PasswordSchema }),
    output: AuthenticationSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Sets a new password and revokes the tokens of other devices.',
    access: 'member',
    input: v.object({ currentPassword: ExistingPasswordSchema, password: PasswordSchema }),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
