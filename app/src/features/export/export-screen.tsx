import { useState, type ReactNode } from 'react';
import { useDevice, type Account } from '../../data/app-data';
import { useCatalog } from '../../data/catalog';
import { exportArchive, exportLog } from '../../data/exports';
import { useCompletedSessions } from '../../data/sessions';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRequestErrorToast } from '../../ui/toast';
import { useRunAsMember } from '../sign-in/member-action';

function ExportCard({
  kind,
  runExport,
}: {
  kind: 'log' | 'archive';
  runExport: (account: Account) => Promise<void>;
}): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const [isBusy, setIsBusy] = useState(false);

  function startExport(account: Account): Promise<void> {
    setIsBusy(true);
    return runExport(account).finally(() => setIsBusy(false));
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {formatMessage(`export.${kind}.title`)}
      </Text>
      <Text color="mutedText">{formatMessage(`export.${kind}.hint`)}</Text>
      <Button
        variant={kind === 'log' ? 'primary' : 'secondary'}
        icon="download"
        label={formatMessage(`export.${kind}.start`)}
        isBusy={isBusy}
        onPress={() => runAsMember(startExport)}
      />
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  const device = useDevice();
  const { language, formatMessage } = useLocale();
  const showRequestError = useRequestErrorToast();
  const sessions = useCompletedSessions();
  const { exercisesById } = useCatalog();
  return (
    <StackScreen title={formatMessage('export.title')}>
      <ScrollPage>
        <ExportCard kind="log" runExport={() => exportLog(device, sessions, exercisesById, language)} />
        <ExportCard kind="archive" runExport={(account) => exportArchive(device, account).catch(showRequestError)} />
      </ScrollPage>
    </StackScreen>
  );
}
