import {createNanoEvents} from 'nanoevents';

import {encodeHex} from '../../../src/utils/bytes';
import {createNativeError} from '../createNativeError';

const MAX_ENDPOINT_INFO_BYTES = 17;
const MAX_PAYLOAD_BYTES = 32768;

export const RADIOS_OFF = {isBluetoothOn: false, isWifiOn: false};

const checkLength = (name, bytes, maxBytes) => {
  if (bytes.length > maxBytes) {
    throw new RangeError(
      `${name} must be at most ${maxBytes} bytes, received ${bytes.length}`,
    );
  }
};

/** The `nearby` service of one phone, followed by its test controls. */
export const createFakeNearby = ({
  medium,
  discovery,
  connections,
  position,
}) => {
  const {scheduler} = medium;
  const createEndpointId = () => encodeHex(medium.random.getBytes(4));
  const device = {
    ...position,
    events: createNanoEvents(),
    endpointId: createEndpointId(),
    radioState: {isBluetoothOn: true, isWifiOn: true},
    bytesPerSecond: medium.options.bytesPerSecond,
    advertisement: null,
    discovery: null,
    sides: new Map(),
    busyUntilMs: 0,
    sentByteCount: 0,
  };
  medium.devices.push(device);
  let finishedDiscoveryMs = 0;

  const getSide = endpointId => {
    if (!device.sides.has(endpointId)) {
      throw createNativeError('STATUS_ENDPOINT_UNKNOWN');
    }
    return device.sides.get(endpointId);
  };

  const checkCanStart = (activeSession, alreadyActiveCode) => {
    if (nearby.startErrorCode) {
      throw createNativeError(nearby.startErrorCode);
    }
    if (!medium.hasRadioOn(device)) {
      throw createNativeError('STATUS_RADIO_ERROR');
    }
    if (activeSession) {
      throw createNativeError(alreadyActiveCode);
    }
  };

  const getDiscoveryTotalMs = () =>
    finishedDiscoveryMs +
    (device.discovery ? scheduler.getNowMs() - device.discovery.startMs : 0);

  const stopDiscovery = () => {
    finishedDiscoveryMs = getDiscoveryTotalMs();
    device.discovery = null;
  };

  const stopAdvertising = () => {
    device.advertisement = null;
    discovery.updateDevice(device);
  };

  const resetDevice = closeSide => {
    [...device.sides.values()].forEach(closeSide);
    stopDiscovery();
    stopAdvertising();
    device.endpointId = createEndpointId();
  };

  const updateDevice = changes => {
    Object.assign(device, changes);
    discovery.updateDevice(device);
    connections.updateDevice(device);
  };

  const nearby = {
    on: device.events.on.bind(device.events),
    getRadioState: async () => device.radioState,
    startAdvertising: async (endpointInfo, {isLowPower}) => {
      checkCanStart(device.advertisement, 'STATUS_ALREADY_ADVERTISING');
      checkLength('endpointInfo', endpointInfo, MAX_ENDPOINT_INFO_BYTES);
      const {endpointId} = device;
      const advertisement = {device, endpointId, endpointInfo, isLowPower};
      updateDevice({advertisement, lastAdvertisement: advertisement});
    },
    stopAdvertising: async () => stopAdvertising(),
    startDiscovery: async ({isLowPower}) => {
      checkCanStart(device.discovery, 'STATUS_ALREADY_DISCOVERING');
      const startMs = scheduler.getNowMs();
      updateDevice({
        discovery: {startMs, isLowPower, found: new Set(), pending: new Set()},
      });
    },
    stopDiscovery: async () => stopDiscovery(),
    requestConnection: (endpointId, endpointInfo) =>
      connections.requestConnection(device, endpointId, endpointInfo),
    acceptConnection: async endpointId =>
      connections.acceptConnection(getSide(endpointId)),
    rejectConnection: async endpointId =>
      connections.rejectConnection(getSide(endpointId)),
    disconnect: async endpointId => {
      if (device.sides.has(endpointId)) {
        connections.closeExplicitly(getSide(endpointId));
      }
    },
    stopAllEndpoints: async () => resetDevice(connections.closeExplicitly),
    sendPayload: async (endpointId, bytes) => {
      checkLength('bytes', bytes, MAX_PAYLOAD_BYTES);
      const side = getSide(endpointId);
      if (!side.isConnected) {
        throw createNativeError('STATUS_NOT_CONNECTED_TO_ENDPOINT');
      }
      await connections.sendPayload(side, new Uint8Array(bytes));
    },

    device,
    startErrorCode: null,
    getDiscoveryTotalMs,
    moveTo: (x, y) => updateDevice({x, y}),
    setBytesPerSecond: bytesPerSecond => updateDevice({bytesPerSecond}),
    dropLinks: () =>
      [...device.sides.values()].forEach(side => {
        connections.closeExplicitly(side);
        connections.reportClosed(side);
      }),
    setRadioState: changes => {
      updateDevice({radioState: {...device.radioState, ...changes}});
      if (!medium.hasRadioOn(device)) {
        // Nearby ends its sessions without a callback when the radios go off.
        resetDevice(connections.closeSilently);
      }
      device.events.emit('radioStateChanged', device.radioState);
    },
    handleProcessDeath: () => resetDevice(connections.closeSilently),
  };
  return nearby;
};
