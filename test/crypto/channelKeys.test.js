import {
  deriveChannelKeys,
  derivePassHash,
  getChannelId,
} from '../../src/crypto/channelKeys';
import {encodeHex} from '../../src/utils/bytes';
import {nodeCrypto} from '../fakes/nodeCrypto';

const deriveId = async (number, passphrase) =>
  getChannelId(
    nodeCrypto,
    number,
    await derivePassHash(nodeCrypto, {number, passphrase}),
  );

test('ignores surrounding spaces and the Unicode form of a passphrase', async () => {
  expect(await deriveId(5, ' cafe\u0301 ')).toBe(
    await deriveId(5, 'caf\u00e9'),
  );
});

test('treats a blank passphrase as none', async () => {
  expect(await deriveId(5, '  ')).toBe(await deriveId(5, null));
});

test('keeps a passphrase case-sensitive', async () => {
  expect(await deriveId(5, 'Owl')).not.toBe(await deriveId(5, 'owl'));
});

test('derives a different key for each purpose and each open channel', () => {
  const keys = [5, 6].flatMap(number =>
    Object.values(deriveChannelKeys(nodeCrypto, number, new Uint8Array(32))),
  );

  expect(new Set(keys.map(encodeHex)).size).toBe(6);
});
