import {AppError} from '../utils/AppError';
import {createUuid} from '../utils/createUuid';
import {
  readVoiceFile,
  VOICE_FILE_EXTENSION,
  VOICE_MIME_TYPE,
  writeVoiceFile,
} from '../voice/voiceFile';
import {MIN_CLIP_MS} from '../voice/voiceLimits';
import {ensurePermission} from './checksThunks';
import {sendMediaFile} from './mediaThunks';
import {selectMaxMessageMs} from './voiceSlice';

/** The clip id of what the recorder holds. */
export const DRAFT_CLIP_ID = 'draft';

/** @param signal Aborts the start while the permission dialog is open. */
export const startRecorder =
  ({maxDurationMs, ownerId, signal} = {}) =>
  async (dispatch, getState, {voice}) => {
    if ((await dispatch(ensurePermission('microphone'))) && !signal?.aborted) {
      voice.startRecording({
        maxDurationMs: maxDurationMs ?? selectMaxMessageMs(getState()),
        ownerId,
      });
    }
  };

export const stopRecorder =
  () =>
  (dispatch, getState, {voice}) =>
    voice.stopRecording();

export const discardRecorder =
  () =>
  (dispatch, getState, {voice}) => {
    if (getState().voice.clipId === DRAFT_CLIP_ID) {
      voice.closeClip();
    }
    voice.discardRecording();
  };

const takeDraftClip = async voice => {
  const clip = await voice.stopRecording();
  if (clip.durationMs < MIN_CLIP_MS) {
    throw new AppError(
      'VOICE_TOO_SHORT',
      `durationMs must be at least ${MIN_CLIP_MS}, received ${clip.durationMs}`,
    );
  }
  return clip;
};

export const playDraftClip =
  () =>
  async (dispatch, getState, {voice}) => {
    const {frames} = await takeDraftClip(voice);
    voice.openClip({id: DRAFT_CLIP_ID, frames, shouldPlay: true});
  };

/** Sends what the recorder holds. After a failure the recorder still holds it. */
export const sendVoiceMessage =
  conversationId =>
  async (dispatch, getState, {voice, services: {files, random}}) => {
    const {frames, durationMs, waveform} = await takeDraftClip(voice);
    const name = `${createUuid(random)}.${VOICE_FILE_EXTENSION}`;
    const path = `${files.cacheDirectory}/${name}`;
    await writeVoiceFile(files, path, frames);
    try {
      const media = {name, mimeType: VOICE_MIME_TYPE, durationMs, waveform};
      const message = await dispatch(
        sendMediaFile({conversationId, kind: 'voice', path, media}),
      );
      dispatch(discardRecorder());
      return message;
    } finally {
      await files.deletePath(path);
    }
  };

/** Plays the voice file at `path`, which is also the clip's id. */
export const playClip =
  path =>
  async (dispatch, getState, {voice, services}) => {
    const frames = await readVoiceFile(services.files, path);
    voice.openClip({id: path, frames, shouldPlay: true});
  };

/** Moves to `progress` (0-1). A clip that is not playing stays paused. */
export const seekClip =
  (path, progress) =>
  async (dispatch, getState, {voice, services}) => {
    const frames = await readVoiceFile(services.files, path);
    const {clipId, isClipPlaying} = getState().voice;
    const shouldPlay = clipId === path && isClipPlaying;
    voice.openClip({id: path, frames, progress, shouldPlay});
  };

export const pauseClip =
  () =>
  (dispatch, getState, {voice}) =>
    voice.pauseClip();

export const deleteRecording =
  recordingId =>
  (dispatch, getState, {voice}) =>
    voice.archive.deleteRecordings(({id}) => id === recordingId);

export const deleteAllRecordings =
  () =>
  (dispatch, getState, {voice}) =>
    voice.archive.deleteRecordings(() => true);

export const clearTalkHistory =
  () =>
  (dispatch, getState, {voice}) =>
    voice.archive.deleteHistory(() => true);
