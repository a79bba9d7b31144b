import {installAndroid, startServices} from './support/installAndroid';

const CONNECTED_DEVICE_AND_PLAYBACK = [16, 2];
const WITH_LOCATION = [...CONNECTED_DEVICE_AND_PLAYBACK, 8];
const ONGOING = {title: 'Online', body: '2 nearby', usesLocation: false};
const ROUTE = {name: 'DirectChat', params: {peerId: 'ab'}};
const PRESS_EVENT_TYPE = 1;
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';
const EVENT_TASK_NAME = 'app.notifee.notification-event';

const getLastNotification = ({NotifeeApiModule}) =>
  NotifeeApiModule.displayNotification.mock.lastCall[0];

const getServiceTypes = native =>
  getLastNotification(native).android.foregroundServiceTypes;

const startHeadlessTask = (name, data) =>
  require('react-native').AppRegistry.startHeadlessTask(1, name, data);

const showNotification = async (kind, options, body = 'Body') => {
  const android = await startServices();
  await android.notifier.show(kind, 'Rin', body, options);
  return {...android, notification: getLastNotification(android.native)};
};

test('shows markup in a message literally', async () => {
  const {notification} = await showNotification('message', {}, '<b>&\nx');

  expect(notification.body).toBe('&lt;b&gt;&amp;<br>x');
});

test('keeps a message off the lock screen', async () => {
  const {notification} = await showNotification('message');

  expect(notification.android.visibility).toBe(-1);
});

test('gives an SOS a full-screen intent', async () => {
  const {notification} = await showNotification('sos');

  expect(notification.android.fullScreenAction.launchActivity).toBe('default');
});

test('gives a silent SOS update no full-screen intent', async () => {
  const {notification} = await showNotification('sos', {isSilent: true});

  expect(notification.android.fullScreenAction).toBeUndefined();
});

test('creates one channel for each kind', async () => {
  const {notifier, native} = await startServices();

  await notifier.configureChannels({message: 'Nachrichten', sos: 'SOS'});

  expect(native.NotifeeApiModule.createChannels).toHaveBeenCalledWith([
    expect.objectContaining({id: 'message', name: 'Nachrichten'}),
    expect.objectContaining({id: 'sos', importance: 4}),
  ]);
});

test('gives a press that launched the app to the first listener', async () => {
  const {notifier, notification} = await showNotification('message', {
    route: ROUTE,
  });
  const listener = jest.fn();

  startHeadlessTask(EVENT_TASK_NAME, {
    type: PRESS_EVENT_TYPE,
    detail: {notification},
  });
  notifier.on('press', listener);
  notifier.on('press', listener);

  expect(listener.mock.calls).toEqual([[{route: ROUTE}]]);
});

describe('foreground service', () => {
  test('keeps its task pending until it is stopped', async () => {
    const {notifier, native, flushPromises} = await startServices();
    const {notifyTaskFinished} = native.HeadlessJsTaskSupport;
    await notifier.setOngoing(true, ONGOING);
    startHeadlessTask(SERVICE_TASK_NAME, {});
    await flushPromises();
    expect(notifyTaskFinished).not.toHaveBeenCalled();

    await notifier.setOngoing(false);
    await flushPromises();

    expect(notifyTaskFinished).toHaveBeenCalledTimes(1);
  });

  test('waits for a stop to finish before it starts again', async () => {
    const {notifier, native, advanceTime} = await startServices();
    const {displayNotification} = native.NotifeeApiModule;
    await notifier.setOngoing(true, ONGOING);
    await notifier.setOngoing(false);

    notifier.setOngoing(true, ONGOING);
    await advanceTime(900);
    expect(displayNotification).toHaveBeenCalledTimes(1);

    await advanceTime(100);
    expect(displayNotification).toHaveBeenCalledTimes(2);
  });

  test.each([
    [32, WITH_LOCATION],
    [33, CONNECTED_DEVICE_AND_PLAYBACK],
  ])(
    'has the types that scanning needs on API %i',
    async (apiLevel, expected) => {
      const {notifier, native} = await startServices(
        installAndroid({apiLevel}),
      );

      await notifier.setOngoing(true, ONGOING);

      expect(getServiceTypes(native)).toEqual(expected);
    },
  );

  test('omits the location type without the permission', async () => {
    const {notifier, native} = await startServices();
    native.RNPermissions.statuses['android.permission.ACCESS_FINE_LOCATION'] =
      'denied';

    await notifier.setOngoing(true, {...ONGOING, usesLocation: true});

    expect(getServiceTypes(native)).toEqual(CONNECTED_DEVICE_AND_PLAYBACK);
  });

  test('adds the location type only once the app is in the foreground', async () => {
    const {notifier, native, setForeground, flushPromises} =
      await startServices();
    setForeground(false);
    await notifier.setOngoing(true, {...ONGOING, usesLocation: true});
    expect(getServiceTypes(native)).toEqual(CONNECTED_DEVICE_AND_PLAYBACK);

    setForeground(true);
    await flushPromises();

    expect(getServiceTypes(native)).toEqual(WITH_LOCATION);
  });

  test('keeps the location type through a background update', async () => {
    const {notifier, native, setForeground} = await startServices();
    await notifier.setOngoing(true, {...ONGOING, usesLocation: true});
    setForeground(false);

    await notifier.setOngoing(true, {...ONGOING, usesLocation: true});

    expect(getServiceTypes(native)).toEqual(WITH_LOCATION);
  });
});
