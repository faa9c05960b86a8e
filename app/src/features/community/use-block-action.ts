import { useQueryClient } from '@tanstack/react-query';
import type { Member } from '@workout/core/model/member';
import { setBlock } from '../../data/members';
import { showConfirmation } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { showToast } from '../../ui/toast';
import { useRequestAsMember } from '../sign-in/member-action';

/** Returns a menu action that blocks `member` after a confirmation. */
export function useBlockAction(
  { id, displayName: name }: Member,
  onBlocked?: () => void,
): { label: string; onPress: () => void } {
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const requestAsMember = useRequestAsMember();
  const label = formatMessage('block.action');

  function blockMember(): void {
    requestAsMember(async (account) => {
      await setBlock(queryClient, account, id, true);
      showToast(formatMessage('block.done', { name }));
      onBlocked?.();
    });
  }

  return {
    label,
    onPress: () =>
      showConfirmation({
        title: formatMessage('block.confirm', { name }),
        message: formatMessage('block.consequence'),
        action: { label, onPress: blockMember },
      }),
  };
}
