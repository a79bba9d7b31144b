import * as v from 'valibot';

const IDS_SCHEMA = v.array(v.string());

/**
 * Describes records that are stored one per key, with a list of their ids.
 * The list saves a scan of all keys, whose cost grows with the message history.
 */
export const defineCollection = (name, schema) => {
  const idsKey = `${name}Ids`;
  const prefix = `${name}:`;
  const getKey = id => prefix + id;

  const rebuildIds = async database => {
    const keys = await database.listKeys(prefix);
    const ids = keys.map(key => key.slice(prefix.length));
    // On a full disk the next launch repeats the scan.
    await database.write({[idsKey]: ids}).catch(() => {});
    return ids;
  };

  return {
    idsKey,
    getKey,
    /** Resolves `[id, record]` pairs. An unreadable record is null. */
    readEntries: async database => {
      const ids =
        (await database.read(idsKey, IDS_SCHEMA)) ??
        (await rebuildIds(database));
      const records = await database.readMany(ids.map(getKey), schema);
      return ids.map((id, index) => [id, records[index]]);
    },
  };
};
