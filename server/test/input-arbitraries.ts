import fc from 'fast-check';
import * as v from 'valibot';

const SAMPLE_COUNT = 60;

const timestamps = fc.oneof(
  fc.date({ min: new Date('2020'), max: new Date('2030'), noInvalidDate: true }).map((date) => date.toISOString()),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom('0000-01-01T00:00:00.000Z', '0001-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'),
);
const specialTexts = fc.constantFrom(
  '',
  ' ',
  'nul\0byte',
  'lone \ud83d surrogate',
  "'\\ & :*",
  '%_\\',
  '{a, plural}',
  '</title><b>',
  '\u200b\u0301',
  '__proto__',
  'constructor',
  '9999999999999_x',
  'farther.1',
  '1.AAAA',
  '2027-02-30',
  '+275760-09-13T00:00:00.000Z',
);
const repeatedTexts = fc
  .tuple(fc.constantFrom('a', 'a ', '💪', 'ﷺ'), fc.constantFrom(30, 60, 160, 200, 2000))
  .map(([text, count]) => text.repeat(count));
const cursors = fc
  .tuple(fc.constantFrom('', 'farther.'), fc.stringMatching(/^\d{1,14}$/), fc.constantFrom('_', '.'), fc.uuid())
  .map((parts) => parts.join(''));

/** Samples per format. A string schema draws from those that it accepts, which is faster than filtering a generator. */
const STRING_SAMPLES = [
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme-ascii' }),
  fc.stringMatching(/^\d{8}$/),
  fc.maxSafeNat().map(String),
  fc.uuid(),
  fc.uuid().map((name) => `${name}@example.com`),
  timestamps,
  timestamps.map((timestamp) => timestamp.slice(0, 10)),
  timestamps.map((timestamp) => timestamp.slice(11, 16)),
  specialTexts,
  repeatedTexts,
  cursors,
].map((arbitrary) => fc.sample(arbitrary, SAMPLE_COUNT));

const arbitraryValues = fc.oneof(
  specialTexts,
  fc.constantFrom(...STRING_SAMPLES.flat()),
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
  fc.constantFrom(undefined, null, -1, 0.5, 2 ** 31, 2 ** 63, [], { nested: [] }),
);

function listPipeSteps(schema) {
  return schema.pipe?.flatMap(listPipeSteps) ?? [schema];
}

function findRequirement(schema, stepType) {
  return listPipeSteps(schema).find(({ type }) => type === stepType)?.requirement;
}

function selectValidSamples(schema, sampleGroups) {
  const validGroups = sampleGroups
    .map((samples) => [...new Set(samples)].filter((sample) => v.is(schema, sample)))
    .filter((samples) => samples.length > 0);
  if (validGroups.length === 0) throw new Error(`No sample satisfies ${JSON.stringify(schema)}`);
  return fc.oneof(...validGroups.map((samples) => fc.constantFrom(...samples)));
}

function createStringArbitrary(schema, existingStrings) {
  const pattern = findRequirement(schema, 'regex');
  const patternSamples = pattern ? fc.sample(fc.stringMatching(pattern), SAMPLE_COUNT) : [];
  return selectValidSamples(schema, [existingStrings, patternSamples, ...STRING_SAMPLES]);
}

function createNumberArbitrary(schema) {
  const min = findRequirement(schema, 'min_value') ?? Number.MIN_SAFE_INTEGER;
  const max = findRequirement(schema, 'max_value') ?? Number.MAX_SAFE_INTEGER;
  const doubles = fc.sample(fc.double({ min, max }), SAMPLE_COUNT);
  const integers = fc.sample(fc.integer({ min: Math.ceil(min), max: Math.floor(max) }), SAMPLE_COUNT);
  return selectValidSamples(schema, [[min, max], doubles, integers]);
}

/** Generates the values that a valibot schema accepts. `existingStrings` are the ids and addresses of stored rows. */
export function createValidArbitrary(schema, existingStrings) {
  const convertSchema = (childSchema) => createValidArbitrary(childSchema, existingStrings);
  const applyChecks = (arbitrary) => (schema.pipe ? arbitrary.filter((value) => v.is(schema, value)) : arbitrary);
  const baseSchema = listPipeSteps(schema).find(({ kind, type }) => kind === 'schema' && type !== 'custom');

  switch (baseSchema.type) {
    case 'object': {
      const entries = Object.entries(baseSchema.entries).map(([name, entry]) => [name, convertSchema(entry)]);
      return applyChecks(fc.record(Object.fromEntries(entries), { noNullPrototype: true }));
    }
    case 'array':
      return applyChecks(fc.array(convertSchema(baseSchema.item), { maxLength: 2 }));
    case 'optional':
      return fc.option(convertSchema(baseSchema.wrapped), { nil: undefined, freq: 3 });
    case 'nullable':
      return fc.option(convertSchema(baseSchema.wrapped));
    case 'variant':
    case 'union':
      return fc.oneof(...baseSchema.options.map(convertSchema));
    case 'picklist':
      return fc.constantFrom(...baseSchema.options);
    case 'literal':
      return fc.constant(baseSchema.literal);
    case 'boolean':
      return fc.boolean();
    case 'number':
      return createNumberArbitrary(schema);
    case 'string':
      return createStringArbitrary(schema, existingStrings);
    default:
      throw new Error(`No arbitrary for the schema type ${baseSchema.type}`);
  }
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

function replaceValue(container, [key, ...remainingKeys], value) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(container), { [key]: replaceValue(container[key], remainingKeys, value) });
}

/** Replaces one value of each input, at any depth, with an arbitrary one. */
export function createCorruptedArbitrary(validInputs) {
  return fc.tuple(validInputs, fc.nat(), arbitraryValues).map(([input, pathIndex, value]) => {
    const paths = listPaths(input);
    return replaceValue(input, paths[pathIndex % paths.length] ?? ['unknownField'], value);
  });
}
