import {createNanoEvents} from 'nanoevents';

/** The `Notifier` interface. It records calls in `calls` and `visible`. */
export const createFakeNotifier = () => {
  const events = createNanoEvents();
  const notifier = {
    calls: [],
    visible: new Map(),
    ongoing: null,
    channelNames: null,
    on: events.on.bind(events),
    configureChannels: async namesByKind => {
      notifier.channelNames = namesByKind;
    },
    show: async (kind, title, body, options = {}) => {
      const notification = {kind, title, body, ...options};
      notifier.calls.push(notification);
      notifier.visible.set(options.id, notification);
    },
    cancel: async id => {
      notifier.visible.delete(id);
    },
    cancelAll: async () => notifier.visible.clear(),
    setOngoing: async (isOn, content) => {
      notifier.ongoing = isOn ? content : null;
    },

    pressNotification: ({route}) => events.emit('press', {route}),
    handleProcessDeath: () => {
      notifier.ongoing = null;
    },
  };
  return notifier;
};
