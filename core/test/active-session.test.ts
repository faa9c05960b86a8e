import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { BENCH_PRESS_ITEM, PLANK_ITEM } from '../../test/harness/documents';
import {
  countLoggedSets,
  editSet,
  endSession,
  findNextSet,
  logSet,
  selectItem,
  startSession,
  undoSet,
} from '../src/model/active-session';
import { countSets, SessionSchema } from '../src/model/session';
import {
  adjustRest,
  applyDeadlines,
  clearTimer,
  getTimerPhases,
  listTimerEvents,
  startTimedSet,
  stopTimedSet,
} from '../src/model/session-timer';

const START = Date.parse('2027-01-17T15:30:00Z');
const FIRST_SET = { itemIndex: 0, setIndex: 0 };
const afterSeconds = (seconds) => START + seconds * 1000;
const createSession = () =>
  startSession('id', { id: 'push', title: 'Push day', items: [BENCH_PRESS_ITEM, PLANK_ITEM] }, START);

function logNextSets(setCount, now = START) {
  let session = createSession();
  for (let count = 0; count < setCount; count += 1) session = logSet(session, findNextSet(session), { reps: 10 }, now);
  return session;
}

function startPlank(sideCount = 1) {
  return startTimedSet(createSession(), {
    position: { itemIndex: 1, setIndex: 0 },
    values: { durationSec: 30 },
    sideCount,
    startedAt: START,
  });
}

afterEach(() => vi.unstubAllEnvs());

describe('logging', () => {
  test('a set starts the rest of its item', () => {
    expect(logNextSets(1).timer).toEqual({ kind: 'rest', endsAt: afterSeconds(90) });
  });

  test('the last set of an item moves to the next item', () => {
    expect([2, 3].map((setCount) => logNextSets(setCount).currentItemIndex)).toEqual([0, 1]);
  });

  test('the last set of the workout starts no rest', () => {
    expect(logNextSets(5).timer).toBeNull();
  });

  test('a set that is already logged is not overwritten', () => {
    expect(logSet(logNextSets(1), FIRST_SET, { reps: 3 }, START).items[0].sets[0].reps).toBe(10);
  });

  test('a correction keeps the rest running', () => {
    const session = editSet(logNextSets(1), FIRST_SET, { reps: 7 });
    expect(session.items[0].sets[0].reps).toBe(7);
    expect(session.timer.kind).toBe('rest');
  });

  test('an undone set is the next set again', () => {
    expect(findNextSet(undoSet(logNextSets(2), FIRST_SET))).toEqual(FIRST_SET);
  });

  test('a skipped item is not revisited', () => {
    expect(findNextSet(selectItem(createSession(), 1))).toEqual({ itemIndex: 1, setIndex: 0 });
  });
});

describe('timers', () => {
  test('extending a rest moves its deadline', () => {
    expect(adjustRest(logNextSets(1), 15, afterSeconds(10)).timer.endsAt).toBe(afterSeconds(105));
  });

  test('shortening a rest past the present ends it', () => {
    expect(adjustRest(logNextSets(1), -15, afterSeconds(80)).timer).toBeNull();
  });

  test('a per-side set has a count before each side', () => {
    expect(getTimerPhases(startPlank(2).timer)).toEqual([
      { kind: 'get_ready', endsAt: afterSeconds(5) },
      { kind: 'work', endsAt: afterSeconds(35) },
      { kind: 'switch_sides', endsAt: afterSeconds(40) },
      { kind: 'work', endsAt: afterSeconds(70) },
    ]);
  });

  test('a timed set that elapses in the background rests from its deadline', () => {
    const session = applyDeadlines(startPlank(), afterSeconds(50));
    expect(session.items[1].sets[0].durationSec).toBe(30);
    expect(session.timer).toEqual({ kind: 'rest', endsAt: afterSeconds(55) });
  });

  test('the events of a timed set include the end of the following rest', () => {
    expect(listTimerEvents(startPlank()).map(({ kind, at }) => [kind, at])).toEqual([
      ['work_start', afterSeconds(5)],
      ['set_end', afterSeconds(35)],
      ['rest_end', afterSeconds(55)],
    ]);
  });

  test('logging another set does not cancel a timed set', () => {
    expect(logSet(startPlank(), { itemIndex: 1, setIndex: 1 }, { durationSec: 30 }, START).timer).toEqual(
      startPlank().timer,
    );
  });

  test('stopping a timed set logs the elapsed seconds', () => {
    expect(stopTimedSet(startPlank(), afterSeconds(17)).items[1].sets[0].durationSec).toBe(12);
  });

  test('stopping during the get-ready count logs nothing', () => {
    expect(stopTimedSet(startPlank(), afterSeconds(3))).toEqual(createSession());
  });
});

describe('ending', () => {
  test('a session that ends at 00:55 in Shanghai has the new local date', () => {
    vi.stubEnv('TZ', 'Asia/Shanghai');
    const session = logNextSets(1, Date.parse('2027-01-17T15:55:00Z'));
    expect(endSession(session, 'finished', Date.parse('2027-01-17T16:55:00Z')).localDate).toBe('2027-01-18');
  });

  test('a session that is finished three hours after its last set ends at that set', () => {
    const session = logNextSets(1, Date.parse('2027-01-17T16:55:00Z'));
    expect(endSession(session, 'finished', Date.parse('2027-01-17T19:55:00Z')).endedAt).toBe(
      '2027-01-17T16:55:00.000Z',
    );
  });

  test('a session that times out ends when and where its last set was logged', () => {
    vi.stubEnv('TZ', 'Asia/Shanghai');
    const session = logNextSets(1, Date.parse('2027-01-17T16:55:00Z'));
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(endSession(session, 'timed_out', afterSeconds(500_000))).toMatchObject({
      endedAt: '2027-01-17T16:55:00.000Z',
      localDate: '2027-01-18',
    });
  });

  test('no sequence of actions or clock changes loses a logged set or invalidates the record', () => {
    const positions = fc.record({ itemIndex: fc.nat(2), setIndex: fc.nat(3) });
    const actions = fc.oneof(
      positions.map((position) => (session, now) => logSet(session, position, { reps: 5 }, now)),
      positions.map(
        (position) => (session, now) =>
          startTimedSet(session, { position, values: { durationSec: 30 }, sideCount: 1, startedAt: now }),
      ),
      fc.integer({ min: -1, max: 2 }).map((itemIndex) => (session) => selectItem(session, itemIndex)),
      fc.constantFrom(applyDeadlines, stopTimedSet, clearTimer, (session, now) => adjustRest(session, -15, now)),
    );
    const times = fc.integer({ min: -3600, max: 3600 }).map(afterSeconds);

    fc.assert(
      fc.property(
        fc.array(fc.tuple(actions, times), { maxLength: 30, size: 'max' }),
        fc.constantFrom('finished', 'discarded', 'timed_out'),
        times,
        (steps, outcome, endTime) => {
          let session = createSession();
          let maxSetCount = 0;
          for (const [applyAction, now] of steps) {
            session = applyAction(session, now);
            maxSetCount = Math.max(maxSetCount, countLoggedSets(session));
          }
          expect(countSets(v.parse(SessionSchema, endSession(session, outcome, endTime)))).toBe(maxSetCount);
        },
      ),
    );
  });
});
