import {
  readPresenceSequence,
  writePresenceSequence,
} from '../../storage/presenceSequence';

/**
 * Returns a function that gives the next presence sequence number. The stored
 * number covers a clock that was set back; the clock covers a full disk.
 */
export const loadSequenceCounter = async ({
  services: {clock},
  database,
  logger,
}) => {
  let sequenceNumber = await readPresenceSequence(database);
  return () => {
    sequenceNumber = Math.max(
      sequenceNumber + 1,
      Math.floor(clock.getWallClockMs()),
    );
    writePresenceSequence(database, sequenceNumber).catch(error =>
      logger.logError('mesh.writePresenceSequence', error),
    );
    return sequenceNumber;
  };
};
