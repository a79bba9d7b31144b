// STUB: the voice owner replaces this file.
export const createStreams = () => ({});
