// STUB: the media owner replaces this file.
import * as v from 'valibot';

export const MEDIA_SCHEMA = v.looseObject({});
