// STUB: the messaging owner replaces this file.
export const startPeers = async () => ({});
