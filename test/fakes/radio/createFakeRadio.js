import {createFakeNearby} from './createFakeNearby';
import {createRadioConnections} from './createRadioConnections';
import {createRadioDiscovery} from './createRadioDiscovery';

export const DEFAULT_RADIO_OPTIONS = {
  rangeM: 50,
  maxLinkCount: 4,
  bytesPerSecond: 60000,
  latencyMs: [30, 60],
  discoveryMs: [1000, 5000],
  connectMs: [1000, 3000],
  connectFailureRate: 0.1,
  lossDetectionMs: 30000,
};

const hasRadioOn = ({radioState}) =>
  radioState.isBluetoothOn || radioState.isWifiOn;

/**
 * The medium shared by fake phones. `addDevice` returns the `nearby` service
 * of one phone, with controls for its position, radios and links.
 */
export const createFakeRadio = ({scheduler, random, options: overrides}) => {
  const options = {...DEFAULT_RADIO_OPTIONS, ...overrides};
  const medium = {
    scheduler,
    random,
    options,
    devices: [],
    hasRadioOn,
    totals: {totalBytesSent: 0, totalConnectionCount: 0},
    drawDurationMs: ([minMs, maxMs]) =>
      minMs + random.getFloat() * (maxMs - minMs),
    isInRange: (first, second) =>
      hasRadioOn(first) &&
      hasRadioOn(second) &&
      Math.hypot(first.x - second.x, first.y - second.y) <= options.rangeM,
  };
  const discovery = createRadioDiscovery(medium);
  const connections = createRadioConnections(medium);

  return {
    options,
    getTotals: () => ({...medium.totals}),
    addDevice: position =>
      createFakeNearby({medium, discovery, connections, position}),
  };
};
