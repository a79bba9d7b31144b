import {PHONE_NAME_SCHEMA} from '../fieldSchemas';

/** Returns a live map from a phone's name to the times of its alarms for `sosId`. */
const watchAlarms = (simulation, sosId) => {
  const timesByName = new Map();
  simulation.watchRuntimes(({name, runtime}) =>
    runtime.context.sos.onAlarm(alert => {
      if (alert.sosId === sosId) {
        const timesMs = timesByName.get(name) ?? [];
        timesByName.set(name, [...timesMs, simulation.getNowMs()]);
      }
    }),
  );
  return timesByName;
};

// A repeated `sendSos` continues the phone's active SOS, and shares its alarms.
const alarmTimesByPhone = new WeakMap();

const getAlarmTimes = (simulation, phone) => {
  if (!alarmTimesByPhone.has(phone)) {
    const {sosId} = phone.getState().sos.own;
    alarmTimesByPhone.set(phone, watchAlarms(simulation, sosId));
  }
  return alarmTimesByPhone.get(phone);
};

const getStatus = (receivedCount, alarmedPhoneCount) => {
  if (receivedCount > 0) {
    return 'delivered';
  }
  return alarmedPhoneCount > 0 ? 'sent' : 'queued';
};

// `copyCount` counts alarms.
export default {
  fields: {phoneName: PHONE_NAME_SCHEMA},
  startAction: ({simulation, event, phone}) => {
    phone.runtime.context.sos.sendSos();
    const timesByName = getAlarmTimes(simulation, phone);

    return () => {
      const receivedCount = phone.getState().sos.own.receivers.length;
      const receivers = [...timesByName].map(([name, timesMs]) => [
        name,
        {
          latencyMs: Math.max(0, Math.round(timesMs[0] - event.atMs)),
          copyCount: timesMs.length,
        },
      ]);
      return {
        status: getStatus(receivedCount, receivers.length),
        receivedCount,
        receivers: Object.fromEntries(receivers),
      };
    };
  },
};
