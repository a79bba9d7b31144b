// STUB: the media owner replaces this file.
export const startTransfers = async () => ({});
