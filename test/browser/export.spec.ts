import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { createSessionDocument } from '../harness/documents';
import { pullBodies, test } from './fixtures';

test('a log exported offline imports into another account', async ({ app, member, server, openDevice }) => {
  const session = createSessionDocument({ workoutTitle: '=1+1' });
  await member.pushDocuments(session);
  await app.openAs(member, 'profile');
  await expect(app.getText('Everything is synced')).toBeVisible();
  await app.setOffline(true);
  await app.pressButton('Export data');
  const csvBytes = await app.downloadFile('Export as CSV');

  const otherMember = await server.createMember();
  const otherApp = await openDevice();
  await otherApp.openAs(otherMember, 'import');
  await otherApp.pickFile('Choose file', csvBytes);
  await otherApp.pressButton('Import');
  await expect.poll(() => pullBodies(otherMember, 'session')).toMatchObject([session.body]);
});

test('the archive includes a private photo', async ({ app, member }) => {
  const { mediaKey } = await member.postPhoto({ audience: 'only_me' });
  await app.openAs(member, 'export');
  expect(Object.keys(unzipSync(await app.downloadFile('Download as ZIP')))).toContainEqual(
    expect.stringContaining(`-private-${mediaKey.slice(0, 8)}.jpg`),
  );
});
