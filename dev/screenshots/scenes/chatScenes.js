import {getDirectConversationId} from '../../../src/messaging/conversationIds';
import {goOffline} from '../../../src/redux/connectionThunks';
import {reportTyping} from '../../../src/redux/conversationThunks';
import {updatePeer} from '../../../src/redux/peerThunks';
import {shareLocation} from '../../../src/redux/sosThunks';
import {
  sendVoiceMessage,
  startRecorder,
} from '../../../src/redux/voiceClipThunks';
import {DAY_MS, MINUTE_MS} from '../../../src/utils/time';
import {
  createDataFile,
  sendFile,
  sendPhoto,
} from '../../../test/media/support/transferHelpers';
import {HUT, MEADOW} from '../../../test/sos/sosHelpers';
import {getConversationId} from '../../../test/support/readConversations';
import {SAMPLE_CAST, SAMPLE_PASSPHRASE} from '../sampleCast';
import {createSamplePhoto} from './mediaScenes';

const sendLocation = async (stage, sender, recipient) => {
  stage.phones[0].fakes.location.position = MEADOW;
  const measuredAtMs = sender.fakes.clock.getWallClockMs() - 2 * MINUTE_MS;
  await sender.dispatch(
    shareLocation(getConversationId(sender, recipient), {...HUT, measuredAtMs}),
  );
  await stage.advanceTime(1000);
  await stage.showApp();
  await stage.advanceTime(3000);
};

const openGroup = async stage => {
  const {rin, aiko, mateo} = await stage.addCast(['aiko', 'mateo', 'noor'], {
    passphrase: SAMPLE_PASSPHRASE,
  });
  await stage.sendText(aiko, null, 'Trailhead at 7. Bring layers!', {
    ageMs: DAY_MS,
  });
  await stage.showApp();
  await stage.sendText(mateo, null, 'Made it to the ridge', {
    ageMs: 29 * MINUTE_MS,
  });
  const question = await stage.sendText(mateo, null, 'How far back are you?', {
    ageMs: 29 * MINUTE_MS,
  });
  await stage.sendText(rin, null, 'Wow. We are ten minutes behind you', {
    ageMs: 28 * MINUTE_MS,
    replyTo: question,
  });
  await stage.sendText(aiko, null, 'Save some chocolate 🍫');
};

const openDirectChat = async (stage, options) => {
  const {rin, aiko} = await stage.addCast(['aiko'], options);
  await rin.dispatch(updatePeer(aiko.id, {verified: true}));
  await stage.openRoute('DirectChat', {peerId: aiko.id});
  await stage.sendText(rin, aiko, 'Did you find the spring?', {
    ageMs: 6 * MINUTE_MS,
  });
  await stage.sendText(aiko, rin, 'Found water by the second bridge', {
    ageMs: 3 * MINUTE_MS,
  });
  await stage.sendText(aiko, rin, 'الماء بارد ونظيف، تعالوا!', {
    ageMs: 3 * MINUTE_MS,
  });
  await stage.sendText(rin, aiko, 'On our way');
  return {rin, aiko};
};

const openKeyChange = async stage => {
  const {rin, aiko} = await openDirectChat(stage);
  await stage.moveOutOfRange(aiko);
  await stage.addPhone(SAMPLE_CAST.aiko);
  await stage.waitUntil(() => rin.getState().peers.ids.length === 2);
};

