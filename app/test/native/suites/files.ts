import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { createSessionDocument } from '../../../../test/harness/documents';
import { createMemberDevice, openRoute, pressControl, renderApp } from '../render-app';

async function exportSession(buttonName) {
  await renderApp(await createMemberDevice([createSessionDocument({ workoutTitle: 'Exported session' })]));
  await openRoute('/export');
  await pressControl(buttonName);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { file: new File(uri), mimeType };
}

describe('files', () => {
  test('a picked history file is imported', async () => {
    const text = 'Date,Exercise,Weight (kgs),Reps\n2025-01-02,Tyre Flip,80,5';
    File.pickFileAsync = async () => ({ canceled: false, result: { size: text.length, text: async () => text } });
    await renderApp(await createMemberDevice());
    await openRoute('/import');
    await pressControl('Choose file');
    await pressControl('Import');
    expect(await screen.findByText('Sessions in the last import: 1')).toBeVisible();
  });

  test('the CSV export reaches the share sheet', async () => {
    const { file, mimeType } = await exportSession('Export as CSV');
    expect(mimeType).toBe('text/csv');
    expect(await file.text()).toMatch(/Exported session.*Barbell Bench Press/);
  });

  test('the archive that the server streams reaches the share sheet', async () => {
    const { file, mimeType } = await exportSession('Download as ZIP');
    expect(mimeType).toBe('application/zip');
    expect(Buffer.concat(Object.values(unzipSync(await file.bytes()))).toString()).toContain('Exported session');
  });
});
