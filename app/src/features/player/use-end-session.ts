import { countLoggedSets, countRemainingSets, type ActiveSession } from '@workout/core/model/active-session';
import { endActiveSession } from '../../data/active-session';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { useRunAsMember } from '../sign-in/member-action';

export function useEndSession(session: ActiveSession): { requestFinish: () => void; requestDiscard: () => void } {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const finishSession = (): void => runAsMember((account) => endActiveSession(account, session.id, 'finished'));
  const discardSession = (): void => runAsMember((account) => endActiveSession(account, session.id, 'discarded'));

  return {
    requestFinish() {
      const remainingCount = countRemainingSets(session);
      if (remainingCount === 0) return finishSession();
      showDialog({
        title: formatMessage('player.confirmFinish'),
        message: formatMessage('player.remainingSets', { count: remainingCount }),
        actions: [
          { label: formatMessage('player.finish'), onPress: finishSession },
          { label: formatMessage('player.keepTraining') },
        ],
      });
    },
    requestDiscard() {
      showDialog({
        title: formatMessage('player.confirmDiscard'),
        message: formatMessage('player.discardConsequence', { count: countLoggedSets(session) }),
        actions: [
          { label: formatMessage('common.discard'), onPress: discardSession },
          { label: formatMessage('player.continueLater'), onPress: goBack },
          { label: formatMessage('player.keepTraining') },
        ],
      });
    },
  };
}
