import {MAX_SEARCH_RESULT_COUNT} from '../../src/messaging/createHistoryReader';
import {
  exportConversation,
  searchMessages,
} from '../../src/redux/conversationThunks';
import {selectPhrases} from '../../src/redux/phrasesSlice';
import {deletePhrase, savePhrase} from '../../src/redux/phraseThunks';
import {purchasePremium} from '../../src/redux/premiumThunks';
import {decodeUtf8} from '../../src/utils/bytes';
import {createSinglePhone} from '../support/createTestNetwork';
import {
  addLocalTexts,
  createNumberedBodies,
  createPair,
  deliverText,
  getConversationId,
} from './messagingHelpers';

const createPremiumPhone = async (bodies = []) => {
  const {phone} = await createSinglePhone({name: 'Ana'});
  await phone.dispatch(purchasePremium());
  await addLocalTexts(phone, null, bodies);
  return phone;
};

const searchBodies = async (phone, options) =>
  (await phone.dispatch(searchMessages(options))).map(({body}) => body);

const exportLines = async (phone, other) => {
  await phone.dispatch(exportConversation(getConversationId(phone, other)));
  const {path} = phone.fakes.sharing.sharedFiles.at(-1);
  return decodeUtf8(phone.fakes.files.contents.get(path))
    .replace(/^\[\d{4}-\d\d-\d\d \d\d:\d\d\]/gm, '[time]')
    .trimEnd()
    .split('\n');
};

test.each([
  ['search', searchMessages({query: 'a'})],
  ['export', exportConversation('any')],
  ['a phrase', savePhrase({text: 'a'})],
])('%s needs Premium', async (_, thunk) => {
  const {phone} = await createSinglePhone({name: 'Ana'});

  await expect(phone.dispatch(thunk)).rejects.toMatchObject({
    code: 'PREMIUM_REQUIRED',
  });
});

describe('search', () => {
  test.each([
    ['cafe', 'Meet at the CAFÉ'],
    ['STRASSE', 'Hauptstraße'],
    ['istanbul', 'İSTANBUL'],
    ['οδος', 'ΟΔΌΣ'],
    ['مرحبا', 'مَرْحَبًا'],
    ['山頂', '山頂で会いましょう'],
    ["don't", 'Don’t wait'],
    ['hut upper', 'the upper\nhut'],
    ['(1+', 'price (1+1)'],
  ])('"%s" finds "%s"', async (query, body) => {
    const phone = await createPremiumPhone([body, 'other']);

    expect(await searchBodies(phone, {query})).toEqual([body]);
  });

  test('covers the group and the direct chats, newest first', async () => {
    const {network, ana, ben} = await createPair();
    await ana.dispatch(purchasePremium());
    await deliverText(network, ben, null, 'group hut');
    await deliverText(network, ben, ana, 'direct hut');

    expect(await searchBodies(ana, {query: 'hut'})).toEqual([
      'direct hut',
      'group hut',
    ]);
  });

  test('reaches the oldest message', async () => {
    const phone = await createPremiumPhone([
      'needle',
      ...createNumberedBodies(300),
    ]);

    expect(await searchBodies(phone, {query: 'needle'})).toEqual(['needle']);
  });

  test('keeps the newest matches when there are too many', async () => {
    const bodies = createNumberedBodies(300);
    const phone = await createPremiumPhone(bodies);

    expect(await searchBodies(phone, {query: 'message'})).toEqual(
      bodies.slice(-MAX_SEARCH_RESULT_COUNT).reverse(),
    );
  });

  test('stops early when aborted', async () => {
    const phone = await createPremiumPhone([
      'needle',
      ...createNumberedBodies(300),
    ]);
    const controller = new AbortController();

    const result = searchBodies(phone, {
      query: 'needle',
      signal: controller.signal,
    });
    controller.abort();

    expect(await result).toEqual([]);
  });

  test('a blank query finds nothing', async () => {
    const phone = await createPremiumPhone(['hello']);

    expect(await searchBodies(phone, {query: '  '})).toEqual([]);
  });
});

describe('export', () => {
  test('shares every message once, in order', async () => {
    const bodies = createNumberedBodies(150);
    const phone = await createPremiumPhone(bodies);
    await exportLines(phone);

    expect(await exportLines(phone)).toEqual(
      bodies.map(body => `[time] Ana: ${body}`),
    );
  });

  test('indents the further lines of a text', async () => {
    const {network, ana, ben} = await createPair();
    await ana.dispatch(purchasePremium());
    await deliverText(network, ben, ana, 'hi\n[2027-01-01 10:00] Ana: forged');

    expect(await exportLines(ana, ben)).toEqual([
      '[time] Ben: hi',
      '    [2027-01-01 10:00] Ana: forged',
    ]);
  });

  test('reports an empty chat', async () => {
    const phone = await createPremiumPhone();

    await expect(exportLines(phone)).rejects.toMatchObject({
      code: 'NOTHING_TO_EXPORT',
    });
  });

  test('reports a full disk', async () => {
    const phone = await createPremiumPhone(['hello']);
    phone.fakes.files.freeBytes = 0;

    await expect(exportLines(phone)).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
  });
});

describe('phrases', () => {
  const getTexts = phone =>
    selectPhrases(phone.getState()).map(({text}) => text);

  test('edits and deletions survive a restart', async () => {
    const phone = await createPremiumPhone();
    const first = await phone.dispatch(savePhrase({text: 'first'}));
    const second = await phone.dispatch(savePhrase({text: 'second'}));
    await phone.dispatch(savePhrase({text: 'third'}));

    await phone.dispatch(savePhrase({id: first.id, text: ' edited '}));
    await phone.dispatch(deletePhrase(second.id));
    await phone.restart();

    expect(getTexts(phone)).toEqual(['edited', 'third']);
  });

  test.each([
    ['PHRASE_EMPTY', ' '],
    ['PHRASE_TOO_LONG', 'x'.repeat(201)],
  ])('refuses with %s', async (code, text) => {
    const phone = await createPremiumPhone();

    await expect(phone.dispatch(savePhrase({text}))).rejects.toMatchObject({
      code,
    });
  });

  test('a phrase that could not be saved is not listed', async () => {
    const phone = await createPremiumPhone();
    phone.fakes.keyValueStore.isFull = true;

    await expect(phone.dispatch(savePhrase({text: 'a'}))).rejects.toMatchObject(
      {
        code: 'STORAGE_FULL',
      },
    );

    expect(getTexts(phone)).toEqual([]);
  });
});
