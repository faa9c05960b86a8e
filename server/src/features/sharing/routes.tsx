import { buildPath } from '@workout/core/api/client';
import { hasErrorCode } from '@workout/core/api/errors';
import type { SHARING_ROUTES } from '@workout/core/api/sharing';
import type { FastifyRequest } from 'fastify';
import { cheers } from '../../db/community-tables';
import type { Handlers } from '../../http/routes';
import { formatMessage, parseAcceptLanguage } from '../../localization';
import type { Services } from '../../services';
import { renderPage } from '../pages/layout';
import { CARD_SIZE, renderShareCard } from './share-card';
import { findPublicShare, type PublicShare } from './shares';

const GENERAL_SHARE_ID = 'general';

export function createSharingHandlers({
  database,
  publicUrl,
  consumeRateLimit,
}: Services): Handlers<keyof typeof SHARING_ROUTES> {
  let generalCard: Buffer | undefined;

  function renderSharePage(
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

  return {
    getSharePage: async ({ input, request }) => renderSharePage(request, await findPublicShare(database, input.id)),
    async cheerShare({ input, request, reply }) {
      const share = await findPublicShare(database, input.id);
      if (!share) return renderSharePage(request, undefined);
      try {
        await consumeRateLimit('cheersPerIpAndMember', `${request.ip} ${share.userId}`);
      } catch (error) {
        if (!hasErrorCode(error, 'rate_limited')) throw error;
        reply.status(429);
        return renderSharePage(request, share, 'limited');
      }
      await database.insert(cheers).values({ recipientId: share.userId, workoutTitle: share.workoutTitle });
      return renderSharePage(request, share, 'sent');
    },
    async getShareCard({ input, request }) {
      const share = await findPublicShare(database, input.id);
      if (!share)
        return (generalCard ??= await renderShareCard({
          name: '',
          sentence: formatMessage('en', 'sharePage.generalTitle'),
        }));
      await consumeRateLimit('shareCardsPerIp', request.ip);
      return renderShareCard(share);
    },
  };
}
