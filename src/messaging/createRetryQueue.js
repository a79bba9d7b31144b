import {MINUTE_MS, SECOND_MS} from '../utils/time';

export const MAX_IN_FLIGHT_COUNT = 8;
const FIRST_TIMEOUT_MS = 3 * SECOND_MS;
const MAX_TIMEOUT_MS = MINUTE_MS;

const getRetryTimeoutMs = timeoutCount =>
  Math.min(FIRST_TIMEOUT_MS * 2 ** timeoutCount, MAX_TIMEOUT_MS);

/**
 * Sends items to their destinations until each is removed. A destination has a
 * few items in flight. After a timeout one item at a time probes by flooding,
 * so a silent destination costs one packet per timeout however much waits.
 * @param options.canSend `(destinationId)`; call `refreshDestinations` when it may change.
 * @param options.sendItem `(itemId, {isFlooded})`; resolves when written, and
 *   never rejects.
 */
export const createRetryQueue = ({clock, canSend, sendItem}) => {
  const destinations = new Map();

  const stopTimer = destination => {
    destination.cancelTimer?.();
    destination.cancelTimer = null;
  };

  // The timeout runs from the last write, which a slow link can delay.
  const ensureTimer = destination => {
    const {inFlightIds, writeCount, timeoutCount, cancelTimer} = destination;
    if (!cancelTimer && writeCount === 0 && inFlightIds.size > 0) {
      destination.cancelTimer = clock.startTimer(
        getRetryTimeoutMs(timeoutCount),
        () => sendProbe(destination, timeoutCount + 1),
      );
    }
  };

  const startItem = async (destination, itemId) => {
    destination.inFlightIds.add(itemId);
    destination.writeCount += 1;
    await sendItem(itemId, {isFlooded: destination.isFlooded});
    destination.writeCount -= 1;
    ensureTimer(destination);
  };

  const sendProbe = (destination, timeoutCount) => {
    const itemIds = [...destination.itemIds];
    stopTimer(destination);
    destination.inFlightIds.clear();
    destination.timeoutCount = timeoutCount;
    destination.isFlooded = true;
    startItem(destination, itemIds[(timeoutCount - 1) % itemIds.length]);
  };

  const fillWindow = destination => {
    const {itemIds, inFlightIds} = destination;
    for (const itemId of destination.isReady ? itemIds : []) {
      if (inFlightIds.size >= MAX_IN_FLIGHT_COUNT) {
        break;
      }
      if (!inFlightIds.has(itemId)) {
        startItem(destination, itemId);
      }
    }
  };

  const resetDestination = (destination, isReady) => {
    stopTimer(destination);
    destination.inFlightIds.clear();
    Object.assign(destination, {isReady, timeoutCount: 0, isFlooded: false});
    fillWindow(destination);
  };

  const addItem = (destinationId, itemId) => {
    if (!destinations.has(destinationId)) {
      destinations.set(destinationId, {
        itemIds: new Set(),
        inFlightIds: new Set(),
        isReady: canSend(destinationId),
        isFlooded: false,
        timeoutCount: 0,
        writeCount: 0,
        cancelTimer: null,
      });
    }
    const destination = destinations.get(destinationId);
    const {itemIds, inFlightIds, isReady} = destination;
    if (!itemIds.has(itemId)) {
      itemIds.add(itemId);
      if (isReady && inFlightIds.size < MAX_IN_FLIGHT_COUNT) {
        startItem(destination, itemId);
      }
    }
  };

  /** Removes an acknowledged or cancelled item, and sends the next ones. */
  const removeItem = (destinationId, itemId) => {
    const destination = destinations.get(destinationId);
    if (!destination?.itemIds.delete(itemId)) {
      return;
    }
    stopTimer(destination);
    destination.inFlightIds.delete(itemId);
    destination.timeoutCount = 0;
    if (destination.itemIds.size === 0) {
      destinations.delete(destinationId);
    }
    fillWindow(destination);
    ensureTimer(destination);
  };

  /** Pauses and resumes destinations. A new link cuts any back-off short. */
  const refreshDestinations = ({hasNewLink = false} = {}) =>
    destinations.forEach((destination, destinationId) => {
      const isReady = canSend(destinationId);
      if (isReady !== destination.isReady) {
        resetDestination(destination, isReady);
      } else if (hasNewLink && destination.timeoutCount > 1) {
        sendProbe(destination, 1);
      }
    });

  return {addItem, refreshDestinations, removeItem};
};
