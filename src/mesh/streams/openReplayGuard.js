import {
  readStreamNumbers,
  writeStreamNumbers,
} from '../../storage/streamNumberStorage';
import {encodeHex} from '../../utils/bytes';
import {setMostRecent} from '../../utils/setMostRecent';
import {createCoalescedTask} from '../createCoalescedTask';
import {STREAM_ID_BYTES} from '../packetTypes';

const NUMBER_BYTES = 6;
const NUMBER_HEX_LENGTH = 2 * NUMBER_BYTES;
const MAX_SOURCE_COUNT = 256;
const SAVE_DELAY_MS = 1000;

const getStreamNumber = streamId =>
  parseInt(streamId.slice(0, NUMBER_HEX_LENGTH), 16);

/**
 * Refuses replayed live streams, also after a restart. A live stream's id starts
 * with a number that rises with each stream of its source, and each phone stores
 * the lowest number that it still accepts from that source.
 */
export const openReplayGuard = async ({services, database, logger}) => {
  const {clock, random} = services;
  const stored = await readStreamNumbers(database);
  const minNumbers = new Map(stored.minNumbers);
  let {ownNumber} = stored;

  const saveNumbers = () =>
    writeStreamNumbers(database, {
      ownNumber,
      minNumbers: [...minNumbers],
    }).catch(logger.logErrorIn('streams'));
  const saveTask = createCoalescedTask(clock, saveNumbers);

  const getMinNumber = srcId => minNumbers.get(srcId) ?? 0;

  // The stored number covers a clock that was set back; the clock, a full disk.
  const createStreamId = () => {
    ownNumber = Math.max(ownNumber + 1, Math.floor(clock.getWallClockMs()));
    saveNumbers();
    return (
      ownNumber.toString(16).padStart(NUMBER_HEX_LENGTH, '0') +
      encodeHex(random.getBytes(STREAM_ID_BYTES - NUMBER_BYTES))
    );
  };

  /** A stream stays acceptable until its last packet, so it can be rejoined. */
  const recordPacket = ({srcId, stream}, isLast) => {
    const minNumber = getStreamNumber(stream.id) + (isLast ? 1 : 0);
    if (minNumber > getMinNumber(srcId)) {
      setMostRecent(minNumbers, srcId, minNumber, MAX_SOURCE_COUNT);
      saveTask.scheduleRun(SAVE_DELAY_MS);
    }
  };

  return {
    createStreamId,
    recordPacket,
    isReplayed: ({srcId, stream}) =>
      getStreamNumber(stream.id) < getMinNumber(srcId),
  };
};
