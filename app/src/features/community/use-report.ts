import { REPORT_REASONS, type ReportTarget } from '@workout/core/model/report';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { showToast } from '../../ui/toast';
import { useRequestAsMember } from '../sign-in/member-action';

export function useReport(): (target: ReportTarget, onReported?: () => void) => void {
  const { formatMessage } = useLocale();
  const requestAsMember = useRequestAsMember();
  return (target, onReported) =>
    showDialog({
      title: formatMessage('report.question'),
      isMenu: true,
      actions: REPORT_REASONS.map((reason) => ({
        label: formatMessage(`report.reason.${reason}`),
        onPress: () =>
          requestAsMember(async (account) => {
            await account.callApi('createReport', { ...target, reason });
            showToast(formatMessage('report.thanks'));
            onReported?.();
          }),
      })),
    });
}
