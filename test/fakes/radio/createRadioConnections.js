import {createNativeError} from '../createNativeError';

const AUTHENTICATION_TOKEN_BYTES = 32;

/**
 * Connections and payloads. A connection has two sides that close separately,
 * because a phone learns of a loss only after `lossDetectionMs`.
 */
export const createRadioConnections = medium => {
  const {scheduler, random, options, totals} = medium;

  const isOpen = side => side.device.sides.get(side.endpointId) === side;

  const canDeliver = side =>
    isOpen(side.remote) && medium.isInRange(side.device, side.remote.device);

  const emitLater = (side, eventName, fields) =>
    scheduler.startTimer(0, () =>
      side.device.events.emit(eventName, {
        endpointId: side.endpointId,
        ...fields,
      }),
    );

  const removeSide = side => {
    side.cancelLossTimer?.();
    side.device.sides.delete(side.endpointId);
  };

  const reportClosed = side => {
    removeSide(side);
    if (side.isConnected) {
      emitLater(side, 'disconnected');
    } else {
      emitLater(side, 'connectionResult', {isConnected: false});
    }
  };

  const updateLossTimer = side => {
    if (!isOpen(side)) {
      return;
    }
    if (canDeliver(side)) {
      side.cancelLossTimer?.();
      side.cancelLossTimer = null;
    } else {
      side.cancelLossTimer ??= scheduler.startTimer(
        options.lossDetectionMs,
        () => {
          reportClosed(side);
          updateLossTimer(side.remote);
        },
      );
    }
  };

  const closeSilently = side => {
    removeSide(side);
    updateLossTimer(side.remote);
  };

  const closeExplicitly = side => {
    if (canDeliver(side)) {
      reportClosed(side.remote);
    }
    closeSilently(side);
  };

  const canConnect = (device, target) =>
    medium.isInRange(device, target) &&
    !target.sides.has(device.endpointId) &&
    device.sides.size < options.maxLinkCount &&
    target.sides.size < options.maxLinkCount &&
    random.getFloat() >= options.connectFailureRate;

  const openSides = (device, target, requesterInfo) => {
    const outgoing = {device, endpointId: target.endpointId};
    const incoming = {device: target, endpointId: device.endpointId};
    Object.assign(outgoing, {remote: incoming, lastDeliveryAtMs: 0});
    Object.assign(incoming, {remote: outgoing, lastDeliveryAtMs: 0});
    device.sides.set(outgoing.endpointId, outgoing);
    target.sides.set(incoming.endpointId, incoming);
    const authenticationToken = random.getBytes(AUTHENTICATION_TOKEN_BYTES);
    emitLater(outgoing, 'connectionInitiated', {
      endpointInfo: target.advertisement.endpointInfo,
      authenticationToken,
      isIncoming: false,
    });
    emitLater(incoming, 'connectionInitiated', {
      endpointInfo: requesterInfo,
      authenticationToken,
      isIncoming: true,
    });
  };

  const requestConnection = async (device, endpointId, endpointInfo) => {
    if (device.sides.has(endpointId)) {
      throw createNativeError('STATUS_ALREADY_CONNECTED_TO_ENDPOINT');
    }
    const requesterId = device.endpointId;
    await new Promise(resolve =>
      scheduler.startTimer(medium.drawDurationMs(options.connectMs), resolve),
    );
    const target = medium.devices.find(
      ({advertisement}) => advertisement?.endpointId === endpointId,
    );
    if (
      !target ||
      device.endpointId !== requesterId ||
      device.sides.has(endpointId) ||
      !canConnect(device, target)
    ) {
      throw createNativeError('STATUS_ENDPOINT_IO_ERROR');
    }
    openSides(device, target, endpointInfo);
  };

  const acceptConnection = side => {
    side.isAccepted = true;
    if (side.remote.isAccepted && canDeliver(side)) {
      totals.totalConnectionCount += 1;
      for (const each of [side, side.remote]) {
        each.isConnected = true;
        emitLater(each, 'connectionResult', {isConnected: true});
      }
    }
  };

  const rejectConnection = side => {
    closeExplicitly(side);
    emitLater(side, 'connectionResult', {isConnected: false});
  };

  const deliverPayload = (side, bytes) => {
    const nowMs = scheduler.getNowMs();
    const {remote} = side;
    side.lastDeliveryAtMs = Math.max(
      side.lastDeliveryAtMs + 1e-6,
      nowMs + medium.drawDurationMs(options.latencyMs),
    );
    scheduler.startTimer(side.lastDeliveryAtMs - nowMs, () => {
      if (isOpen(remote)) {
        const {endpointId} = remote;
        remote.device.events.emit('payloadReceived', {endpointId, bytes});
      }
    });
  };

  const sendPayload = (side, bytes) =>
    new Promise((resolve, reject) => {
      const {device} = side;
      const nowMs = scheduler.getNowMs();
      const bytesPerSecond = Math.min(
        device.bytesPerSecond,
        side.remote.device.bytesPerSecond,
      );
      device.busyUntilMs =
        Math.max(nowMs, device.busyUntilMs) +
        (bytes.length / bytesPerSecond) * 1000;
      scheduler.startTimer(device.busyUntilMs - nowMs, () => {
        if (!isOpen(side)) {
          reject(createNativeError('STATUS_NOT_CONNECTED_TO_ENDPOINT'));
          return;
        }
        totals.totalBytesSent += bytes.length;
        device.sentByteCount += bytes.length;
        if (canDeliver(side)) {
          deliverPayload(side, bytes);
        }
        resolve();
      });
    });

  /** Call after `device` moved, or its radios changed. */
  const updateDevice = device =>
    [...device.sides.values()].forEach(side => {
      updateLossTimer(side);
      updateLossTimer(side.remote);
    });

  return {
    requestConnection,
    acceptConnection,
    rejectConnection,
    sendPayload,
    closeExplicitly,
    closeSilently,
    reportClosed,
    updateDevice,
  };
};
