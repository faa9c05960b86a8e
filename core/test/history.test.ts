import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { readHistory } from '../src/history/read-history';
import { SessionSchema } from '../src/model/session';
import { exercises, listItems, listSets, loadSample, readInKilograms } from './history-helpers';

const HEADER = 'Date,Exercise Name,Set Order,Weight,Reps,Notes';
const START = '2025-03-03 18:00:00';
const VALID_ROW = `${START},Deadlift,1,100,5,`;
const matchRefusal = (code) => expect.objectContaining({ code });

describe('samples', () => {
  test.each([
    ['strong-comma.csv', { sessions: 2, sets: 5, reps: 143, matchedSets: 4 }],
    ['strong-semicolon.csv', { sessions: 1, sets: 3, reps: 17, matchedSets: 3 }],
    ['strong-german.csv', { sessions: 1, sets: 2, reps: 19, matchedSets: 2 }],
    ['hevy-french.csv', { sessions: 2, sets: 3, reps: 36, matchedSets: 3 }],
    ['fitnotes.csv', { sessions: 2, sets: 4, reps: 26, matchedSets: 2 }],
  ])('%s gives its counts', (fileName, expected) => {
    const history = readInKilograms(loadSample(fileName));
    expect({
      sessions: history.sessions.length,
      sets: listSets(history).length,
      reps: listSets(history).reduce((repCount, set) => repCount + (set.reps ?? 0), 0),
      matchedSets: listItems(history).flatMap((item) => (item.exerciseId ? item.sets : [])).length,
      problems: history.problems,
    }).toEqual({ ...expected, problems: [] });
  });

  test('the units in a file override the unit option', () => {
    expect(listSets(readInKilograms(loadSample('strong-semicolon.csv')))).toEqual([
      { kind: 'normal', reps: 5, weight: { value: 100, unit: 'kg' } },
      { kind: 'normal', reps: 12, weight: { value: 315, unit: 'lb' } },
      { kind: 'normal', durationSec: 900, distanceMeters: 2414.02 },
    ]);
  });

  test.each([
    ['strong-comma.csv', ['warm_up', 'normal', 'drop', 'normal', 'failure']],
    ['hevy-french.csv', ['warm_up', 'normal', 'failure']],
  ])('%s keeps its set kinds, oldest session first', (fileName, expected) => {
    expect(listSets(readInKilograms(loadSample(fileName))).map((set) => set.kind)).toEqual(expected);
  });

  test('a session over six hours takes its start date', () => {
    const { sessions } = readInKilograms(loadSample('strong-comma.csv'));
    expect(sessions[1]).toMatchObject({ title: 'Morning', localEnd: null, localDate: '2025-03-05' });
  });

  test('a session across midnight takes its end date', () => {
    const { sessions } = readInKilograms(loadSample('hevy-french.csv'));
    expect(sessions[1]).toMatchObject({ localEnd: '2025-08-13T00:25:00', localDate: '2025-08-13' });
  });

  test('an unquoted comma stays in a FitNotes exercise name', () => {
    expect(listItems(readInKilograms(loadSample('fitnotes.csv')))[1]).toEqual({
      exerciseName: 'Row (Wide, Paused)',
      exerciseId: null,
      primaryMuscle: 'back',
      sets: [{ kind: 'normal', reps: 10, weight: { value: 45, unit: 'kg' } }],
    });
  });

  test('rest timer rows are counted', () => {
    expect(readInKilograms(loadSample('strong-german.csv')).restTimerRowCount).toBe(1);
  });
});

