import {sendText} from '../../src/redux/conversationThunks';
import {
  discardDraft,
  pauseClip,
  playClip,
  seekClip,
  sendVoiceMessage,
  startRecorder,
} from '../../src/redux/voiceClipThunks';
import {
  getConversationId,
  readAllMessages,
} from '../messaging/messagingHelpers';
import {
  createPremiumPair,
  getHeardFrames,
  getSpeakerId,
  getVoice,
  pressTalk,
} from './support/voiceHelpers';

const recordMessage = async (durationMs, {isPremium = false} = {}) => {
  const {network, phones} = await createPremiumPair({});
  const [sender, recipient] = isPremium ? phones : [...phones].reverse();
  const startedAtMs = network.scheduler.getNowMs();
  const conversationId = getConversationId(sender, recipient);
  await sender.dispatch(startRecorder(conversationId));
  await network.advanceTime(durationMs + 1);
  const submitMessage = () => sender.dispatch(sendVoiceMessage(conversationId));
  return {
    network,
    sender,
    recipient,
    conversationId,
    startedAtMs,
    submitMessage,
  };
};

const deliverMessage = async (durationMs, options) => {
  const recording = await recordMessage(durationMs, options);
  const {network, sender, recipient} = recording;
  await recording.submitMessage();
  const readMessage = async () => (await readAllMessages(recipient, sender))[0];
  await network.waitUntil(async () => (await readMessage())?.mediaPath);
  return {...recording, message: await readMessage()};
};

test('arrives with its duration and waveform, and plays whole', async () => {
  const {network, sender, recipient, message} = await deliverMessage(2000);

  await recipient.dispatch(playClip(message.mediaPath));
  await network.advanceTime(2100);

  expect(message.media.durationMs).toBe(2000);
  expect(new Set(message.media.waveform).size).toBeGreaterThan(5);
  expect(getHeardFrames(recipient, sender)).toHaveLength(100);
  expect(getVoice(recipient).clipId).toBeNull();
});

test.each([
  [false, 30000],
  [true, 120000],
])(
  'with isPremium=%s, recording stops at %i ms',
  async (isPremium, limitMs) => {
    const {sender, submitMessage} = await recordMessage(limitMs + 1000, {
      isPremium,
    });

    expect(sender.fakes.microphone.isOpen).toBe(false);
    expect((await submitMessage()).media.durationMs).toBe(limitMs);
  },
);

test('resumes where it was paused', async () => {
  const {network, sender, recipient, message} = await deliverMessage(2000);
  await recipient.dispatch(playClip(message.mediaPath));
  await network.advanceTime(710);

  recipient.dispatch(pauseClip());
  await network.advanceTime(3000);
  expect(getHeardFrames(recipient, sender)).toHaveLength(36);
  await recipient.dispatch(playClip(message.mediaPath));
  await network.advanceTime(2000);

  // The frame that the pause interrupted is played again.
  expect(getHeardFrames(recipient, sender)).toHaveLength(101);
});

test('plays from a seek position', async () => {
  const {network, sender, recipient, message, startedAtMs} =
    await deliverMessage(2000);

  await recipient.dispatch(seekClip(message.mediaPath, 0.5));
  await recipient.dispatch(playClip(message.mediaPath));
  await network.advanceTime(100);

  expect(getHeardFrames(recipient, sender)[0].capturedAtMs).toBeCloseTo(
    startedAtMs + 1000,
  );
});

test('pauses for live voice', async () => {
  const {network, sender, recipient, message} = await deliverMessage(2000);
  await recipient.dispatch(playClip(message.mediaPath));

  await pressTalk(sender);
  await network.advanceTime(500);

  expect(getVoice(recipient).isClipPlaying).toBe(false);
  expect(getSpeakerId(recipient)).toBe(sender.id);
  expect(recipient.fakes.player.isStarted).toBe(true);
});

test('keeps live voice out of a recording', async () => {
  const {network, sender, recipient} = await recordMessage(500);

  await pressTalk(recipient);
  await network.advanceTime(500);

  expect(sender.fakes.player.getOutputFrames()).toEqual([]);
});

test('cancelling closes the microphone', async () => {
  const {network, sender, conversationId} = await recordMessage(500);

  sender.dispatch(discardDraft(conversationId));
  await network.advanceTime(0);

  expect(sender.fakes.microphone.isOpen).toBe(false);
});

test('leaving the app stops the recording and keeps it', async () => {
  const {network, sender, submitMessage} = await recordMessage(1000);

  sender.fakes.system.setForeground(false);
  await network.advanceTime(1000);

  expect(sender.fakes.microphone.isOpen).toBe(false);
  expect((await submitMessage()).media.durationMs).toBe(1000);
});

test('keeps a draft while another one is recorded', async () => {
  const {network, sender, submitMessage} = await recordMessage(1000);

  await sender.dispatch(startRecorder('another conversation'));
  await network.advanceTime(500);

  expect((await submitMessage()).media.durationMs).toBe(1000);
});

test('quotes the message that it replies to', async () => {
  const {sender, conversationId} = await recordMessage(1000);
  const quoted = await sender.dispatch(sendText({conversationId, text: 'Hi'}));

  const message = await sender.dispatch(
    sendVoiceMessage(conversationId, quoted.id),
  );

  expect(message.replyTo.body).toBe('Hi');
});

test('refuses a recording that is too short', async () => {
  const {submitMessage} = await recordMessage(100);

  await expect(submitMessage()).rejects.toMatchObject({
    code: 'VOICE_TOO_SHORT',
  });
});

test('can be sent again after a full disk', async () => {
  const {sender, submitMessage} = await recordMessage(1000);
  sender.fakes.files.freeBytes = 0;
  await expect(submitMessage()).rejects.toMatchObject({code: 'STORAGE_FULL'});

  sender.fakes.files.freeBytes = 1e9;

  expect((await submitMessage()).media.durationMs).toBe(1000);
});

test('reports a file that is not audio', async () => {
  const {recipient, message} = await deliverMessage(1000);
  recipient.fakes.files.contents.set(message.mediaPath, new Uint8Array(2));

  await expect(
    recipient.dispatch(playClip(message.mediaPath)),
  ).rejects.toMatchObject({code: 'VOICE_UNPLAYABLE'});
});
