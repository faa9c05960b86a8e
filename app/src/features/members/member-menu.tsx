import { useQueryClient } from '@tanstack/react-query';
import type { Member } from '@workout/core/model/member';
import type { ReactNode } from 'react';
import { setBlock } from '../../data/members';
import { IconButton } from '../../ui/button';
import { showConfirmation, showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { useReport } from '../community/use-report';
import { useRequestAsMember } from '../sign-in/member-action';

export function MemberMenu({ member }: { member: Member }): ReactNode {
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const requestAsMember = useRequestAsMember();
  const reportItem = useReport();

  function confirmBlock(): void {
    showConfirmation({
      title: formatMessage('block.confirm', { name: member.displayName }),
      message: formatMessage('block.consequence'),
      action: {
        label: formatMessage('block.action'),
        onPress: () => requestAsMember((account) => setBlock(queryClient, account, member.id, true).then(goBack)),
      },
    });
  }

  const actions = [
    { label: formatMessage('report.action'), onPress: () => reportItem({ targetType: 'member', targetId: member.id }) },
    { label: formatMessage('block.action'), onPress: confirmBlock },
  ];
  return (
    <IconButton
      icon="more"
      label={formatMessage('common.more')}
      onPress={() => showDialog({ title: member.displayName, isMenu: true, actions })}
    />
  );
}
