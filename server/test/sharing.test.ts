import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createShareDocument, editDocument } from '../../test/harness/documents';
import { describeImage } from '../../test/harness/images';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);
const fetchPage = (id) => server.guest.sendRequest('GET', `/s/${id}`);

let member;
let share;
beforeEach(async () => {
  member = await server.createMember({ displayName: '<i>Ann</i>' });
  share = createShareDocument();
  await member.pushDocuments(share);
});

test('the preview has the sentence and an absolute image URL', async () => {
  const { body } = await fetchPage(share.id);
  expect(body).toContain('<meta property="og:title" content="Completed Push day – 45 min, 3-day streak"/>');
  expect(body).toContain(`<meta property="og:image" content="https://public.example/s/${share.id}/card.png"/>`);
});

test('markup in a name or title stays text in the page', async () => {
  await member.pushDocuments(editDocument(share, { workoutTitle: '"><script>1</script>' }));
  const { body } = await fetchPage(share.id);
  expect(body).toContain('&quot;&gt;&lt;script&gt;');
  expect(body).not.toMatch(/<script|<i>/);
});

test.each(['</text><rect/> & "', '胸部训练 💪', 'Ш'.repeat(60)])(
  'the card for the title %s is 1200×630',
  async (workoutTitle) => {
    await member.pushDocuments(editDocument(share, { workoutTitle }));
    expect(await describeImage((await fetchPage(`${share.id}/card.png`)).body)).toMatchObject({
      width: 1200,
      height: 630,
    });
  },
);

test.each(['Lower body', 'W'.repeat(60), '练'.repeat(60)])(
  'the text for the title %s stays inside the margins of the card',
  async (workoutTitle) => {
    await member.pushDocuments(editDocument(share, { workoutTitle }));
    const { body } = await fetchPage(`${share.id}/card.png`);
    const withoutBorder = await sharp(body).extract({ left: 30, top: 0, width: 1170, height: 630 }).toBuffer();
    const { info } = await sharp(withoutBorder).trim().toBuffer({ resolveWithObject: true });
    expect(info.width - info.trimOffsetLeft).toBeLessThan(1170 - 60);
    expect(info.height - info.trimOffsetTop).toBeLessThan(630 - 60);
  },
);

test('unknown, malformed and revoked links get the same general page', async () => {
  await member.pushDocuments({ ...share, body: null });
  const generalPage = await fetchPage(createShareDocument().id);
  expect(generalPage.status).toBe(200);
  expect([await fetchPage('not-a-uuid'), await fetchPage(share.id)]).toEqual([generalPage, generalPage]);
});

test('another member cannot take a link over', async () => {
  const pageBefore = await fetchPage(share.id);
  await (await server.createMember()).pushDocuments(editDocument(share, { workoutTitle: 'Taken over' }));
  expect(await fetchPage(share.id)).toEqual(pageBefore);
});

test('the link of a deleted account cannot be taken over', async () => {
  await member.callApi('deleteAccount');
  await server.waitForJobs();
  const pageBefore = await fetchPage(share.id);
  await (await server.createMember()).pushDocuments(editDocument(share, { workoutTitle: 'Taken over' }));
  expect(await fetchPage(share.id)).toEqual(pageBefore);
});

test('a link outlives the account of another member who synced its id', async () => {
  const pageBefore = await fetchPage(share.id);
  const other = await server.createMember();
  await other.pushDocuments(share);
  await other.callApi('deleteAccount');
  await server.waitForJobs();
  expect(await fetchPage(share.id)).toEqual(pageBefore);
});

test("a cheer without an account reaches the member's activity", async () => {
  await server.guest.sendRequest('POST', `/s/${share.id}`, new URLSearchParams());
  expect(await member.listAll('listActivity')).toMatchObject([{ kind: 'cheer', text: 'Push day', isUnread: true }]);
});

test('a profile link leads to the web app', async () => {
  expect((await fetch(`${server.url}/m/${member.id}`, { redirect: 'manual' })).headers.get('Location')).toBe(
    `/app/member/${member.id}`,
  );
});

test.each(['terms', 'privacy', 'contact'])("the %s page names the operator, in the reader's language", async (page) => {
  const html = await (await fetch(`${server.url}/${page}`, { headers: { 'Accept-Language': 'da, de;q=0.8' } })).text();
  expect(html).toMatch(/<html lang="de">.*Example Operator\n1 Example Street/s);
});
