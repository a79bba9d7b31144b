import * as v from 'valibot';

import {POSITION_ENTRIES, SOS_ID_SCHEMA} from '../sos/sosPayloads';
import {createTaskQueue} from '../utils/createTaskQueue';
import {PROFILE_SCHEMA} from '../utils/profile';
import {SECOND_MS} from '../utils/time';

const OWN_KEY = 'sos:own';
const ALERTS_KEY = 'sos:alerts';
const COUNTDOWN_KEY = 'sos:countdownStartedAtMs';
const WRITE_RETRY_MS = 30 * SECOND_MS;

const SOS_ENTRIES = {
  sosId: SOS_ID_SCHEMA,
  isActive: v.boolean(),
  version: v.number(),
  startedAtMs: v.number(),
  updatedAtMs: v.number(),
  fix: v.fallback(
    v.nullable(v.object({...POSITION_ENTRIES, measuredAtMs: v.number()})),
    null,
  ),
};

const OWN_SCHEMA = v.object({
  ...SOS_ENTRIES,
  endedAtMs: v.nullable(v.number()),
  receivers: v.array(
    v.object({
      ...PROFILE_SCHEMA.entries,
      id: v.string(),
      isOnWay: v.boolean(),
      version: v.number(),
    }),
  ),
});

const ALERT_SCHEMA = v.object({
  ...SOS_ENTRIES,
  ...PROFILE_SCHEMA.entries,
  senderId: v.string(),
  batteryLevel: v.nullable(v.number()),
  hasAlarmed: v.boolean(),
  isUnseen: v.boolean(),
  isDismissed: v.boolean(),
  isOnWay: v.boolean(),
  answerVersion: v.number(),
  alarmTimesMs: v.array(v.number()),
});

const ALERTS_SCHEMA = v.array(ALERT_SCHEMA);

/**
 * Loads the own SOS, its countdown and the alerts. Saving never throws, since an
 * SOS must work on a full disk: changes wait in memory and are retried.
 * @param onWriteResult Called with whether a write succeeded.
 */
export const openSosRecords = async (
  {database, logger, services: {clock}},
  onWriteResult,
) => {
  const runTask = createTaskQueue();
  let pendingValues = new Map();
  let cancelRetry = null;

  const writePendingValues = async () => {
    const values = pendingValues;
    if (values.size === 0) {
      return;
    }
    pendingValues = new Map();
    cancelRetry?.();
    try {
      await database.write(Object.fromEntries(values));
      onWriteResult(true);
    } catch (error) {
      pendingValues = new Map([...values, ...pendingValues]);
      cancelRetry = clock.startTimer(WRITE_RETRY_MS, flushStorage);
      logger.logError('sos', error);
      onWriteResult(false);
    }
  };

  const flushStorage = () => runTask(writePendingValues);

  const setValue = (key, value) => {
    pendingValues.set(key, value);
    flushStorage();
  };

  const alerts = await database.read(ALERTS_KEY, ALERTS_SCHEMA);
  return {
    storedSos: await database.read(OWN_KEY, OWN_SCHEMA),
    storedAlerts: alerts ?? [],
    storedCountdownStartMs: await database.read(COUNTDOWN_KEY, v.number()),
    saveCountdownStart: timeMs => setValue(COUNTDOWN_KEY, timeMs),
    saveOwn: own => setValue(OWN_KEY, own),
    saveAlerts: values => setValue(ALERTS_KEY, values),
    flushStorage,
  };
};
