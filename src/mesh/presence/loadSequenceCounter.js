import {
  readPresenceSequence,
  writePresenceSequence,
} from '../../storage/presenceSequence';

/**
 * Numbers this phone's presence records. The stored number covers a clock that
 * was set back, the clock covers a full disk, and `skipPast` covers both at once.
 */
export const loadSequenceCounter = async ({
  services: {clock},
  database,
  logger,
}) => {
  let sequenceNumber = await readPresenceSequence(database);

  const takeNumber = () => {
    sequenceNumber = Math.max(
      sequenceNumber + 1,
      Math.floor(clock.getWallClockMs()),
    );
    writePresenceSequence(database, sequenceNumber).catch(error =>
      logger.logError('mesh.writePresenceSequence', error),
    );
    return sequenceNumber;
  };

  const skipPast = usedNumber => {
    sequenceNumber = Math.max(sequenceNumber, usedNumber);
  };

  return {takeNumber, skipPast};
};
