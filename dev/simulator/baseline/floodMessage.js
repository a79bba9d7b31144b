// Ids, a nonce, an authentication tag and a signature.
const HEADER_BYTES = 140;
const RECEIPT_BYTES = HEADER_BYTES + 16;
const CHUNK_BYTES = 2048;

/** Floods `sizeBytes` once, in chunks; each receiver floods a receipt. */
export const floodMessage = (
  {scheduler, phone, recipient, event},
  sizeBytes,
) => {
  const chunkCount = Math.max(1, Math.ceil(sizeBytes / CHUNK_BYTES));
  const chunkCounts = new Map();
  const receivers = new Map();
  let receivedCount = 0;

  const handleChunk = receiver => {
    if (recipient && receiver !== recipient) {
      return;
    }
    chunkCounts.set(receiver, (chunkCounts.get(receiver) ?? 0) + 1);
    if (chunkCounts.get(receiver) === chunkCount) {
      const latencyMs = Math.round(scheduler.getNowMs() - event.atMs);
      receivers.set(receiver.name, {latencyMs, copyCount: 1});
      receiver.floodPacket(RECEIPT_BYTES, other => {
        receivedCount += other === phone ? 1 : 0;
      });
    }
  };

  const sendChunks = async () => {
    for (let index = 0; index < chunkCount; index += 1) {
      const byteCount = Math.min(CHUNK_BYTES, sizeBytes - index * CHUNK_BYTES);
      await phone.floodPacket(HEADER_BYTES + byteCount, handleChunk);
    }
  };

  sendChunks();
  return () => ({
    status: receivedCount > 0 ? 'delivered' : 'sent',
    receivedCount,
    receivers: Object.fromEntries(receivers),
  });
};
