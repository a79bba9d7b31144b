import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';

const {EarshotNearby, EarshotRadio} = NativeModules;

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
export const createNearby = () => {
  const events = createNanoEvents();
  Object.entries(EVENT_NAMES_BY_NATIVE_NAME).forEach(([nativeName, name]) =>
    DeviceEventEmitter.addListener(nativeName, payload =>
      events.emit(name, decodeByteFields(payload)),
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
