import * as v from 'valibot';

import {PROFILE_SCHEMA} from '../utils/profile';

const PROFILE_KEY = 'profile';
const STORED_PROFILE_SCHEMA = v.object({
  ...PROFILE_SCHEMA.entries,
  createdAt: v.number(),
});

export const readProfile = database =>
  database.read(PROFILE_KEY, STORED_PROFILE_SCHEMA);

export const writeProfile = (database, {name, color, createdAt}) =>
  database.write({[PROFILE_KEY]: {name, color, createdAt}});
