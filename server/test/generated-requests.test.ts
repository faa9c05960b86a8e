import { buildPath } from '@workout/core/api/client';
import { ROUTES } from '@workout/core/api/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createImage } from '../../test/harness/images';
import { startTestServer } from '../../test/harness/test-server';
import { HOURLY_LIMITS } from '../src/http/rate-limit';
import { callRoute, createFixture } from './access-fixture';
import { ROLES, ROUTE_ACCESS } from './access-table';
import { createCorruptedArbitrary, createValidArbitrary } from './input-arbitraries';

const REQUESTS_PER_ROUTE = Number(process.env.REQUESTS_PER_ROUTE ?? 10);
/** These hash a password or render an image. */
const SLOW_ROUTES = ['signUp', 'signIn', 'resetPassword', 'changePassword', 'getShareCard'];

const hourlyLimits = Object.fromEntries(Object.keys(HOURLY_LIMITS).map((name) => [name, 1e9]));
const server = await startTestServer({ hourlyLimits });
afterAll(server.close);

const readOnlyFixture = await createFixture(server);

function listExistingStrings(fixture) {
  const values = Object.values(fixture).flatMap((value) => [value, value.id, value.mediaKey, value.email]);
  return values.filter((value) => typeof value === 'string');
}

/** Some fields keep the values of a request that succeeds, so that generated values get past the lookups. */
function createInputs(name, fixture) {
  const schema = ROUTES[name].input;
  const [, buildInput] = ROUTE_ACCESS[name];
  const workingInput = buildInput(fixture);
  const workingEntries = Object.keys(schema.entries).map((field) => [field, workingInput[field]]);
  const validInputs = fc
    .tuple(
      createValidArbitrary(schema, listExistingStrings(fixture)),
      fc.subarray(workingEntries, { maxLength: Math.max(0, workingEntries.length - 1) }),
    )
    .map(([input, keptEntries]) => ({ ...input, ...Object.fromEntries(keptEntries) }));
  return fc.oneof(validInputs, createCorruptedArbitrary(validInputs)).filter((input) => canBuildPath(name, input));
}

/** A URL cannot hold a lone surrogate or an object without a string form. */
function canBuildPath(name, input) {
  try {
    return Boolean(buildPath(name, input));
  } catch {
    return false;
  }
}

function getRequestCount(name) {
  const hasInput = Object.keys(ROUTES[name].input.entries).length > 0;
  if (SLOW_ROUTES.includes(name) || !hasInput) return Math.ceil(REQUESTS_PER_ROUTE / 10);
  // Its input covers every kind of document.
  return name === 'pushChanges' ? REQUESTS_PER_ROUTE * 10 : REQUESTS_PER_ROUTE;
}

test.each(Object.keys(ROUTES))(
  'no generated request to %s causes a server error',
  async (name) => {
    const fixture = ROUTES[name].method === 'GET' ? readOnlyFixture : await createFixture(server);
    const [expectedStatuses] = ROUTE_ACCESS[name];
    const allowedRoles = ROLES.filter((_, index) => expectedStatuses[index] === Math.min(...expectedStatuses));
    const roles = fc.oneof(fc.constantFrom(...allowedRoles), fc.constantFrom(...ROLES));

    const property = fc.asyncProperty(roles, createInputs(name, fixture), async (role, input) => {
      expect((await callRoute(fixture[role], name, input)).status).toBeLessThan(500);
    });
    await fc.assert(property, { numRuns: getRequestCount(name), endOnFailure: true });
  },
  180_000,
);

test.each(['jpeg', 'png'])('no corrupted %s upload causes a server error', async (format) => {
  const member = await server.createMember();
  const bytes = await createImage().toFormat(format).toBuffer();
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
    expect([200, 400]).toContain((await member.uploadFile(bytes.with(index, value))).status);
  });
  await fc.assert(property, { numRuns: REQUESTS_PER_ROUTE });
});
