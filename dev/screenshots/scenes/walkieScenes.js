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
import {SAMPLE_PASSPHRASE} from '../sampleCast';

const FAR_AWAY_M = 10000;

const openWalkie = (stage, params) =>
  stage.openRoute('Home', {screen: 'Walkie', params});

const addCast = (stage, options) =>
  stage.addCast(['aiko', 'mateo', 'noor'], {
    passphrase: SAMPLE_PASSPHRASE,
    ...options,
  });

const startTalk = async (stage, phone, recipient, durationMs = 3000) => {
  phone.dispatch(selectTalkTarget(recipient?.id ?? null));
  await phone.dispatch(startTalking());
  await stage.advanceTime(durationMs);
};

const completeTalk = async (stage, phone, recipient, durationMs) => {
  await startTalk(stage, phone, recipient, durationMs);
  phone.dispatch(stopTalking());
  await stage.advanceTime(1000);
};

const addConversation = async (stage, {premium}) => {
  const {rin, aiko, mateo, noor} = await addCast(stage, {premium});
  await rin.dispatch(updateSettings({isRecordingOn: premium}));
  await completeTalk(stage, mateo, null, 2000);
  await completeTalk(stage, rin, null, 3000);
  await rin.dispatch(updateSettings({isVoiceSilenced: true}));
  await completeTalk(stage, aiko, rin, 2000);
  await rin.dispatch(updateSettings({isVoiceSilenced: false}));
  await completeTalk(stage, noor, null, 4000);
};

const createWalkieScene = (playScene, options) => async stage => {
  const cast = await addCast(stage, options);
  await openWalkie(stage);
  await playScene(stage, cast);
};

const sendVoice = async (stage, phone, recipient, durationMs) => {
  const conversationId = getDirectConversationId(recipient.id);
  await phone.dispatch(startRecorder(conversationId));
  await stage.advanceTime(durationMs);
  await stage.awaitResult(phone.dispatch(sendVoiceMessage(conversationId)));
  await stage.advanceTime(2000);
};

const openVoiceChat = async stage => {
  const {rin, aiko} = await stage.addCast(['aiko']);
  await sendVoice(stage, aiko, rin, 12000);
  await sendVoice(stage, rin, aiko, 5000);
  await stage.openRoute('DirectChat', {peerId: aiko.id});
};

const startRecording = async stage => {
  await openVoiceChat(stage);
  await stage.press(stage.t('composer.record'));
  await stage.advanceTime(7000);
};

export default {
  offline: async stage => {
    await stage.addPhone({isOnline: false});
    await openWalkie(stage);
  },
  alone: async stage => {
    await stage.addPhone();
    await openWalkie(stage);
  },
  free: async stage => {
    await addConversation(stage, {premium: false});
    await openWalkie(stage);
  },
  replay: async stage => {
    await addConversation(stage, {premium: true});
    await openWalkie(stage);
  },
  talking: createWalkieScene((stage, {rin, aiko}) =>
    startTalk(stage, rin, aiko, 14200),
  ),
  countdown: async stage => {
    const {rin} = await stage.addCast(['aiko']);
    await startTalk(stage, rin, null, 52000);
    await openWalkie(stage);
    await stage.advanceTime(2000);
  },
  unheard: createWalkieScene(async (stage, {rin}) => {
    rin.moveTo(FAR_AWAY_M, 0);
    await startTalk(stage, rin);
  }),
  receiving: createWalkieScene((stage, {noor}) => startTalk(stage, noor)),
  waiting: createWalkieScene(async (stage, {rin, noor}) => {
    await startTalk(stage, noor);
    await startTalk(stage, rin);
  }),
  busy: createWalkieScene(async (stage, {rin, mateo, noor}) => {
    await startTalk(stage, noor, mateo, 1000);
    await startTalk(stage, rin, mateo, 1000);
  }),
  silenced: createWalkieScene(async (stage, {rin, aiko}) => {
    await rin.dispatch(updateSettings({isVoiceSilenced: true}));
    await startTalk(stage, aiko, rin);
  }),
  'target-away': createWalkieScene(async (stage, {rin, aiko}) => {
    rin.dispatch(selectTalkTarget(aiko.id));
    await stage.moveOutOfRange(aiko);
  }),
  'no-microphone': createWalkieScene(async (stage, {rin}) => {
    rin.fakes.permissions.statuses.microphone = 'denied';
    await rin.dispatch(refreshChecks());
  }),
  'microphone-busy': createWalkieScene(async (stage, {rin}) => {
    rin.fakes.microphone.startErrorCode = 'MICROPHONE_BUSY';
    await startTalk(stage, rin, null, 100);
  }),
  'in-call': createWalkieScene((stage, {rin}) =>
    rin.fakes.player.setAudioState({isInCall: true}),
  ),
  vox: createWalkieScene(
    async (stage, {rin}) => {
      rin.fakes.microphone.amplitude = 0;
      await rin.dispatch(updateSettings({voxLevel: 'medium'}));
    },
    {premium: true},
  ),
  'sheet-vox': createWalkieScene(
    stage => stage.press(stage.t('walkie.vox.title')),
    {premium: true},
  ),
  'sheet-sound': createWalkieScene(stage =>
    stage.press(stage.t('walkie.sound.title')),
  ),
  'sheet-target': createWalkieScene(stage =>
    stage.press(stage.t('common.findPerson')),
  ),
  'sheet-history-empty': createWalkieScene(stage =>
    stage.press(stage.t('walkie.history.short')),
  ),
  'sheet-history': async stage => {
    await addConversation(stage, {premium: true});
    await openWalkie(stage);
    await stage.press(stage.t('walkie.history.short'));
  },
  'recordings-empty': async stage => {
    await stage.addPhone({premium: true});
    await stage.openRoute('Recordings');
  },
  recordings: async stage => {
    await addConversation(stage, {premium: true});
    await stage.openRoute('Recordings');
  },
  strip: async stage => {
    const {noor} = await addCast(stage);
    await stage.showApp();
    await startTalk(stage, noor, null, 1000);
    await stage.showApp();
    await stage.advanceTime(1000);
  },
  'message-playing': async stage => {
    await openVoiceChat(stage);
    await stage.press(stage.t('voiceClip.play'));
    await stage.advanceTime(2000);
  },
  'message-recording': startRecording,
  'message-review': async stage => {
    await startRecording(stage);
    await stage.press(stage.t('voiceClip.stop'));
  },
};
