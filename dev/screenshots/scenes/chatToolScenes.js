import {getDirectConversationId} from '../../../src/messaging/conversationIds';
import {reportTyping, saveDraft} from '../../../src/redux/conversationThunks';
import {updatePeer} from '../../../src/redux/peerThunks';
import {savePhrase} from '../../../src/redux/phraseThunks';
import {DAY_MS, MINUTE_MS} from '../../../src/utils/time';

const LONG_HISTORY_COUNT = 400;
const SAMPLE_PHRASES = [
  'Taking a short break',
  'Wait for me at the next junction',
  'All good here',
];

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
  chats: async stage => {
    const {rin, mateo} = await addChats(stage);
    mateo.dispatch(reportTyping(getDirectConversationId(rin.id)));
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
  'search-result': async stage => {
    await addChats(stage, {premium: true});
    await stage.openRoute('Search');
    await stage.typeText(stage.t('search.title'), 'second');
    await stage.press('second');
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
    const {rin} = await stage.addCast(['aiko'], {premium: true});
    await addPhrases(rin);
    await stage.press(stage.t('composer.attach'));
    await stage.press(stage.t('phrases.title'));
  },
  'history-unread': addLongHistory,
  'history-search-result': openOldMessage,
  'history-latest': async stage => {
    await openOldMessage(stage);
    await stage.press(stage.t('chat.jumpToLatest'));
  },
};
