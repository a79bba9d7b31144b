import * as v from 'valibot';

import {POSITION_ENTRIES, SOS_ID_SCHEMA} from '../sos/sosPayloads';
import {createTaskQueue} from '../utils/createTaskQueue';
import {PROFILE_SCHEMA} from '../utils/profile';
import {SECOND_MS} from '../utils/time';

const OWN_KEY = 'sos:own';
const ALERT_KEY_PREFIX = 'sos:alert:';
const WRITE_RETRY_MS = 30 * SECOND_MS;

const SOS_ENTRIES = {
  sosId: SOS_ID_SCHEMA,
  isActive: v.boolean(),
  version: v.number(),
  startedAtMs: v.number(),
  fix: v.fallback(
    v.nullable(v.object({...POSITION_ENTRIES, measuredAtMs: v.number()})),
    null,
  ),
};

const OWN_SCHEMA = v.object({
  ...SOS_ENTRIES,
  endedAtMs: v.nullable(v.number()),
  receivers: v.array(
    v.object({...PROFILE_SCHEMA.entries, id: v.string(), isOnWay: v.boolean()}),
  ),
});

const ALERT_SCHEMA = v.object({
  ...SOS_ENTRIES,
  ...PROFILE_SCHEMA.entries,
  senderId: v.string(),
  updatedAtMs: v.number(),
  batteryLevel: v.nullable(v.number()),
  hasAlarmed: v.boolean(),
  isUnseen: v.boolean(),
  isDismissed: v.boolean(),
  isOnWay: v.boolean(),
  alarmTimesMs: v.array(v.number()),
});

/**
 * Loads the own SOS and the alerts. Saving never throws, since an SOS must work
 * on a full disk: changes wait in memory, one per key, and are retried.
 * @param onWriteResult Called with whether a write succeeded.
 */
export const openSosRecords = async (
  {database, logger, services: {clock}},
  onWriteResult,
) => {
  const runTask = createTaskQueue();
  let pendingValues = new Map();
  let cancelRetry = null;

  const writeValues = async values => {
    const entries = [...values];
    const removedKeys = entries
      .filter(([, value]) => !value)
      .map(([key]) => key);
    const savedEntries = entries.filter(([, value]) => value);
    if (removedKeys.length > 0) {
      await database.remove(removedKeys);
      removedKeys.forEach(key => values.delete(key));
    }
    if (savedEntries.length > 0) {
      await database.write(Object.fromEntries(savedEntries));
    }
  };

  const writePendingValues = async () => {
    const values = pendingValues;
    if (values.size === 0) {
      return;
    }
    pendingValues = new Map();
    cancelRetry?.();
    try {
      await writeValues(values);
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

  const alertKeys = await database.listKeys(ALERT_KEY_PREFIX);
  const alerts = await database.readMany(alertKeys, ALERT_SCHEMA);
  return {
    storedSos: await database.read(OWN_KEY, OWN_SCHEMA),
    storedAlerts: alerts
      .filter(Boolean)
      .sort((first, second) => first.startedAtMs - second.startedAtMs),
    saveOwn: own => setValue(OWN_KEY, own),
    saveAlert: alert => setValue(ALERT_KEY_PREFIX + alert.senderId, alert),
    removeAlert: senderId => setValue(ALERT_KEY_PREFIX + senderId, null),
    flushStorage,
  };
};
