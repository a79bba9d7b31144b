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

const getStatus = (receivedCount, alarmedPhoneCount) => {
  if (receivedCount > 0) {
    return 'delivered';
  }
  return alarmedPhoneCount > 0 ? 'sent' : 'queued';
};

// `copyCount` counts alarms. A phone has one SOS, so a repeat raises none.
export default {
  fields: {phoneName: PHONE_NAME_SCHEMA},
  startAction: ({simulation, event, phone}) => {
    phone.runtime.context.sos.sendSos();
    const timesByName = watchAlarms(simulation, phone.getState().sos.own.sosId);

    return () => {
      const receivedCount = phone.getState().sos.own.receivers.length;
      const receivers = [...timesByName].map(([name, timesMs]) => [
        name,
        {
          latencyMs: Math.round(timesMs[0] - event.atMs),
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
