import * as v from 'valibot';

import {AppError} from './AppError';

/**
 * Returns user input as `schema` outputs it.
 * @throws {AppError} Its code is the message of the first failed check.
 */
export const parseInput = (schema, input, parameterName) => {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (!result.success) {
    const code = result.issues[0].message;
    throw new AppError(code, `${parameterName} failed validation: ${code}`);
  }
  return result.output;
};
