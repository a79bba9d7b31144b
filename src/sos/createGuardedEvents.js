import {createNanoEvents} from 'nanoevents';

/**
 * An emitter that logs a listener's error and goes on, so that a fault in the
 * screen or in voice cannot keep an SOS from being sent or the alarm from ringing.
 */
export const createGuardedEvents = logger => {
  const events = createNanoEvents();
  return {
    emit: events.emit.bind(events),
    on: (eventName, listener) =>
      events.on(eventName, (...args) => {
        try {
          listener(...args);
        } catch (error) {
          logger.logError('sos', error);
        }
      }),
  };
};
