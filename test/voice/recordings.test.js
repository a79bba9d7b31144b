import {updateSettings} from '../../src/redux/settingsThunks';
import {deleteRecording, playClip} from '../../src/redux/voiceClipThunks';
import {DAY_MS} from '../../src/utils/time';
import {MAX_RECORDING_COUNT} from '../../src/voice/voiceLimits';
import {
  collectSentFrames,
  createPremiumPair,
  getNoticeKey,
  getVoice,
  talkFor,
} from './support/voiceHelpers';

const listFiles = phone =>
  phone.fakes.files.listDirectory('/documents/recordings');

const recordTransmission = async settings => {
  const {network, phones} = await createPremiumPair({
    isRecordingOn: true,
    ...settings,
  });
  const [phone, speaker] = phones;
  const sentFrames = collectSentFrames(speaker);
  await talkFor(network, speaker, 1000);
  const [recording] = getVoice(phone).recordings;
  return {network, phone, speaker, sentFrames, recording};
};

test('replays a transmission that was missed', async () => {
  const {network, phone, sentFrames, recording} = await recordTransmission({
    isVoiceSilenced: true,
  });

  await phone.dispatch(playClip(recording.path));
  await network.advanceTime(2000);

  expect(phone.fakes.player.getOutputFrames()).toEqual(sentFrames);
});

test('records nothing without Premium', async () => {
  const {network, phone, speaker} = await recordTransmission();
  await speaker.dispatch(updateSettings({isRecordingOn: true}));

  await talkFor(network, phone, 1000);

  expect(getVoice(speaker).recordings).toEqual([]);
});

test('keeps recordings and history across a restart', async () => {
  const {phone} = await recordTransmission();
  const {history, recordings} = getVoice(phone);

  await phone.restart();

  expect(recordings).toHaveLength(1);
  expect(getVoice(phone)).toMatchObject({history, recordings});
});

test('deleting a recording stops it and removes its file', async () => {
  const {phone, recording} = await recordTransmission();
  await phone.dispatch(playClip(recording.path));

  await phone.dispatch(deleteRecording(recording.id));

  expect(phone.fakes.player.isStarted).toBe(false);
  expect(await listFiles(phone)).toEqual([]);
});

test('auto-delete removes old recordings and history at launch', async () => {
  const {network, phone} = await recordTransmission({autoDeleteDays: 1});
  phone.fakes.clock.shiftWallClock(2 * DAY_MS);

  await phone.restart();
  await network.advanceTime(100);

  expect(getVoice(phone)).toMatchObject({history: [], recordings: []});
  expect(await listFiles(phone)).toEqual([]);
});

test('auto-delete removes a file that a crash left without an entry', async () => {
  const {network, phone} = await recordTransmission({autoDeleteDays: 1});
  phone.fakes.keyValueStore.entries.delete('recordings');

  await phone.restart();
  await network.advanceTime(100);

  expect(await listFiles(phone)).toEqual([]);
});

test('a full disk is reported, and the transmission is still listed', async () => {
  const {network, phone, speaker} = await recordTransmission();
  phone.fakes.files.freeBytes = 0;

  await talkFor(network, speaker, 1000);

  expect(getNoticeKey(phone)).toBe('errors.STORAGE_FULL');
  expect(getVoice(phone).history).toHaveLength(2);
  expect(getVoice(phone).recordings).toHaveLength(1);
});

test('a corrupt list does not stop the launch', async () => {
  const {phone} = await recordTransmission();
  phone.fakes.keyValueStore.entries.set('talkHistory', '[{"id":');

  await phone.restart();

  expect(phone.getState().app.launchStatus).toBe('ready');
});

test('keeps only the latest recordings on disk', async () => {
  const {phone, recording} = await recordTransmission();
  const {archive} = phone.runtime.context.voice;
  const {senderId, recipientId, startedAt, durationMs, isMissed} = recording;
  const fields = {senderId, recipientId, startedAt, durationMs, isMissed};

  for (let count = 0; count < MAX_RECORDING_COUNT; count++) {
    await archive.addTransmission(fields, {frames: [null], waveform: []});
  }

  expect(await listFiles(phone)).toHaveLength(MAX_RECORDING_COUNT);
  expect(await phone.fakes.files.getSize(recording.path)).toBeNull();
});
