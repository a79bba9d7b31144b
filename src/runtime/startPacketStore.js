// STUB: the lead owner replaces this file.
export const startPacketStore = async () => ({});
