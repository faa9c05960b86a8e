import type { User } from '@workout/core/model/user';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { deleteAccount, hasUnsentWork, signOut } from '../../data/accounts';
import { useAppData, type Account } from '../../data/app-data';
import { ListCard } from '../../ui/card';
import { showConfirmation, showDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { SectionHeader } from '../../ui/screen';
import { showToast, useRequestErrorToast, useRunWrite } from '../../ui/toast';

export function AccountSection({ account, user }: { account: Account; user: User }): ReactNode {
  const data = useAppData();
  const runWrite = useRunWrite();
  const showRequestError = useRequestErrorToast();
  const { formatMessage } = useLocale();
  const runSignOut = (): void => runWrite(() => signOut(data, account));
  const runDeletion = (): void =>
    void deleteAccount(data, account).then(() => showToast(formatMessage('deletion.done')), showRequestError);

  function requestSignOut(): void {
    if (!hasUnsentWork(account.store.state.getState())) return runSignOut();
    showConfirmation({
      title: formatMessage('settings.unsentTitle'),
      message: formatMessage('settings.unsentMessage'),
      action: { label: formatMessage('settings.signOut'), onPress: runSignOut },
    });
  }

  function requestDeletion(): void {
    showDialog({
      title: formatMessage('deletion.question'),
      message: formatMessage('deletion.consequence'),
      hasCancel: true,
      actions: [
        { label: formatMessage('deletion.confirm'), onPress: runDeletion },
        { label: formatMessage('export.title'), onPress: () => router.navigate('/export') },
      ],
    });
  }

  return (
    <>
      <SectionHeader title={formatMessage('account.title')} />
      <ListCard>
        {user.hasPassword && (
          <ListRow title={formatMessage('password.changeTitle')} onPress={() => router.navigate('/change-password')} />
        )}
        <ListRow title={formatMessage('block.title')} onPress={() => router.navigate('/blocked')} />
        <ListRow title={formatMessage('settings.signOut')} subtitle={user.email} onPress={requestSignOut} />
        <ListRow title={formatMessage('page.delete-account.title')} onPress={requestDeletion} />
      </ListCard>
    </>
  );
}