describe('columns', () => {
  test.each([
    ["Date,Nom de l'exercice,Poids,Réps,Distance", 'kg', 2000],
    ['日期,运动名称,重量,次,距离', 'kg', 2000],
    ['Date,Exercise Name,lbs,Reps,mi.', 'lb', 3218.69],
    ['Date,Exercise Name,Weight (lbs),Reps,Distance (meters)', 'lb', 2],
    ['start_time,exercise_title,weight_lbs,reps,distance_km', 'lb', 2000],
    ['start_time,exercise_title,weight_kg,reps,distance_miles', 'kg', 3218.69],
    ['Date,Exercise,Weight (kgs),Reps,Distance', 'kg', 2000],
  ])('reads %s', (header, unit, distanceMeters) => {
    expect(listSets(readInKilograms(header, `${START},Sled,27.215519999999998,5,2`))).toEqual([
      { kind: 'normal', reps: 5, weight: { value: 27.22, unit }, distanceMeters },
    ]);
  });

  test.each(['Note', 'Notiz', '备注'])('a %s row becomes the note of its exercise', (label) => {
    const history = readInKilograms(HEADER, `${START},Deadlift,${label},0,0,Belt\\nChalk`, VALID_ROW);
    expect(listItems(history)).toMatchObject([{ notes: 'Belt\nChalk', sets: [{ reps: 5 }] }]);
  });

  test.each([
    ['full-width digits', `${START},Deadlift,1,１００,５,`],
    ['a unit in the weight cell', `${START},Deadlift,1,100 kg,5,`],
    ['a serial date', '45719.75,Deadlift,1,100,5,'],
    ['a NUL character', `${START},Deadlift\0,1,100,5,`],
  ])('reads a row with %s', (_, row) => {
    expect(readInKilograms(HEADER, row)).toEqual(readInKilograms(HEADER, VALID_ROW));
  });

  test.each(['Rest Timer', 'Ruhezeit', 'Minuteur de repos', '休息计时器'])('a %s row is not a set', (label) => {
    expect(readInKilograms(HEADER, VALID_ROW, `${START},Deadlift,${label},0,0,`)).toEqual({
      ...readInKilograms(HEADER, VALID_ROW),
      restTimerRowCount: 1,
    });
  });

  test('the unit in a cell overrides the unit in the header', () => {
    expect(listSets(readInKilograms('Date,Exercise,kg,Reps,km', `${START},Sled,225lbs,1,20 m`))).toMatchObject([
      { weight: { value: 225, unit: 'lb' }, distanceMeters: 20 },
    ]);
  });

  test('the second weight column is read where the first is empty', () => {
    const history = readInKilograms('Date,Exercise,kg,lbs,Reps', `${START},Sled,100,220.5,5`, `${START},Sled,,225,5`);
    expect(listSets(history).map((set) => set.weight)).toEqual([
      { value: 100, unit: 'kg' },
      { value: 225, unit: 'lb' },
    ]);
  });

  test.each(['1h 17m', '1 Std. 17 Min.', '1小时17分钟', '1 ч 17 мин', '1:17:00', '0.0534722222', '4620'])(
    'reads the duration %s',
    (duration) => {
      const { sessions } = readInKilograms('Date,Duration,Exercise Name,Reps', `${START},${duration},Deadlift,5`);
      expect(sessions[0].localEnd).toBe('2025-03-03T19:17:00');
    },
  );

  test.each([
    ['3 1 2', [2, 3, 1]],
    ['1 2 1', [1, 2, 3]],
    ['2 W 1', [1, 2, 3]],
  ])('rows with the set orders %s are read in the order %j', (setOrders, expected) => {
    const rows = setOrders.split(' ').map((setOrder, index) => `${START},Deadlift,${setOrder},100,${index + 1},`);
    expect(listSets(readInKilograms(HEADER, ...rows)).map((set) => set.reps)).toEqual(expected);
  });

  test('other white space in a name does not split its exercise', () => {
    const rows = ['Pull Up', 'Pull\u00a0Up', 'Pull  Up'].map((name) => `${START},${name},1,,5,`);
    expect(listItems(readInKilograms(HEADER, ...rows))).toHaveLength(1);
  });

  test('the Unicode form of a title does not split its session', () => {
    const rows = ['NFC', 'NFD'].map((form) => `${START},${'Rücken'.normalize(form)},Pull Up,5`);
    expect(readInKilograms('Date,Workout Name,Exercise Name,Reps', ...rows).sessions).toHaveLength(1);
  });

  test('another decimal comma determines the meaning of "1,250"', () => {
    const history = readInKilograms(HEADER, `${START},Curl,1,"1,250",5,`, `${START},Curl,2,"2,5",5,`);
    expect(listSets(history).map((set) => set.weight.value)).toEqual([1.25, 2.5]);
  });

  test('the largest accepted values satisfy the session schema', () => {
    const sets = listSets(
      readInKilograms('Date,Exercise,kg,Reps,km,Seconds,RPE', `${START},Sled,3000,9999,1000,86400,10`),
    );
    expect(v.parse(SessionSchema.entries.items, [{ exerciseId: 'sled', sets }])[0].sets).toHaveLength(1);
  });
});

