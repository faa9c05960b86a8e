import { buildPath } from '@workout/core/api/client';
import type { FastifyRequest } from 'fastify';
import { formatMessage, parseAcceptLanguage } from '../../localization';
import { renderPage } from '../pages/layout';
import { CARD_SIZE } from './share-card';
import type { PublicShare } from './shares';

const GENERAL_SHARE_ID = 'general';

export function renderSharePage(
  publicUrl: string,
  request: FastifyRequest,
  share: PublicShare | undefined,
  cheerResult?: 'sent' | 'limited',
): string {
  const language = parseAcceptLanguage(request.headers['accept-language']);
  const title = share?.sentence ?? formatMessage(language, 'sharePage.generalTitle');
  const head = (
    <>
      <meta name="robots" content="noindex" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Workout Exercise" />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={share?.name ?? formatMessage(language, 'sharePage.invitation')} />
      {share && <meta property="og:url" content={publicUrl + buildPath('getSharePage', { id: share.id })} />}
      <meta
        property="og:image"
        content={publicUrl + buildPath('getShareCard', { id: share?.id ?? GENERAL_SHARE_ID })}
      />
      <meta property="og:image:width" content={String(CARD_SIZE.width)} />
      <meta property="og:image:height" content={String(CARD_SIZE.height)} />
    </>
  );
  return renderPage(
    { language, title, head },
    <>
      {share && (
        <p>
          <strong>{share.name}</strong>
        </p>
      )}
      <h1>{title}</h1>
      {cheerResult && (
        <p role="status">
          <b>{formatMessage(language, `sharePage.cheer.${cheerResult}`)}</b>
        </p>
      )}
      {share && !cheerResult && (
        <form method="post">
          <button>{formatMessage(language, 'sharePage.cheer')}</button>
        </form>
      )}
      <p>
        <a href="/">{formatMessage(language, 'sharePage.invitation')}</a>
      </p>
    </>,
  );
}
