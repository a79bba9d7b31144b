import {createNanoEvents} from 'nanoevents';

/**
 * An emitter that can keep an event's latest value for its first listener.
 * What launched the app is reported before the runtime has started listening.
 */
export const createBufferedEvents = () => {
  const emitter = createNanoEvents();
  const bufferedValues = new Map();
  return {
    emit: (eventName, value) => emitter.emit(eventName, value),

    emitOrBuffer: (eventName, value) => {
      if (emitter.events[eventName]?.length) {
        emitter.emit(eventName, value);
      } else {
        bufferedValues.set(eventName, value);
      }
    },

    on: (eventName, listener) => {
      const removeListener = emitter.on(eventName, listener);
      if (bufferedValues.has(eventName)) {
        const value = bufferedValues.get(eventName);
        bufferedValues.delete(eventName);
        listener(value);
      }
      return removeListener;
    },
  };
};
