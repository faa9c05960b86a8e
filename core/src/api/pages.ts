import * as v from 'valibot';
import { LanguageSchema } from '../model/language';
import type { Route } from './route';

/** `language` defaults to the Accept-Language header. */
const PageRequestSchema = v.object({ language: v.optional(LanguageSchema) });

export const PAGE_ROUTES = {
  getTermsPage: {
    method: 'GET',
    path: '/terms',
    summary: 'Returns the terms of use.',
    access: 'public',
    input: PageRequestSchema,
    output: v.string(),
    responseType: 'text/html',
  },
  getPrivacyPage: {
    method: 'GET',
    path: '/privacy',
    summary: 'Returns the privacy notice.',
    access: 'public',
    input: PageRequestSchema,
    output: v.string(),
    responseType: 'text/html',
  },
  getContactPage: {
    method: 'GET',
    path: '/contact',
    summary: "Returns the operator's contact details.",
    access: 'public',
    input: PageRequestSchema,
    output: v.string(),
    responseType: 'text/html',
  },
  getDeletionPage: {
    method: 'GET',
    path: '/delete-account',
    summary: 'Returns the form that deletes an account.',
    access: 'public',
    input: PageRequestSchema,
    output: v.string(),
    responseType: 'text/html',
  },
  submitDeletionForm: {
    method: 'POST',
    path: '/delete-account',
    summary: 'Mails a code to `email`; with that `code`, deletes the account. The page reports invalid values.',
    access: 'public',
    input: v.object({ ...PageRequestSchema.entries, email: v.string(), code: v.optional(v.string()) }),
    output: v.string(),
    requestType: 'application/x-www-form-urlencoded',
    responseType: 'text/html',
  },
} as const satisfies Record<string, Route>;
