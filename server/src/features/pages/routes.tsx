import type { ParsedRouteInput } from '@workout/core/api/contract';
import { hasErrorCode } from '@workout/core/api/errors';
import type { PAGE_ROUTES } from '@workout/core/api/pages';
import type { Language } from '@workout/core/model/language';
import { EmailSchema } from '@workout/core/model/user';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Handlers } from '../../http/routes';
import { formatMessage, parseAcceptLanguage } from '../../localization';
import type { Services } from '../../services';
import { redeemCode, requestCode } from '../accounts/codes';
import { deleteAccount } from '../accounts/deletion';
import { renderDeletionPage, type DeletionForm } from './deletion-page';
import { renderPage } from './layout';

interface PageRequest {
  input: { language?: Language };
  request: FastifyRequest;
}

function getPageLanguage({ input, request }: PageRequest): Language {
  return input.language ?? parseAcceptLanguage(request.headers['accept-language']);
}

/** A mailed code, not a password, so that it also works for an account that signs in with Google. */
async function processDeletionForm(
  services: Services,
  input: ParsedRouteInput<'submitDeletionForm'>,
  ipAddress: string,
): Promise<DeletionForm> {
  const parsedEmail = v.safeParse(EmailSchema, input.email);
  if (!parsedEmail.success) return { step: 'email', errorId: 'signIn.emailInvalid' };
  const email = parsedEmail.output;
  try {
    if (input.code === undefined) {
      await requestCode(services, email, 'delete_account', ipAddress);
      return { step: 'code', email };
    }
    const user = await redeemCode(services, email, 'delete_account', input.code.trim());
    await deleteAccount(services.database, user.id);
    return { step: 'done' };
  } catch (error) {
    if (hasErrorCode(error, 'wrong_code')) return { step: 'code', email, errorId: 'apiError.wrong_code' };
    if (hasErrorCode(error, 'rate_limited')) return { step: 'email', email, errorId: 'apiError.rate_limited' };
    throw error;
  }
}

export function createPageHandlers(services: Services): Handlers<keyof typeof PAGE_ROUTES> {
  const { operator } = services;

  function renderTextPage(page: 'terms' | 'privacy' | 'contact', pageRequest: PageRequest): string {
    const language = getPageLanguage(pageRequest);
    const title = formatMessage(language, `page.${page}.title`);
    return renderPage(
      { language, title },
      <>
        <h1>{title}</h1>
        <p>{formatMessage(language, `page.${page}.text`, { operator: operator.name })}</p>
        <address>
          {`${operator.name}\n${operator.address}\n`}
          <a href={`mailto:${operator.email}`}>{operator.email}</a>
        </address>
      </>,
    );
  }

  return {
    getTermsPage: (pageRequest) => renderTextPage('terms', pageRequest),
    getPrivacyPage: (pageRequest) => renderTextPage('privacy', pageRequest),
    getContactPage: (pageRequest) => renderTextPage('contact', pageRequest),
    getDeletionPage: (pageRequest) => renderDeletionPage(getPageLanguage(pageRequest), { step: 'email' }),
    async submitDeletionForm({ input, request, reply }) {
      const form = await processDeletionForm(services, input, request.ip);
      if (form.errorId) reply.status(400);
      return renderDeletionPage(getPageLanguage({ input, request }), form);
    },
  };
}
