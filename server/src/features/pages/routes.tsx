import type { PAGE_ROUTES } from '@workout/core/api/pages';
import type { Language } from '@workout/core/model/language';
import type { FastifyRequest } from 'fastify';
import type { Handlers } from '../../http/routes';
import { formatMessage, parseAcceptLanguage } from '../../localization';
import type { Services } from '../../services';
import { processDeletionForm, renderDeletionPage } from './deletion-page';
import { renderPage } from './layout';

interface PageRequest {
  input: { language?: Language };
  request: FastifyRequest;
}

function getPageLanguage({ input, request }: PageRequest): Language {
  return input.language ?? parseAcceptLanguage(request.headers['accept-language']);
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
