import {AppError} from '../utils/AppError';

export const MAX_PENDING_PACKET_COUNT = 32;

/**
 * Wraps a packet handler that waits for storage. A source that outruns the disk
 * has its further packets refused, so it cannot grow the queue or delay others.
 */
export const limitPendingPackets = handlePacket => {
  const countsBySrcId = new Map();

  const addToCount = (srcId, difference) => {
    const count = (countsBySrcId.get(srcId) ?? 0) + difference;
    if (count === 0) {
      countsBySrcId.delete(srcId);
    } else {
      countsBySrcId.set(srcId, count);
    }
  };

  return async delivery => {
    const {srcId} = delivery.packet;
    if (countsBySrcId.get(srcId) >= MAX_PENDING_PACKET_COUNT) {
      throw new AppError(
        'SOURCE_TOO_FAST',
        `A source has ${MAX_PENDING_PACKET_COUNT} packets pending`,
      );
    }
    addToCount(srcId, 1);
    try {
      await handlePacket(delivery);
    } finally {
      addToCount(srcId, -1);
    }
  };
};