export default {
  group: openGroup,
  'group-media': async stage => {
    const {rin, aiko, mateo} = await stage.addCast(
      ['aiko', 'mateo', 'noor', 'jonas', 'sam'],
      {passphrase: SAMPLE_PASSPHRASE},
    );
    await stage.showApp();
    await sendPhoto(mateo, null, await createSamplePhoto(640, 320));
    await stage.advanceTime(5000);
    await stage.sendText(rin, null, 'Wow. Ten minutes behind you');
    await sendLocation(stage, aiko, null);
  },
  'group-receivers': async stage => {
    await openGroup(stage);
    await stage.press(stage.t('chat.receivedBy', {count: 3}));
  },
  'group-empty': stage => stage.addCast(['aiko']),
  'group-queued-and-failed': async stage => {
    const rin = await stage.addPhone();
    await stage.sendText(rin, null, 'Anyone at the north gate?');
    await stage.advanceTime(16 * MINUTE_MS);
    await stage.sendText(rin, null, 'I am by the big tent');
  },
  'group-unread': async stage => {
    const {aiko} = await stage.addCast(['aiko']);
    await stage.showApp();
    for (let number = 1; number <= 30; number++) {
      await stage.sendText(aiko, null, `Passing marker ${number}`);
      if (number === 12) {
        await stage.openRoute('Home', {screen: 'Chats'});
      }
    }
    await stage.openRoute('Home', {screen: 'Group'});
  },
  direct: async stage => {
    const {rin, aiko} = await openDirectChat(stage);
    aiko.dispatch(reportTyping(getDirectConversationId(rin.id)));
    await stage.advanceTime(300);
  },
  'direct-media': async stage => {
    const {rin, aiko} = await openDirectChat(stage, {premium: true});
    await sendLocation(stage, aiko, rin);
    await aiko.dispatch(startRecorder(getConversationId(aiko, rin)));
    await stage.advanceTime(12000);
    await stage.awaitResult(
      aiko.dispatch(sendVoiceMessage(getConversationId(aiko, rin))),
    );
    await stage.advanceTime(2000);
    await sendFile(rin, aiko, createDataFile(420000));
    await stage.advanceTime(4000);
  },
  'direct-unreadable': async stage => {
    const {rin, aiko} = await stage.addCast(['aiko']);
    await stage.sendText(aiko, rin, 'Hello');
    await rin.restart();
    await stage.showApp();
    rin.fakes.keyValueStore.getMany = () =>
      Promise.reject(new Error('SQLITE_IOERR'));
    await stage.openRoute('DirectChat', {peerId: aiko.id});
  },
  'direct-empty': async stage => {
    const {aiko} = await stage.addCast(['aiko']);
    await stage.openRoute('DirectChat', {peerId: aiko.id});
  },
  'direct-queued': async stage => {
    const {rin, aiko} = await openDirectChat(stage);
    await stage.moveOutOfRange(aiko);
    await stage.sendText(rin, aiko, 'Which side of the river?');
  },
  'direct-offline': async stage => {
    const {rin} = await openDirectChat(stage);
    await stage.awaitResult(rin.dispatch(goOffline()));
  },
  'direct-reply': async stage => {
    await openDirectChat(stage);
    await stage.longPress('Found water by the second bridge');
    await stage.press(stage.t('chat.reply'));
    await stage.typeText(stage.t('composer.direct'), 'Is it safe to drink?');
  },
  'direct-too-long': async stage => {
    await openDirectChat(stage);
    await stage.typeText(stage.t('composer.direct'), 'Long walk. '.repeat(400));
  },
  'direct-menu': async stage => {
    await openDirectChat(stage);
    await stage.press(stage.t('common.more'));
  },
  'direct-blocked': async stage => {
    const {rin, aiko} = await openDirectChat(stage);
    await rin.dispatch(updatePeer(aiko.id, {blocked: true}));
  },
  'direct-key-change': openKeyChange,
  'direct-key-change-review': async stage => {
    await openKeyChange(stage);
    await stage.press(stage.t('safety.review'));
  },
  'message-menu': async stage => {
    await openDirectChat(stage);
    await stage.longPress('On our way');
  },
  'message-delete': async stage => {
    await openDirectChat(stage);
    await stage.longPress('On our way');
    await stage.press(stage.t('common.delete'));
  },
  attachments: async stage => {
    await openDirectChat(stage);
    await stage.press(stage.t('composer.attach'));
  },
};
