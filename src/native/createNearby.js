import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {FrameType} from '../mesh/packetTypes';
import {createDeadlineTimer} from '../utils/createDeadlineTimer';

const {EarshotNearby, EarshotRadio} = NativeModules;

// Time for the storage writes and notifications that an event starts.
const FOLLOW_UP_WAKE_LOCK_MS = 200;
const SCAN_EVENT_NAMES = ['endpointFound', 'endpointLost'];
const BYTE_FIELDS = ['authenticationToken', 'bytes', 'endpointInfo'];
const EVENT_NAMES_BY_NATIVE_NAME = {
  'EarshotNearby.connectionInitiated': 'connectionInitiated',
  'EarshotNearby.connectionResult': 'connectionResult',
  'EarshotNearby.disconnected': 'disconnected',
  'EarshotNearby.endpointFound': 'endpointFound',
  'EarshotNearby.endpointLost': 'endpointLost',
  'EarshotNearby.payloadReceived': 'payloadReceived',
};

const decodeByteFields = payload =>
  Object.fromEntries(
    Object.entries(payload).map(([field, value]) => [
      field,
      BYTE_FIELDS.includes(field) ? toByteArray(value) : value,
    ]),
  );

/** These are all the events of an idle mesh, so the CPU may sleep right after. */
const isIdleEvent = (name, {bytes}) =>
  SCAN_EVENT_NAMES.includes(name) || bytes?.[0] === FrameType.HEARTBEAT;

const createWakeLockExtender = clock => {
  let releaseWakeLock = null;
  const timer = createDeadlineTimer(clock, () => releaseWakeLock());
  return () => {
    if (!timer.isPending()) {
      releaseWakeLock = clock.acquireWakeLock();
    }
    timer.setDeadline(clock.getMonotonicMs() + FOLLOW_UP_WAKE_LOCK_MS);
  };
};

const forwardRadioChanges = events => {
  let lastState = {};
  // Android also broadcasts while a radio is turning on or off.
  DeviceEventEmitter.addListener('EarshotRadio.stateChanged', state => {
    const hasChanged =
      state.isBluetoothOn !== lastState.isBluetoothOn ||
      state.isWifiOn !== lastState.isWifiOn;
    lastState = state;
    if (hasChanged) {
      events.emit('radioStateChanged', state);
    }
  });
};

/** The `nearby` service. */
export const createNearby = ({clock, finishEvent}) => {
  const events = createNanoEvents();
  const extendWakeLock = createWakeLockExtender(clock);

  const forwardEvent = (name, {eventNumber, ...fields}) => {
    const event = decodeByteFields(fields);
    if (!isIdleEvent(name, event)) {
      extendWakeLock();
    }
    events.emit(name, event);
    finishEvent(eventNumber);
  };

  Object.entries(EVENT_NAMES_BY_NATIVE_NAME).forEach(([nativeName, name]) =>
    DeviceEventEmitter.addListener(nativeName, payload =>
      forwardEvent(name, payload),
    ),
  );
  forwardRadioChanges(events);

  return {
    on: events.on.bind(events),
    getRadioState: () => EarshotRadio.getState(),
    startAdvertising: (endpointInfo, {isLowPower = false}) =>
      EarshotNearby.startAdvertising(fromByteArray(endpointInfo), isLowPower),
    stopAdvertising: () => EarshotNearby.stopAdvertising(),
    startDiscovery: ({isLowPower = false}) =>
      EarshotNearby.startDiscovery(isLowPower),
    stopDiscovery: () => EarshotNearby.stopDiscovery(),
    requestConnection: (endpointId, endpointInfo, {isLowPower = false}) =>
      EarshotNearby.requestConnection(
        endpointId,
        fromByteArray(endpointInfo),
        isLowPower,
      ),
    acceptConnection: endpointId => EarshotNearby.acceptConnection(endpointId),
    rejectConnection: endpointId => EarshotNearby.rejectConnection(endpointId),
    disconnect: endpointId => EarshotNearby.disconnect(endpointId),
    stopAllEndpoints: () => EarshotNearby.stopAllEndpoints(),
    sendPayload: (endpointId, bytes) =>
      EarshotNearby.sendPayload(endpointId, fromByteArray(bytes)),
  };
};
