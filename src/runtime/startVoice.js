// STUB: the voice owner replaces this file.
export const startVoice = async () => ({});
