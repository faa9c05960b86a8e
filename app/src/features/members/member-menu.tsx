import type { Member } from '@workout/core/model/member';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { useBlockAction } from '../community/use-block-action';
import { useReport } from '../community/use-report';

export function MemberMenu({ member }: { member: Member }): ReactNode {
  const { formatMessage } = useLocale();
  const reportItem = useReport();
  const blockAction = useBlockAction(member, goBack);
  const actions = [
    { label: formatMessage('report.action'), onPress: () => reportItem({ targetType: 'member', targetId: member.id }) },
    blockAction,
  ];
  return (
    <IconButton
      icon="more"
      label={formatMessage('common.more')}
      onPress={() => showDialog({ title: member.displayName, isMenu: true, actions })}
    />
  );
}
