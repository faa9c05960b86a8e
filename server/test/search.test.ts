import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);
const member = await server.createMember();
// More members than a search scans before it uses the word index.
await server.runSql(`
  insert into users (email, display_name, name_words, device_language, terms_accepted_at, created_at, suspended_at)
  select number, name, name::tsvector, 'en', now(), now() - number * interval '1 minute',
    case when number % 7 = 0 then now() end
  from generate_series(1, 9000) as number,
    concat(case when number % 300 = 0 then 'rare' when number % 100 = 1 then 'common' else 'other' end) as name`);

test.each(['common', 'rare'])('a search for a %s name lists every visible match, newest first', async (query) => {
  const expectedRows = await server.runSql(
    'select id from users where display_name = $1 and suspended_at is null order by created_at desc',
    [query],
  );
  expect(await member.listIds('searchMembers', { query })).toEqual(expectedRows.map(({ id }) => id));
});
