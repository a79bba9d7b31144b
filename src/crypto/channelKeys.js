// STUB: the mesh owner replaces this file.
export const derivePassHash = async () => new Uint8Array(32);
export const getChannelId = (crypto, number) => String(number);
