import fc from 'fast-check';

import {decodeInvite, encodeInvite} from '../../src/mesh/channel';
import PASSPHRASE_WORDS from '../../src/mesh/passphraseWords.json';
import {
  changeChannel,
  createPrivateGroup,
  removeRecentChannel,
} from '../../src/redux/connectionThunks';
import {createTestNetwork} from '../support/createTestNetwork';

const createPhone = options =>
  createTestNetwork().addPhone({name: 'A', ...options});

const getRecentNumbers = phone =>
  phone.getState().connection.recentChannels.map(({number}) => number);

test.each([' 07 ', '٧', '７', '७'])(
  'reads the typed channel %j',
  async number => {
    const phone = await createPhone();

    expect(await phone.dispatch(changeChannel({number}))).toMatchObject({
      number: 7,
    });
  },
);

test.each([0, 100, 1.5, '', '1e1', '-3', null])(
  'refuses channel %j and stays online',
  async number => {
    const phone = await createPhone();

    await expect(phone.dispatch(changeChannel({number}))).rejects.toMatchObject(
      {code: 'CHANNEL_INVALID'},
    );
    expect(phone.getState().connection).toMatchObject({
      status: 'online',
      channel: {number: 5},
    });
  },
);

test('treats composed and decomposed passphrases as one channel', async () => {
  const phone = await createPhone({passphrase: 'caf\u00e9'});
  const {id} = phone.getState().connection.channel;

  expect(
    await phone.dispatch(
      changeChannel({number: 5, passphrase: ' cafe\u0301 '}),
    ),
  ).toMatchObject({id});
});

test('keeps the passphrase out of ordinary storage', async () => {
  const phone = await createPhone({passphrase: 'maple otter'});

  expect([...phone.fakes.keyValueStore.entries.values()].join()).not.toContain(
    'maple',
  );
});

test('restores the channel after a restart', async () => {
  const phone = await createPhone({channel: 9, passphrase: 'owl'});

  await phone.restart();

  expect(phone.getState().connection.channel).toMatchObject({
    number: 9,
    passphrase: 'owl',
  });
});

test('stays online on the old channel when the new one cannot be saved', async () => {
  const phone = await createPhone();
  phone.fakes.keychain.isBroken = true;

  await expect(
    phone.dispatch(changeChannel({number: 6})),
  ).rejects.toMatchObject({code: 'KEYCHAIN_UNREADABLE'});
  expect(phone.getState().connection).toMatchObject({
    status: 'online',
    channel: {number: 5},
  });
});

test('lists earlier channels once, the latest first', async () => {
  const phone = await createPhone();
  for (const number of [6, 5, 7]) {
    await phone.dispatch(changeChannel({number}));
  }

  expect(getRecentNumbers(phone)).toEqual([5, 6, 1]);
});

test('forgets a recent channel', async () => {
  const phone = await createPhone();

  await phone.dispatch(
    removeRecentChannel(phone.getState().connection.recentChannels[0].id),
  );

  expect(getRecentNumbers(phone)).toEqual([]);
});

test('creates a private group with a five-word passphrase', async () => {
  const phone = await createPhone();

  const {passphrase} = await phone.dispatch(createPrivateGroup());

  expect(passphrase).toMatch(/^[a-z]+( [a-z]+){4}$/);
});

test('has one distinct passphrase word for each byte value', () => {
  expect(new Set(PASSPHRASE_WORDS).size).toBe(256);
});

test('reads back an invite', () => {
  const channel = {number: 42, passphrase: 'a "b" & ü:'};

  expect(decodeInvite(encodeInvite(channel))).toEqual(channel);
});

test.each([
  'https://example.com',
  'earshot-invite:',
  'earshot-invite:{"number":100}',
  'earshot-invite:null',
])('takes %j for a foreign code', text => {
  expect(decodeInvite(text)).toBeNull();
});

test('never throws on a damaged invite', () => {
  const payloads = fc.oneof(
    fc.string(),
    fc
      .record({number: fc.jsonValue(), passphrase: fc.jsonValue()})
      .map(JSON.stringify),
  );
  fc.assert(
    fc.property(payloads, payload => {
      expect(() => decodeInvite(`earshot-invite:${payload}`)).not.toThrow();
    }),
    {seed: 1, numRuns: 500},
  );
});
