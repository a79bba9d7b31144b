import {getDirectConversationId} from '../../../src/messaging/conversationIds';
import {refreshChecks} from '../../../src/redux/checksThunks';
import {updateSettings} from '../../../src/redux/settingsThunks';
import {
  sendVoiceMessage,
  startRecorder,
} from '../../../src/redux/voiceClipThunks';
import {
  selectTalkTarget,
  startTalking,
  stopTalking,
} from '../../../src/redux/voiceThunks';
import {OUT_OF_RANGE_M} from '../../../test/support/reachability';
import {SAMPLE_PASSPHRASE} from '../samplePhones';

const openWalkie = (driver, params) =>
  driver.openRoute('Home', {screen: 'Walkie', params});

const addSamplePhones = (driver, options) =>
  driver.addSamplePhones(['aiko', 'mateo', 'noor'], {
    passphrase: SAMPLE_PASSPHRASE,
    ...options,
  });

const startTalk = async (driver, phone, recipient, durationMs = 3000) => {
  phone.dispatch(selectTalkTarget(recipient?.id ?? null));
  await phone.dispatch(startTalking());
  await driver.advanceTime(durationMs);
};

const completeTalk = async (driver, phone, recipient, durationMs) => {
  await startTalk(driver, phone, recipient, durationMs);
  phone.dispatch(stopTalking());
  await driver.advanceTime(1000);
};

const addConversation = async (driver, {premium}) => {
  const {rin, aiko, mateo, noor} = await addSamplePhones(driver, {premium});
  await rin.dispatch(updateSettings({isRecordingOn: premium}));
  await completeTalk(driver, mateo, null, 2000);
  await completeTalk(driver, rin, null, 3000);
  await rin.dispatch(updateSettings({isVoiceSilenced: true}));
  await completeTalk(driver, aiko, rin, 2000);
  await rin.dispatch(updateSettings({isVoiceSilenced: false}));
  await completeTalk(driver, noor, null, 4000);
};

const createWalkieScene = (playScene, options) => async driver => {
  const phonesByKey = await addSamplePhones(driver, options);
  await openWalkie(driver);
  await playScene(driver, phonesByKey);
};

const sendVoice = async (driver, phone, recipient, durationMs) => {
  const conversationId = getDirectConversationId(recipient.id);
  await phone.dispatch(startRecorder(conversationId));
  await driver.advanceTime(durationMs);
  await driver.awaitResult(phone.dispatch(sendVoiceMessage(conversationId)));
  await driver.advanceTime(2000);
};

const openVoiceChat = async driver => {
  const {rin, aiko} = await driver.addSamplePhones(['aiko']);
  await sendVoice(driver, aiko, rin, 12000);
  await sendVoice(driver, rin, aiko, 5000);
  await driver.openRoute('DirectChat', {peerId: aiko.id});
};

const startRecording = async driver => {
  await openVoiceChat(driver);
  await driver.press(driver.t('composer.record'));
  await driver.advanceTime(7000);
};

export default {
  offline: async driver => {
    await driver.addPhone({isOnline: false});
    await openWalkie(driver);
  },
  alone: async driver => {
    await driver.addPhone();
    await openWalkie(driver);
  },
  free: async driver => {
    await addConversation(driver, {premium: false});
    await openWalkie(driver);
  },
  replay: async driver => {
    await addConversation(driver, {premium: true});
    await openWalkie(driver);
  },
  talking: createWalkieScene((driver, {rin, aiko}) =>
    startTalk(driver, rin, aiko, 14200),
  ),
  countdown: async driver => {
    const {rin} = await driver.addSamplePhones(['aiko']);
    await startTalk(driver, rin, null, 52000);
    await openWalkie(driver);
    await driver.advanceTime(2000);
  },
  unheard: createWalkieScene(async (driver, {rin}) => {
    rin.moveTo(OUT_OF_RANGE_M, 0);
    await startTalk(driver, rin);
  }),
  receiving: createWalkieScene((driver, {noor}) => startTalk(driver, noor)),
  waiting: createWalkieScene(async (driver, {rin, noor}) => {
    await startTalk(driver, noor);
    await startTalk(driver, rin);
  }),
  busy: createWalkieScene(async (driver, {rin, mateo, noor}) => {
    await startTalk(driver, noor, mateo, 1000);
    await startTalk(driver, rin, mateo, 1000);
  }),
  silenced: createWalkieScene(async (driver, {rin, aiko}) => {
    await rin.dispatch(updateSettings({isVoiceSilenced: true}));
    await startTalk(driver, aiko, rin);
  }),
  'target-away': createWalkieScene(async (driver, {rin, aiko}) => {
    rin.dispatch(selectTalkTarget(aiko.id));
    await driver.moveOutOfRange(aiko);
  }),
  'no-microphone': createWalkieScene(async (driver, {rin}) => {
    rin.fakes.permissions.statuses.microphone = 'denied';
    await rin.dispatch(refreshChecks());
  }),
  'microphone-busy': createWalkieScene(async (driver, {rin}) => {
    rin.fakes.microphone.startErrorCode = 'MICROPHONE_BUSY';
    await startTalk(driver, rin, null, 100);
  }),
  'in-call': createWalkieScene((driver, {rin}) =>
    rin.fakes.player.setAudioState({isInCall: true}),
  ),
  vox: createWalkieScene(
    async (driver, {rin}) => {
      rin.fakes.microphone.amplitude = 0;
      await rin.dispatch(updateSettings({voxLevel: 'medium'}));
    },
    {premium: true},
  ),
  'sheet-vox': createWalkieScene(
    driver => driver.press(driver.t('walkie.vox.title')),
    {premium: true},
  ),
  'sheet-sound': createWalkieScene(driver =>
    driver.press(driver.t('walkie.sound.title')),
  ),
  'sheet-target': createWalkieScene(driver =>
    driver.press(driver.t('common.findPerson')),
  ),
  'sheet-history-empty': createWalkieScene(driver =>
    driver.press(driver.t('walkie.history.short')),
  ),
  'sheet-history': async driver => {
    await addConversation(driver, {premium: true});
    await openWalkie(driver);
    await driver.press(driver.t('walkie.history.short'));
  },
  'recordings-empty': async driver => {
    await driver.addPhone({premium: true});
    await driver.openRoute('Recordings');
  },
  recordings: async driver => {
    await addConversation(driver, {premium: true});
    await driver.openRoute('Recordings');
  },
  strip: async driver => {
    const {noor} = await addSamplePhones(driver);
    await driver.showApp();
    await startTalk(driver, noor, null, 1000);
    await driver.showApp();
    await driver.advanceTime(1000);
  },
  'message-playing': async driver => {
    await openVoiceChat(driver);
    await driver.press(driver.t('voiceClip.play'));
    await driver.advanceTime(2000);
  },
  'message-recording': startRecording,
  'message-review': async driver => {
    await startRecording(driver);
    await driver.press(driver.t('voiceClip.stop'));
  },
};
