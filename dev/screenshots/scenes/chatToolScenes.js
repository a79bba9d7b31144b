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

const addChats = async (driver, options) => {
  const {rin, aiko, mateo, noor, jonas, ilse} = await driver.addSamplePhones(
    ['aiko', 'mateo', 'noor', 'jonas', 'ilse'],
    options,
  );
  await rin.dispatch(updatePeer(aiko.id, {verified: true}));
  await rin.dispatch(updatePeer(noor.id, {muted: true}));
  await driver.moveOutOfRange(ilse);
  await driver.sendText(rin, jonas, 'See you at the hut', {ageMs: DAY_MS});
  await driver.sendText(rin, noor, 'Do you have the water filter?', {
    ageMs: 54 * MINUTE_MS,
  });
  await rin.dispatch(
    saveDraft(getDirectConversationId(noor.id), 'Never mind, found it'),
  );
  await driver.sendText(rin, ilse, 'We took the left fork, toward the water', {
    ageMs: 39 * MINUTE_MS,
  });
  await driver.sendText(rin, mateo, 'How is the view?', {
    ageMs: 10 * MINUTE_MS,
  });
  await driver.sendText(aiko, rin, 'Keep left', {ageMs: 3 * MINUTE_MS});
  await driver.sendText(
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

const openSearch = async (driver, query) => {
  await driver.addPhone({premium: true});
  await driver.openRoute('Search');
  await driver.typeText(driver.t('search.title'), query);
};

const addLongHistory = async driver => {
  const {rin, aiko} = await driver.addSamplePhones(['aiko'], {premium: true});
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
  await driver.openRoute('DirectChat', {peerId: aiko.id});
};

const openOldMessage = async driver => {
  await addLongHistory(driver);
  await driver.openRoute('Search');
  await driver.typeText(driver.t('search.title'), 'marker 120.');
  await driver.press('Marker 120.');
};

export default {
  chats: async driver => {
    const {rin, mateo} = await addChats(driver);
    mateo.dispatch(reportTyping(getDirectConversationId(rin.id)));
    await driver.openRoute('Home', {screen: 'Chats'});
  },
  'chats-empty': async driver => {
    await driver.addPhone();
    await driver.openRoute('Home', {screen: 'Chats'});
  },
  outbox: async driver => {
    await addChats(driver);
    await driver.openRoute('Outbox');
  },
  'outbox-empty': async driver => {
    await driver.addPhone();
    await driver.openRoute('Outbox');
  },
  search: async driver => {
    await addChats(driver, {premium: true});
    await driver.openRoute('Search');
    await driver.typeText(driver.t('search.title'), 'water');
  },
  'search-result': async driver => {
    await addChats(driver, {premium: true});
    await driver.openRoute('Search');
    await driver.typeText(driver.t('search.title'), 'second');
    await driver.press('second');
  },
  'search-empty': driver => openSearch(driver, ''),
  'search-no-results': driver => openSearch(driver, 'glacier'),
  phrases: async driver => {
    await addPhrases(await driver.addPhone({premium: true}));
    await driver.openRoute('Phrases');
  },
  'phrases-editor-error': async driver => {
    await driver.addPhone({premium: true});
    await driver.openRoute('Phrases');
    await driver.press(driver.t('phrases.add'));
    await driver.press(driver.t('common.save'));
  },
  'phrases-empty': async driver => {
    await driver.addPhone();
    await driver.openRoute('Phrases');
  },
  'phrases-picker': async driver => {
    const {rin} = await driver.addSamplePhones(['aiko'], {premium: true});
    await addPhrases(rin);
    await driver.press(driver.t('composer.attach'));
    await driver.press(driver.t('phrases.title'));
  },
  'history-unread': addLongHistory,
  'history-search-result': openOldMessage,
  'history-latest': async driver => {
    await openOldMessage(driver);
    await driver.press(driver.t('chat.jumpToLatest'));
  },
};
