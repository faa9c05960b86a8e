import * as v from 'valibot';

/** Identifies an exercise or a workout: a slug in the catalog, a UUID for a member's own. */
export const SlugSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9_-]{1,64}$/, 'Expected 1 to 64 characters of a-z, 0-9, _ or -'),
);

export const UuidSchema = v.pipe(v.string(), v.uuid('Expected a UUID'), v.toLowerCase());

export const TimestampSchema = v.pipe(
  v.string(),
  v.check((text) => new Date(text).toJSON() === text, 'Expected a UTC timestamp such as 2027-01-31T18:00:00.000Z'),
);

export interface Range {
  min: number;
  max: number;
}

export function formatRange({ min, max }: Range): string {
  return `${min}–${max}`;
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function createNumberSchema(range: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(range.min), v.maxValue(range.max));
}

export function createIntegerSchema(range: Range): v.GenericSchema<number> {
  const message = `Expected an integer in ${formatRange(range)}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(range.min, message), v.maxValue(range.max, message));
}

/** Returns a schema that parses decimal digits, as typed in a form or sent in a query string. */
export function createIntegerTextSchema(range: Range): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    // NFKC maps the full-width digits of Chinese keyboards to ASCII.
    v.normalize('NFKC'),
    v.trim(),
    v.digits(`Expected an integer in ${formatRange(range)}`),
    v.transform(Number),
    createIntegerSchema(range),
  );
}

/** Accepts either decimal separator. Three decimals are invalid, because "1,000" can mean 1 or 1000. */
export function createDecimalTextSchema(range: Range): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.normalize('NFKC').trim().replace(/[,。]/, '.')),
    v.regex(/^(\d+\.?|\d*\.\d{1,2})$/),
    v.transform(Number),
    createNumberSchema(range),
  );
}

/** Checks the length before the items, so that an oversized array is refused without being validated. */
export function createArraySchema<Input, Output>(
  itemSchema: v.GenericSchema<Input, Output>,
  range: Range,
): v.GenericSchema<Input[], Output[]> {
  const message = `Expected an array of ${formatRange(range)} items`;
  return v.pipe(
    v.custom<Input[]>((input) => Array.isArray(input) && isInRange(input.length, range), message),
    v.array(itemSchema),
  );
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Returns a schema for a string whose length in code points is within `range`. */
export function createStringSchema(range: Range): v.GenericSchema<string> {
  return v.pipe(
    v.string('Expected a string'),
    v.check(
      // A code point is at most two UTF-16 units, so oversized input is refused without being iterated.
      (text) => text.length <= range.max * 2 && isInRange(countCodePoints(text), range),
      `Expected ${formatRange(range)} characters`,
    ),
    // PostgreSQL cannot store either.
    v.check((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'Expected no NUL character or lone surrogate'),
  );
}

/** Like `createStringSchema`, after trimming white space. */
export function createTextSchema(range: Range): v.GenericSchema<string> {
  return v.pipe(v.string('Expected a string'), v.trim(), createStringSchema(range));
}
