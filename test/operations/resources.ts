import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { execFile } from 'node:child_process';

export const runProgram = promisify(execFile);

/** Uses /tmp, because the user that runs PostgreSQL may have no access to TMPDIR. */
export async function createTemporaryDirectory() {
  const path = await mkdtemp('/tmp/workout-exercise-');
  return { path, remove: () => rm(path, { recursive: true }) };
}

/** Starts a TCP server that accepts connections and never answers. */
export async function startSilentServer() {
  const server = createServer((socket) => socket.on('error', () => undefined).resume());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

export async function findFreePorts(count) {
  const servers = await Promise.all(Array.from({ length: count }, startSilentServer));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
