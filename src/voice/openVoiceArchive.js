import {readRecordings, writeRecordings} from '../storage/recordingStorage';
import {readTalkHistory, writeTalkHistory} from '../storage/talkHistoryStorage';
import {createTaskQueue} from '../utils/createTaskQueue';
import {createUuid} from '../utils/createUuid';
import {VOICE_FILE_EXTENSION, writeVoiceFile} from './voiceFile';
import {MAX_HISTORY_COUNT, MAX_RECORDING_COUNT} from './voiceLimits';

/**
 * The talk history and the recordings, newest first. A recording has the id of
 * its history entry.
 * @param onChange Called with `{history}` or `{recordings}`.
 */
export const openVoiceArchive = async ({services, database}, onChange) => {
  const {files, random} = services;
  const directory = `${files.documentDirectory}/recordings`;
  const runInOrder = createTaskQueue();
  let history = await readTalkHistory(database);
  let recordings = await readRecordings(database);
  onChange({history, recordings});

  // A missed transmission is shown even if the disk is full.
  const replaceHistory = entries => {
    history = entries;
    onChange({history});
    return writeTalkHistory(database, history);
  };

  // Also removes a file whose entry was never written, as after a crash.
  const deleteUnlistedFiles = async () => {
    const listedPaths = new Set(recordings.map(({path}) => path));
    await files.createDirectory(directory);
    for (const name of await files.listDirectory(directory)) {
      if (!listedPaths.has(`${directory}/${name}`)) {
        await files.deletePath(`${directory}/${name}`);
      }
    }
  };

  const replaceRecordings = async entries => {
    try {
      await writeRecordings(database, entries);
      recordings = entries;
      onChange({recordings});
    } finally {
      await deleteUnlistedFiles();
    }
  };

  const addRecording = async (entry, {frames, waveform}) => {
    const path = `${directory}/${entry.id}.${VOICE_FILE_EXTENSION}`;
    await files.createDirectory(directory);
    await writeVoiceFile(files, path, frames);
    await replaceRecordings(
      [{...entry, path, waveform}, ...recordings].slice(0, MAX_RECORDING_COUNT),
    );
  };

  /** `clip` is null for a transmission that was not recorded. */
  const addTransmission = (fields, clip) =>
    runInOrder(async () => {
      const entry = {id: createUuid(random), ...fields};
      await replaceHistory([entry, ...history].slice(0, MAX_HISTORY_COUNT));
      if (clip) {
        await addRecording(entry, clip);
      }
    });

  const deleteRecordings = shouldDelete =>
    runInOrder(async () => {
      if (recordings.some(shouldDelete)) {
        await replaceRecordings(recordings.filter(each => !shouldDelete(each)));
      }
    });

  const deleteHistory = shouldDelete =>
    runInOrder(async () => {
      if (history.some(shouldDelete)) {
        await replaceHistory(history.filter(each => !shouldDelete(each)));
      }
    });

  const deleteOlderThan = async cutoffMs => {
    const isExpired = ({startedAt}) => startedAt < cutoffMs;
    await deleteRecordings(isExpired);
    await deleteHistory(isExpired);
    await runInOrder(deleteUnlistedFiles);
  };

  return {addTransmission, deleteRecordings, deleteHistory, deleteOlderThan};
};
