import * as v from 'valibot';

import {defineCollection} from './defineCollection';

// Receipts that a peer has yet to confirm: [wireId, status] pairs.
const RECEIPTS = defineCollection(
  'receipt',
  v.array(v.tuple([v.string(), v.picklist(['delivered', 'read'])])),
);

/** Resolves a Map from peer id to a Map from wire id to status. */
export const readPendingReceipts = async database =>
  new Map(
    (await RECEIPTS.readEntries(database))
      .filter(([, receipts]) => receipts)
      .map(([peerId, receipts]) => [peerId, new Map(receipts)]),
  );

/** Writes what `receiptsByPeerId` holds for `peerId`. */
export const writePendingReceipts = async (
  database,
  receiptsByPeerId,
  peerId,
) => {
  const receipts = receiptsByPeerId.get(peerId);
  const key = RECEIPTS.getKey(peerId);
  await Promise.all([
    database.write({
      [RECEIPTS.idsKey]: [...receiptsByPeerId.keys()],
      ...(receipts && {[key]: [...receipts]}),
    }),
    !receipts && database.remove([key]),
  ]);
};