describe('problems', () => {
  test.each([
    ['extra_cells', `${START},Deadlift,1,82,5,5,`],
    ['invalid_date', '2025-02-30 18:00:00,Deadlift,1,100,5,'],
    ['invalid_date', '2025-03-03 25:00:00,Deadlift,1,100,5,'],
    ['invalid_number', `${START},Deadlift,1,heavy,5,`],
    ['invalid_number', `${START},Deadlift,1,100,5.5,`],
    ['invalid_unit', `${START},Deadlift,1,2 plates,5,`],
    ['invalid_set_type', `${START},Deadlift,X,100,5,`],
    ['missing_exercise', `${START},,1,100,5,`],
    ['missing_exercise', 'Total,,,"1,250",5,'],
    ['missing_exercise', 'Exported on 03/04/2025'],
    ['empty_set', `${START},Deadlift,1,100,0,`],
    ['out_of_range', `${START},Deadlift,1,100,10000,`],
    ['out_of_range', `${START},Deadlift,1,-5,5,`],
  ])('reports %s for %s and reads the next row', (cause, row) => {
    expect(readInKilograms(HEADER, '', row, VALID_ROW)).toEqual({
      ...readInKilograms(HEADER, VALID_ROW),
      problems: [{ row: 3, cause }],
    });
  });

  test('reports a weight whose unit contradicts the unit column', () => {
    const { problems } = readInKilograms('Date,Exercise,Weight,Weight Unit,Reps', `${START},Sled,80 kg,lbs,5`);
    expect(problems).toEqual([{ row: 2, cause: 'invalid_number' }]);
  });

  test('reports the 101st set of an exercise', () => {
    const { problems } = readInKilograms(HEADER, ...Array(101).fill(VALID_ROW));
    expect(problems).toEqual([{ row: 102, cause: 'too_many_sets' }]);
  });

  test('reports the 101st exercise of a session', () => {
    const rows = Array.from({ length: 101 }, (_, index) => `${START},Exercise ${index},1,10,5,`);
    expect(readInKilograms(HEADER, ...rows).problems).toEqual([{ row: 102, cause: 'too_many_exercises' }]);
  });

  test('reports a truncated note', () => {
    const history = readInKilograms(HEADER, VALID_ROW + 'a'.repeat(2001));
    expect(history.problems).toEqual([{ row: 2, cause: 'text_truncated' }]);
    expect(listItems(history)[0].notes).toHaveLength(2000);
  });

  test('reports each note that follows a truncated one', () => {
    const { problems } = readInKilograms(HEADER, VALID_ROW + 'a'.repeat(50_000), `${VALID_ROW}Belt`);
    expect(problems).toEqual([2, 3].map((row) => ({ row, cause: 'text_truncated' })));
  });

  test('reports an invalid session duration and keeps the set', () => {
    const history = readInKilograms('Date,Duration,Exercise Name,Reps', `${START},long,Deadlift,5`);
    expect(history.problems).toEqual([{ row: 2, cause: 'invalid_session_end' }]);
    expect(listSets(history)).toHaveLength(1);
  });
});

describe('refusals', () => {
  test.each(['strong-comma.csv', 'strong-german.csv'])('%s requires a unit', (fileName) => {
    expect(() => readHistory(loadSample(fileName), { exercises })).toThrow(matchRefusal('unknown_unit'));
  });

  test.each([
    ['latin1', '', 3],
    ['utf16le', '\ufeff', 1],
  ])('throws invalid_encoding for a file in %s', (encoding, byteOrderMark, row) => {
    const bytes = Buffer.from(byteOrderMark + [HEADER, VALID_ROW, `${START},Écarté,1,10,5,`].join('\n'), encoding);
    expect(() => readInKilograms(bytes.toString('utf8'))).toThrow(
      expect.objectContaining({ code: 'invalid_encoding', location: expect.objectContaining({ row }) }),
    );
  });

  test('a replacement character is text in a file with a UTF-8 byte-order mark', () => {
    expect(listItems(readInKilograms(`\ufeff${HEADER}`, `${VALID_ROW}\ufffd`))[0].notes).toBe('\ufffd');
  });

  test.each([
    ['missing_header', ['name,price', 'tea,3']],
    ['unclosed_quote', [HEADER, `${START},"Deadlift,1,100,5,`, VALID_ROW]],
    ['ambiguous_number', [HEADER, `${START},Leg Press,1,"1,250",5,`]],
    ['file_too_large', [HEADER, ' '.repeat(20 * 1024 * 1024)]],
  ])('throws %s', (code, lines) => {
    expect(() => readInKilograms(...lines)).toThrow(matchRefusal(code));
  });
});

test('reports the note row of a session without sets', () => {
  expect(readInKilograms('Date,Exercise,Set Order,Reps,Notes', '2025-01-02,Plank,Note,,Sore')).toMatchObject({
    sessions: [],
    problems: [{ row: 2, cause: 'empty_set' }],
  });
});

test('reads the header "Weight in lb"', () => {
  const [set] = listSets(readInKilograms('Date,Exercise,Weight in lb,Reps', '2025-01-02,Row,135,5'));
  expect(set.weight).toEqual({ value: 135, unit: 'lb' });
});

test('refuses a file whose weights are under an unknown header', () => {
  expect(() => readInKilograms('Date,Exercise,Load,Reps', '2025-01-02,Row,60,5')).toThrow('missing_weight_column');
});
