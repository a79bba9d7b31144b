import * as v from 'valibot';

export const NUMBER_SCHEMA = v.pipe(v.number(), v.finite());
export const NON_NEGATIVE_SCHEMA = v.pipe(NUMBER_SCHEMA, v.minValue(0));
export const POSITIVE_SCHEMA = v.pipe(NUMBER_SCHEMA, v.gtValue(0));
export const COUNT_SCHEMA = v.pipe(NON_NEGATIVE_SCHEMA, v.safeInteger());

/** An event field whose key ends in `Name` must name a phone of the scenario. */
export const PHONE_NAME_SCHEMA = v.string();
export const RECIPIENT_NAME_SCHEMA = v.nullish(PHONE_NAME_SCHEMA);
