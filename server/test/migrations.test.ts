import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { prepareDatabase } from '../../dev/databases';
import { createEmptyDatabase } from '../../test/harness/test-databases';
import { connectDatabase } from '../src/db/database';
import { upgradeDatabase } from '../src/upgrade-database';
import { findWrongCounters } from './counters';

async function applyFirstMigrations(databaseUrl, count) {
  const directory = await mkdtemp(join(tmpdir(), 'workout-migrations-'));
  await cp(join(import.meta.dirname, '../migrations'), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
  await upgradeDatabase(databaseUrl, directory);
  await rm(directory, { recursive: true });
}

const { url, drop } = await createEmptyDatabase();
const { $client: pool } = connectDatabase(url);
const runSql = async (statement) => (await pool.query(statement)).rows;
afterAll(() => pool.end().then(drop));

describe('an upgrade from migration 0008', () => {
  const [author, friend, blocked, suspended, photo] = Array.from({ length: 5 }, () => `'${randomUUID()}'::uuid`);

  beforeAll(async () => {
    await applyFirstMigrations(url, 9);
    await runSql(`
      insert into users (id, email, display_name, name_words, device_language, terms_accepted_at)
      select id, name, name, '', 'en', now() from (
        values (${author}, 'author'), (${friend}, 'friend'), (${blocked}, 'blocked'), (${suspended}, 'suspended')
      ) as members (id, name);
      insert into uploads (key, owner_id, width, height, placeholder_color) values (${photo}, ${author}, 1, 1, '#000');
      insert into photos (id, author_id, media_key, width, height, placeholder_color, caption, audience)
      values (${photo}, ${author}, ${photo}, 1, 1, '#000', 'Week 1', 'everyone');
      insert into likes (photo_id, photo_author_id, user_id) select ${photo}, ${author}, id from users;
      insert into comments (id, photo_id, photo_author_id, author_id, text)
      select id, ${photo}, ${author}, id, display_name from users;
      insert into blocks (blocker_id, blocked_id) values (${author}, ${blocked});
      update users set suspended_at = now() where id = ${suspended}`);
    await prepareDatabase(url);
  });

  test('keeps every comment, and withholds those of blocked and suspended members', async () => {
    expect(await runSql('select text, is_withheld from comments order by text')).toEqual([
      { text: 'author', is_withheld: false },
      { text: 'blocked', is_withheld: true },
      { text: 'friend', is_withheld: false },
      { text: 'suspended', is_withheld: true },
    ]);
  });

  test('removes only the like of the blocked member', async () => {
    const likes = await runSql('select display_name from likes join users on id = user_id order by 1');
    expect(likes.map((like) => like.display_name)).toEqual(['author', 'friend', 'suspended']);
  });

  test('leaves the counters equal to their rows', async () => {
    expect(await findWrongCounters({ runSql })).toEqual([]);
  });
});
