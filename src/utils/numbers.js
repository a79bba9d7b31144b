import * as v from 'valibot';

export const clampValue = (value, min, max) =>
  Math.min(max, Math.max(min, value));

export const sumValues = values =>
  values.reduce((sum, value) => sum + value, 0);

/** Returns the schema of a number from `min` to `max`, both included. */
export const createRangeSchema = (min, max) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
