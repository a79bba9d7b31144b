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

// A draft is an unsent recording. Its id is that of its conversation, and it is
// also its clip id.

/** @param signal Aborts the start while the permission dialog is open. */
export const startRecorder =
  (draftId, {maxDurationMs, signal} = {}) =>
  async (dispatch, getState, {voice}) => {
    if ((await dispatch(ensurePermission('microphone'))) && !signal?.aborted) {
      voice.startRecording({
        draftId,
        maxDurationMs: maxDurationMs ?? selectMaxMessageMs(getState()),
      });
    }
  };

/** Stops recording or playing the draft, and keeps it. */
export const stopRecorder =
  draftId =>
  (dispatch, getState, {voice}) => {
    if (getState().voice.clipId === draftId) {
      voice.closeClip();
    }
    voice.stopDraft(draftId);
  };

export const discardDraft =
  draftId =>
  (dispatch, getState, {voice}) => {
    dispatch(stopRecorder(draftId));
    voice.discardDraft(draftId);
  };

const finishDraft = async (voice, draftId) => {
  const clip = await voice.finishDraft(draftId);
  if (clip.durationMs < MIN_CLIP_MS) {
    throw new AppError(
      'VOICE_TOO_SHORT',
      `durationMs must be at least ${MIN_CLIP_MS}, received ${clip.durationMs}`,
    );
  }
  return clip;
};

export const playDraft =
  draftId =>
  async (dispatch, getState, {voice}) => {
    const {frames} = await finishDraft(voice, draftId);
    voice.openClip({id: draftId, frames, shouldPlay: true});
  };

/** Sends the conversation's draft. After a failure the draft is still there. */
export const sendVoiceMessage =
  (conversationId, replyToId) =>
  async (dispatch, getState, {voice, services: {files, random}}) => {
    const {frames, durationMs, waveform} = await finishDraft(
      voice,
      conversationId,
    );
    const name = `${createUuid(random)}.${VOICE_FILE_EXTENSION}`;
    const path = `${files.cacheDirectory}/${name}`;
    await writeVoiceFile(files, path, frames);
    try {
      const media = {name, mimeType: VOICE_MIME_TYPE, durationMs, waveform};
      const message = await dispatch(
        sendMediaFile({conversationId, kind: 'voice', path, media, replyToId}),
      );
      dispatch(discardDraft(conversationId));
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
