import {
  FREE_PHOTO_SIDE_PX,
  MAX_FILE_BYTES,
  PREMIUM_PHOTO_SIDE_PX,
} from '../media/mediaLimits';
import {AppError} from '../utils/AppError';
import {showNotice} from './appSlice';
import {ensurePermission} from './checksThunks';
import {requirePremium} from './premiumThunks';
import {selectIsPremium} from './settingsSlice';

const selectPhotoSidePx = state =>
  selectIsPremium(state) ? PREMIUM_PHOTO_SIDE_PX : FREE_PHOTO_SIDE_PX;

/**
 * Sends the file at `path` as it is, and moves it into the app's storage.
 * @param request `{conversationId, kind, path, media, replyToId}`
 */
export const sendMediaFile =
  request =>
  (dispatch, getState, {transfers}) =>
    transfers.sendFile(request);

/** `file` is a picker's result, or null if the user cancelled. */
export const sendPickedPhoto =
  (conversationId, file, replyToId) =>
  async (dispatch, getState, {transfers}) =>
    file &&
    transfers.sendPickedPhoto(
      {conversationId, replyToId},
      file,
      selectPhotoSidePx(getState()),
    );

export const sendPickedFile =
  (conversationId, file, replyToId) =>
  async (dispatch, getState, {transfers}) => {
    dispatch(requirePremium());
    return (
      file &&
      transfers.sendPickedFile(
        {conversationId, replyToId},
        file,
        selectPhotoSidePx(getState()),
      )
    );
  };

export const takePhoto =
  (conversationId, replyToId) =>
  async (dispatch, getState, {services: {pickers}}) =>
    (await dispatch(ensurePermission('camera')))
      ? dispatch(
          sendPickedPhoto(conversationId, await pickers.takePhoto(), replyToId),
        )
      : null;

export const pickPhoto =
  (conversationId, replyToId) =>
  async (dispatch, getState, {services: {pickers}}) =>
    dispatch(
      sendPickedPhoto(conversationId, await pickers.pickPhoto(), replyToId),
    );

const pickPremiumFile =
  (methodName, conversationId, replyToId) =>
  async (dispatch, getState, {services: {pickers}}) => {
    dispatch(requirePremium());
    const file = await pickers[methodName]({maxBytes: MAX_FILE_BYTES});
    return dispatch(sendPickedFile(conversationId, file, replyToId));
  };

export const pickVideo = (conversationId, replyToId) =>
  pickPremiumFile('pickVideo', conversationId, replyToId);

export const pickFile = (conversationId, replyToId) =>
  pickPremiumFile('pickFile', conversationId, replyToId);

export const cancelTransfer =
  message =>
  (dispatch, getState, {transfers}) =>
    transfers.cancelTransfer(message);

export const retryTransfer =
  message =>
  (dispatch, getState, {transfers}) =>
    transfers.retryTransfer(message);

const exportMedia =
  (methodName, {mediaPath: path, media: {name, mimeType}}) =>
  async (dispatch, getState, {services: {files, sharing}}) => {
    if ((await files.getSize(path)) === null) {
      throw new AppError('MEDIA_UNAVAILABLE', 'mediaPath does not exist');
    }
    return sharing[methodName]({path, name, mimeType});
  };

export const openMedia = message => exportMedia('openFile', message);

export const shareMedia = message => exportMedia('shareFile', message);

export const saveMedia = message => async dispatch => {
  if (await dispatch(exportMedia('saveFile', message))) {
    dispatch(showNotice({key: 'media.saved'}));
  }
};
