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
import {FIRST_POSITION, SECOND_POSITION} from '../../../test/sos/sosHelpers';
import {getConversationId} from '../../../test/support/readConversations';
import {SAMPLE_PHONES, SAMPLE_PASSPHRASE} from '../samplePhones';
import {createSamplePhoto} from './mediaScenes';

const sendLocation = async (driver, sender, recipient) => {
  driver.phones[0].fakes.location.position = SECOND_POSITION;
  const measuredAtMs = sender.fakes.clock.getWallClockMs() - 2 * MINUTE_MS;
  await sender.dispatch(
    shareLocation(getConversationId(sender, recipient), {
      ...FIRST_POSITION,
      measuredAtMs,
    }),
  );
  await driver.advanceTime(1000);
  await driver.showApp();
  await driver.advanceTime(3000);
};

const openGroup = async driver => {
  const {rin, aiko, mateo} = await driver.addSamplePhones(
    ['aiko', 'mateo', 'noor'],
    {
      passphrase: SAMPLE_PASSPHRASE,
    },
  );
  await driver.sendText(aiko, null, 'Trailhead at 7. Bring layers!', {
    ageMs: DAY_MS,
  });
  await driver.showApp();
  await driver.sendText(mateo, null, 'Made it to the ridge', {
    ageMs: 29 * MINUTE_MS,
  });
  const question = await driver.sendText(mateo, null, 'How far back are you?', {
    ageMs: 29 * MINUTE_MS,
  });
  await driver.sendText(rin, null, 'Wow. We are ten minutes behind you', {
    ageMs: 28 * MINUTE_MS,
    replyTo: question,
  });
  await driver.sendText(aiko, null, 'Save some chocolate 🍫');
};

const openDirectChat = async (driver, options) => {
  const {rin, aiko} = await driver.addSamplePhones(['aiko'], options);
  await rin.dispatch(updatePeer(aiko.id, {verified: true}));
  await driver.openRoute('DirectChat', {peerId: aiko.id});
  await driver.sendText(rin, aiko, 'Did you find the spring?', {
    ageMs: 6 * MINUTE_MS,
  });
  await driver.sendText(aiko, rin, 'Found water by the second bridge', {
    ageMs: 3 * MINUTE_MS,
  });
  await driver.sendText(aiko, rin, 'الماء بارد ونظيف، تعالوا!', {
    ageMs: 3 * MINUTE_MS,
  });
  await driver.sendText(rin, aiko, 'On our way');
  return {rin, aiko};
};

const openKeyChange = async driver => {
  const {rin, aiko} = await openDirectChat(driver);
  await driver.moveOutOfRange(aiko);
  await driver.addPhone(SAMPLE_PHONES.aiko);
  await driver.waitUntil(() => rin.getState().peers.ids.length === 2);
};

export default {
  group: openGroup,
  'group-media': async driver => {
    const {rin, aiko, mateo} = await driver.addSamplePhones(
      ['aiko', 'mateo', 'noor', 'jonas', 'sam'],
      {passphrase: SAMPLE_PASSPHRASE},
    );
    await driver.showApp();
    await sendPhoto(mateo, null, await createSamplePhoto(640, 320));
    await driver.advanceTime(5000);
    await driver.sendText(rin, null, 'Wow. Ten minutes behind you');
    await sendLocation(driver, aiko, null);
  },
  'group-receivers': async driver => {
    await openGroup(driver);
    await driver.press(driver.t('chat.receivedBy', {count: 3}));
  },
  'group-empty': driver => driver.addSamplePhones(['aiko']),
  'group-queued-and-failed': async driver => {
    const rin = await driver.addPhone();
    await driver.sendText(rin, null, 'Anyone at the north gate?');
    await driver.advanceTime(16 * MINUTE_MS);
    await driver.sendText(rin, null, 'I am by the big tent');
  },
  'group-unread': async driver => {
    const {aiko} = await driver.addSamplePhones(['aiko']);
    await driver.showApp();
    for (let number = 1; number <= 30; number++) {
      await driver.sendText(aiko, null, `Passing marker ${number}`);
      if (number === 12) {
        await driver.openRoute('Home', {screen: 'Chats'});
      }
    }
    await driver.openRoute('Home', {screen: 'Group'});
  },
  direct: async driver => {
    const {rin, aiko} = await openDirectChat(driver);
    aiko.dispatch(reportTyping(getDirectConversationId(rin.id)));
    await driver.advanceTime(300);
  },
  'direct-media': async driver => {
    const {rin, aiko} = await openDirectChat(driver, {premium: true});
    await sendLocation(driver, aiko, rin);
    await aiko.dispatch(startRecorder(getConversationId(aiko, rin)));
    await driver.advanceTime(12000);
    await driver.awaitResult(
      aiko.dispatch(sendVoiceMessage(getConversationId(aiko, rin))),
    );
    await driver.advanceTime(2000);
    await sendFile(rin, aiko, createDataFile(420000));
    await driver.advanceTime(4000);
  },
  'direct-unreadable': async driver => {
    const {rin, aiko} = await driver.addSamplePhones(['aiko']);
    await driver.sendText(aiko, rin, 'Hello');
    await rin.restart();
    await driver.showApp();
    rin.fakes.keyValueStore.getMany = () =>
      Promise.reject(new Error('SQLITE_IOERR'));
    await driver.openRoute('DirectChat', {peerId: aiko.id});
  },
  'direct-empty': async driver => {
    const {aiko} = await driver.addSamplePhones(['aiko']);
    await driver.openRoute('DirectChat', {peerId: aiko.id});
  },
  'direct-queued': async driver => {
    const {rin, aiko} = await openDirectChat(driver);
    await driver.moveOutOfRange(aiko);
    await driver.sendText(rin, aiko, 'Which side of the river?');
  },
  'direct-offline': async driver => {
    const {rin} = await openDirectChat(driver);
    await driver.awaitResult(rin.dispatch(goOffline()));
  },
  'direct-reply': async driver => {
    await openDirectChat(driver);
    await driver.longPress('Found water by the second bridge');
    await driver.press(driver.t('chat.reply'));
    await driver.typeText(driver.t('composer.direct'), 'Is it safe to drink?');
  },
  'direct-too-long': async driver => {
    await openDirectChat(driver);
    await driver.typeText(
      driver.t('composer.direct'),
      'Long walk. '.repeat(400),
    );
  },
  'direct-menu': async driver => {
    await openDirectChat(driver);
    await driver.press(driver.t('common.more'));
  },
  'direct-blocked': async driver => {
    const {rin, aiko} = await openDirectChat(driver);
    await rin.dispatch(updatePeer(aiko.id, {blocked: true}));
  },
  'direct-key-change': openKeyChange,
  'direct-key-change-review': async driver => {
    await openKeyChange(driver);
    await driver.press(driver.t('safety.review'));
  },
  'message-menu': async driver => {
    await openDirectChat(driver);
    await driver.longPress('On our way');
  },
  'message-delete': async driver => {
    await openDirectChat(driver);
    await driver.longPress('On our way');
    await driver.press(driver.t('common.delete'));
  },
  attachments: async driver => {
    await openDirectChat(driver);
    await driver.press(driver.t('composer.attach'));
  },
};
