import {getDirectConversationId} from '../../../src/messaging/conversationIds';
import {reportTyping, saveDraft} from '../../../src/redux/conversationThunks';
import {updatePeer} from '../../../src/redux/peerThunks';
import {savePhrase} from '../../../src/redux/phraseThunks';
import {DAY_MS, MINUTE_MS} from '../../../src/utils/time';
import {SAMPLE_CAST, SAMPLE_PASSPHRASE} from '../sampleCast';

const LONG_HISTORY_COUNT = 400;
const SAMPLE_PHRASES = [
  'Taking a short break',
  'Wait for me at the next junction',
  'All good here',
];

const startTyping = async (stage, phone, recipient) => {
  phone.dispatch(reportTyping(getDirectConversationId(recipient.id)));
  await stage.advanceTime(300);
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

const addChats = async (stage, options) => {
  const {rin, aiko, mateo, noor, jonas, ilse} = await stage.addCast(
    ['aiko', 'mateo', 'noor', 'jonas', 'ilse'],
    options,
  );
  await rin.dispatch(updatePeer(aiko.id, {verified: true}));
  await rin.dispatch(updatePeer(noor.id, {muted: true}));
  await stage.moveOutOfRange(ilse);
  await stage.sendText(rin, jonas, 'See you at the hut', {ageMs: DAY_MS});
  await stage.sendText(rin, noor, 'Do you have the water filter?', {
    ageMs: 54 * MINUTE_MS,
  });
  await rin.dispatch(
    saveDraft(getDirectConversationId(noor.id), 'Never mind, found it'),
  );
  await stage.sendText(rin, ilse, 'We took the left fork, toward the water', {
    ageMs: 39 * MINUTE_MS,
  });
  await stage.sendText(rin, mateo, 'How is the view?', {ageMs: 10 * MINUTE_MS});
  await stage.sendText(aiko, rin, 'Keep left', {ageMs: 3 * MINUTE_MS});
  await stage.sendText(
    aiko,
    rin,
    'Found water by the second bridge, just below the path',
    {ageMs: 3 * MINUTE_MS},
  );
  return {rin, mateo};
};

const openKeyChange = async stage => {
  const {rin, aiko} = await openDirectChat(stage);
  await stage.moveOutOfRange(aiko);
  await stage.addPhone(SAMPLE_CAST.aiko);
  await stage.waitUntil(() => rin.getState().peers.ids.length === 2);
};

const addPhrases = async phone => {
  for (const text of SAMPLE_PHRASES) {
    await phone.dispatch(savePhrase({text}));
  }
};

const openSearch = async (stage, query) => {
  await stage.addPhone({premium: true});
  await stage.openRoute('Search');
  await stage.typeText(stage.t('search.title'), query);
};

const addLongHistory = async stage => {
  const {rin, aiko} = await stage.addCast(['aiko'], {premium: true});
  for (let number = 1; number <= LONG_HISTORY_COUNT; number++) {
    await rin.runtime.context.messaging.addLocalMessage({
      conversationId: getDirectConversationId(aiko.id),
      senderId: number % 3 === 0 ? rin.id : aiko.id,
      kind: 'text',
      body: `Marker ${number}.${' The path keeps climbing.'.repeat(
        number % 4,
      )}`,
    });
  }
  await stage.openRoute('DirectChat', {peerId: aiko.id});
};

const openOldMessage = async stage => {
  await addLongHistory(stage);
  await stage.openRoute('Search');
  await stage.typeText(stage.t('search.title'), 'marker 120.');
  await stage.press('Marker 120.');
};

export default {
  group: openGroup,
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
    for (let number = 1; number <= 25; number++) {
      await stage.sendText(aiko, null, `Passing marker ${number}`);
    }
  },
  direct: async stage => {
    const {rin, aiko} = await openDirectChat(stage);
    await startTyping(stage, aiko, rin);
  },
  'history-unread': addLongHistory,
  'history-search-result': openOldMessage,
  'history-latest': async stage => {
    await openOldMessage(stage);
    await stage.press(stage.t('chat.jumpToLatest'));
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
  attachments: async stage => {
    await openDirectChat(stage);
    await stage.press(stage.t('composer.attach'));
  },
  chats: async stage => {
    const {rin, mateo} = await addChats(stage);
    await startTyping(stage, mateo, rin);
    await stage.openRoute('Home', {screen: 'Chats'});
  },
  'chats-empty': async stage => {
    await stage.addPhone();
    await stage.openRoute('Home', {screen: 'Chats'});
  },
  outbox: async stage => {
    await addChats(stage);
    await stage.openRoute('Outbox');
  },
  'outbox-empty': async stage => {
    await stage.addPhone();
    await stage.openRoute('Outbox');
  },
  search: async stage => {
    await addChats(stage, {premium: true});
    await stage.openRoute('Search');
    await stage.typeText(stage.t('search.title'), 'water');
  },
  'search-empty': stage => openSearch(stage, ''),
  'search-no-results': stage => openSearch(stage, 'glacier'),
  phrases: async stage => {
    await addPhrases(await stage.addPhone({premium: true}));
    await stage.openRoute('Phrases');
  },
  'phrases-editor-error': async stage => {
    await stage.addPhone({premium: true});
    await stage.openRoute('Phrases');
    await stage.press(stage.t('phrases.add'));
    await stage.press(stage.t('common.save'));
  },
  'phrases-empty': async stage => {
    await stage.addPhone();
    await stage.openRoute('Phrases');
  },
  'phrases-picker': async stage => {
    const {rin} = await openDirectChat(stage, {premium: true});
    await addPhrases(rin);
    await stage.press(stage.t('composer.attach'));
    await stage.press(stage.t('phrases.title'));
  },
};
