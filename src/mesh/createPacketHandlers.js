const getHandlerKey = ({type, subtype}) => `${type}:${subtype}`;

/** Opens verified packets and passes each to the handler of its kind. */
export const createPacketHandlers = ({
  clock,
  logger,
  keyring,
  decryptPacket,
}) => {
  const handlers = new Map();

  const onPacket = (type, subtype, handler) => {
    const key = getHandlerKey({type, subtype});
    handlers.set(key, [...(handlers.get(key) ?? []), handler]);
    return () =>
      handlers.set(
        key,
        handlers.get(key).filter(other => other !== handler),
      );
  };

  /** Resolves false if the packet did not decrypt or a handler failed. */
  const deliverPacket = async arrival => {
    const {packet} = arrival;
    const payload = decryptPacket(packet);
    if (!payload) {
      return false;
    }
    const delivery = {
      ...arrival,
      payload,
      publicKey: keyring.getPublicKey(packet.srcId),
    };
    const releaseWakeLock = clock.acquireWakeLock();
    try {
      const matchingHandlers = handlers.get(getHandlerKey(packet)) ?? [];
      await Promise.all(
        matchingHandlers.map(async handler => handler(delivery)),
      );
      return true;
    } catch (error) {
      logger.logError('mesh.deliverPacket', error);
      return false;
    } finally {
      releaseWakeLock();
    }
  };

  return {onPacket, deliverPacket};
};
