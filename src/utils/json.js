import * as v from 'valibot';

import {decodeUtf8, encodeUtf8} from './bytes';

const JSON_TEXT_SCHEMA = v.pipe(v.string(), v.parseJson());

export const encodeJson = value => encodeUtf8(JSON.stringify(value));

/** Returns the value in `text`, or null if it is not JSON that fits `schema`. */
export const parseJson = (schema, text) => {
  const result = v.safeParse(v.pipe(JSON_TEXT_SCHEMA, schema), text);
  return result.success ? result.output : null;
};

/** Like `parseJson`, for UTF-8 bytes. */
export const decodeJson = (schema, bytes) =>
  parseJson(schema, decodeUtf8(bytes));
