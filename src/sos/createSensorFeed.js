import {createNanoEvents} from 'nanoevents';

/**
 * Shares one sensor between subscribers, and runs it only while there are any.
 * @param startSensor Called with `updateSnapshot(changes)`; returns a function
 * that stops the sensor.
 */
export const createSensorFeed = (initialSnapshot, startSensor) => {
  const events = createNanoEvents();
  let snapshot = initialSnapshot;
  let subscriberCount = 0;
  let stopSensor = null;

  const updateSnapshot = changes => {
    snapshot = {...snapshot, ...changes};
    events.emit('changed', snapshot);
  };

  const subscribe = listener => {
    const removeListener = events.on('changed', listener);
    subscriberCount += 1;
    if (subscriberCount === 1) {
      stopSensor = startSensor(updateSnapshot);
    }
    return () => {
      removeListener();
      subscriberCount -= 1;
      if (subscriberCount === 0) {
        stopSensor();
      }
    };
  };

  const restartSensor = () => {
    if (subscriberCount > 0) {
      stopSensor();
      stopSensor = startSensor(updateSnapshot);
    }
  };

  return {subscribe, restartSensor, getSnapshot: () => snapshot};
};
