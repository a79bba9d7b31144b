import {createNanoEvents} from 'nanoevents';

import {openPacketStorage} from '../../storage/packetStorage';
import {chooseEviction, isExpired, RETENTION_POLICIES} from './retention';

const getKey = (channelId, slotHash) => `${channelId}:${slotHash}`;

/**
 * The store's entries, within their quotas. Memory changes at once, so that a
 * full disk does not stop packets from spreading. Emits `changed`.
 */
export const openEntryTable = async ({services: {clock}, database, logger}) => {
  const events = createNanoEvents();
  const logFailure = logger.logErrorIn('packetStore');
  const {storage, storedEntries} = await openPacketStorage(database, clock);
  const entriesByKey = new Map(
    storedEntries
      .filter(entry => entry.storageClass in RETENTION_POLICIES)
      .map(entry => [getKey(entry.channelId, entry.slotHash), entry]),
  );

  const findEntries = isMatch => [...entriesByKey.values()].filter(isMatch);

  // Expired entries are deleted hourly, and must not block their slot until then.
  const getEntry = (channelId, slotHash) => {
    const entry = entriesByKey.get(getKey(channelId, slotHash));
    return entry && !isExpired(entry, clock.getMonotonicMs())
      ? entry
      : undefined;
  };

  const deleteEntries = async entries => {
    if (entries.length > 0) {
      entries.forEach(entry =>
        entriesByKey.delete(getKey(entry.channelId, entry.slotHash)),
      );
      events.emit('changed');
      await storage.removeEntries(entries).catch(logFailure);
    }
  };

  const enforceQuota = storageClass => {
    const evictedEntry = chooseEviction(
      findEntries(entry => entry.storageClass === storageClass),
      RETENTION_POLICIES[storageClass],
    );
    if (evictedEntry) {
      deleteEntries([evictedEntry]);
      enforceQuota(storageClass);
    }
  };

  const saveEntry = async fields => {
    const key = getKey(fields.channelId, fields.slotHash);
    const recordIndex =
      entriesByKey.get(key)?.recordIndex ?? storage.allocateIndex();
    const entry = {...fields, recordIndex};
    entriesByKey.set(key, entry);
    const written = storage.writeEntry(entry).catch(logFailure);
    enforceQuota(entry.storageClass);
    events.emit('changed');
    await written;
  };

  return {
    on: events.on.bind(events),
    getEntry,
    findEntries,
    saveEntry,
    deleteEntries,
    deleteExpiredEntries: () => {
      const nowMs = clock.getMonotonicMs();
      return deleteEntries(findEntries(entry => isExpired(entry, nowMs)));
    },
  };
};
