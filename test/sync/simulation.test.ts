// SIMULATION_COUNT sets the number of schedules, and SIMULATION_SEED the seed of the first.
import { getDocumentKey } from '@workout/core/api/sync';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../harness/test-server';
import { backUpServer, completeSync, freeDisk, signIn } from './simulation/environment-actions';
import { finishSession } from './simulation/member-actions';
import { createModel, indexDocuments } from './simulation/model';
import { generateSchedule } from './simulation/schedule';
import { openSimulatedDevice } from './simulation/simulated-device';
import { createTestClient } from '../harness/test-client';

const { SIMULATION_COUNT = 20, SIMULATION_SEED = 1 } = process.env;
const seeds = Array.from({ length: Number(SIMULATION_COUNT) }, (_, index) => Number(SIMULATION_SEED) + index);

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers().unstubAllEnvs());

/** Returns one action context per device. */
async function openContexts() {
  let uuidCount = 0;
  const createUuid = () => `00000000-0000-4000-8000-${String((uuidCount += 1)).padStart(12, '0')}`;
  const devices = [await openSimulatedDevice(server, createUuid), await openSimulatedDevice(server, createUuid)];
  const sharedContext = { server, devices, member: await server.createMember(), model: createModel(), backups: [] };
  const contexts = devices.map((device) => ({ ...sharedContext, device }));
  for (const context of contexts) await signIn(context);
  await backUpServer(sharedContext);
  return contexts;
}

async function endFaultsAndSync(contexts) {
  for (const context of contexts) {
    context.device.killAfterStatements(Infinity);
    freeDisk(context);
    await signIn(context);
    await finishSession(context);
  }
  for (const context of [...contexts, contexts[0]]) await completeSync(context);
}

async function readServerDocuments(device) {
  const { documents } = await createTestClient(server, await device.account.readToken()).pullPage();
  return Object.fromEntries(
    documents.filter(({ body }) => body).map((document) => [getDocumentKey(document), document.body]),
  );
}

test.each(seeds)('the schedule with seed %i loses nothing, and the devices agree', async (seed) => {
  const contexts = await openContexts();
  for (const { action, deviceIndex, choice } of generateSchedule(seed))
    await action({ ...contexts[deviceIndex], choice });
  await endFaultsAndSync(contexts);

  const [{ devices, model }] = contexts;
  const documents = await readServerDocuments(devices[0]);
  model.expectEverySetOnce(documents);
  model.expectNoWriteUndone(documents);
  for (const { records } of devices) {
    expect(indexDocuments(records)).toEqual(documents);
    expect(records.outbox).toEqual({});
  }
});
