import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';
import { startSentry } from '../src/outside/monitoring';

test('a failed upload reaches Sentry with the user id and without the address', async () => {
  const envelopes = [];
  const collector = createServer(
    (request, response) => void text(request).then((envelope) => response.end(void envelopes.push(envelope))),
  );
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => collector.close());

  const email = 'member@example.com';
  const files = { writeFile: () => Promise.reject(new Error(`No space left for ${email}`)) };
  const server = await startTestServer({
    files,
    logLevel: 'silent',
    reportError: await startSentry(`http://key@127.0.0.1:${collector.address().port}/1`),
  });
  onTestFinished(server.close);
  const member = await server.createMember({ email });
  await member.uploadImage();

  await vi.waitFor(() => expect(envelopes.join()).toContain('No space left'), 10_000);
  expect(envelopes.join()).toContain(`"user":{"id":"${member.id}"}`);
  expect(envelopes.join()).not.toContain(email);
});
