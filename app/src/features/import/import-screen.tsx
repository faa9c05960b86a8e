import { HistoryFileError } from '@workout/core/history/errors';
import { assertFileSize, readHistory } from '@workout/core/history/read-history';
import { WEIGHT_UNITS, type WeightUnit } from '@workout/core/model/weight';
import { useState, type ReactNode } from 'react';
import { useAppData, type Account } from '../../data/app-data';
import { readImportRecords, useLatestImport } from '../../data/import/imports';
import type { PickedFile } from '../../device/device';
import { Button } from '../../ui/button';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { useRunAsMember } from '../sign-in/member-action';
import { ImportPreview, type PreviewInput } from './import-preview';
import { LatestImportCard } from './latest-import-card';

export function ImportScreen(): ReactNode {
  const { device, catalog } = useAppData();
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const latestImport = useLatestImport();
  const [preview, setPreview] = useState<PreviewInput>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isReading, setIsReading] = useState(false);

  async function parseFile(account: Account, file: PickedFile, unit?: WeightUnit): Promise<PreviewInput> {
    assertFileSize(file.size);
    const history = readHistory(await file.text(), { unit, exercises: catalog.getState().exercises });
    return { history, records: await readImportRecords(account) };
  }

  function handleReadError(error: unknown, file: PickedFile): void {
    if (!(error instanceof HistoryFileError)) return setErrorMessage(formatMessage('import.unreadable'));
    if (error.code !== 'unknown_unit')
      return setErrorMessage(formatMessage(`import.refusal.${error.code}`, { row: error.location?.row ?? 1 }));
    showDialog({
      title: formatMessage('import.whichUnit'),
      isMenu: true,
      actions: WEIGHT_UNITS.map((unit) => ({
        label: formatMessage(`unit.${unit}`),
        onPress: () => readFile(file, unit),
      })),
    });
  }

  function readFile(file: PickedFile, unit?: WeightUnit): void {
    setErrorMessage(undefined);
    setIsReading(true);
    runAsMember((account) =>
      parseFile(account, file, unit)
        .then(setPreview, (error) => handleReadError(error, file))
        .finally(() => setIsReading(false)),
    );
  }

  if (preview) return <ImportPreview {...preview} onClose={() => setPreview(undefined)} />;
  return (
    <StackScreen
      title={formatMessage('import.title')}
      footer={
        <Button
          variant={latestImport ? 'secondary' : 'primary'}
          label={formatMessage('import.chooseFile')}
          isBusy={isReading}
          onPress={() => runAsMember(() => device.pickFile().then((file) => file && readFile(file)))}
        />
      }
    >
      <ScrollPage>
        <Text>{formatMessage('import.explanation')}</Text>
        <FieldError message={errorMessage} />
        {latestImport && <LatestImportCard pastImport={latestImport} />}
      </ScrollPage>
    </StackScreen>
  );
}
