/** Sends a failure that has no caller to `system`'s `uncaughtError` event. */
export const reportUncaughtError = error =>
  global.ErrorUtils.reportError(error);
