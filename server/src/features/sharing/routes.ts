import { hasErrorCode } from '@workout/core/api/errors';
import type { SHARING_ROUTES } from '@workout/core/api/sharing';
import { cheers } from '../../db/community-tables';
import type { Handlers } from '../../http/routes';
import { formatMessage } from '../../localization';
import type { Services } from '../../services';
import { renderShareCard } from './share-card';
import { renderSharePage } from './share-page';
import { findPublicShare } from './shares';

export function createSharingHandlers({
  database,
  publicUrl,
  consumeRateLimit,
}: Services): Handlers<keyof typeof SHARING_ROUTES> {
  let generalCard: Buffer | undefined;

  return {
    getSharePage: async ({ input, request }) =>
      renderSharePage(publicUrl, request, await findPublicShare(database, input.id)),
    async cheerShare({ input, request, reply }) {
      const share = await findPublicShare(database, input.id);
      if (!share) return renderSharePage(publicUrl, request, undefined);
      try {
        await consumeRateLimit('cheersPerIpAndMember', `${request.ip} ${share.userId}`);
      } catch (error) {
        if (!hasErrorCode(error, 'rate_limited')) throw error;
        reply.status(429);
        return renderSharePage(publicUrl, request, share, 'limited');
      }
      await database.insert(cheers).values({ recipientId: share.userId, workoutTitle: share.workoutTitle });
      return renderSharePage(publicUrl, request, share, 'sent');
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
