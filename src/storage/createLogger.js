import {createNanoEvents} from 'nanoevents';
import * as v from 'valibot';

import {createTaskQueue} from '../utils/createTaskQueue';
import {parseJson} from '../utils/json';
import {MINUTE_MS} from '../utils/time';

const LOG_KEY = 'crashLog';
const MAX_ENTRY_COUNT = 50;
const MAX_STACK_FRAME_COUNT = 12;
const MIN_REPEAT_INTERVAL_MS = MINUTE_MS;
const IDENTIFIER = /^\w{1,64}$/;

const ENTRIES_SCHEMA = v.array(
  v.object({
    atMs: v.number(),
    scope: v.string(),
    name: v.string(),
    code: v.nullable(v.string()),
    stack: v.string(),
  }),
);

const getIdentifier = value =>
  typeof value === 'string' && IDENTIFIER.test(value) ? value : null;

// An error's message can quote a chat, a key or a position, so only its class,
// code and stack frames are kept.
const describeError = error => ({
  name: getIdentifier(error?.name) ?? 'Error',
  code: getIdentifier(error?.code),
  stack: String(error?.stack ?? '')
    .replace(error?.message, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line.startsWith('at '))
    .slice(0, MAX_STACK_FRAME_COUNT)
    .join('\n'),
});

/**
 * The local crash log. It bypasses the database, so that it also records why
 * the database did not open. Emits `error` with `{scope, error}`.
 */
export const createLogger = ({keyValueStore, clock, system}) => {
  const events = createNanoEvents();
  const runInOrder = createTaskQueue();
  const lastLoggedAtMs = new Map();

  const loadEntries = async () =>
    parseJson(ENTRIES_SCHEMA, await keyValueStore.getItem(LOG_KEY)) ?? [];

  const appendEntry = async entry => {
    const entries = [...(await loadEntries()), entry].slice(-MAX_ENTRY_COUNT);
    await keyValueStore.setMany({[LOG_KEY]: JSON.stringify(entries)});
  };

  const logError = (scope, error) => {
    events.emit('error', {scope, error});
    const nowMs = clock.getMonotonicMs();
    if (
      nowMs - (lastLoggedAtMs.get(scope) ?? -Infinity) <
      MIN_REPEAT_INTERVAL_MS
    ) {
      return;
    }
    lastLoggedAtMs.set(scope, nowMs);
    const entry = {
      atMs: clock.getWallClockMs(),
      scope,
      ...describeError(error),
    };
    // A failure to write the log has nowhere left to be reported.
    runInOrder(() => appendEntry(entry)).catch(() => {});
  };

  system.on('uncaughtError', error => logError('uncaught', error));

  return {
    on: events.on.bind(events),
    logError,
    /** Returns a rejection handler that logs under `scope`. */
    logErrorIn: scope => error => logError(scope, error),
    readEntries: () => runInOrder(loadEntries),
    clearEntries: () => runInOrder(() => keyValueStore.removeMany([LOG_KEY])),
  };
};
