export const sendMediaFile = request => (dispatch, getState, context) =>
  context.transfers.sendFile(request);
