// STUB: the sos owner replaces this file.
export const startSosCountdown = () => () => {};
