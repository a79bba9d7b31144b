import {IDENTITY_SECRET_NAME, loadIdentity} from '../../src/crypto/identity';
import {createFakeKeychain} from '../fakes/createFakeKeychain';
import {createSeededRandom} from '../fakes/createSeededRandom';
import {nodeCrypto} from '../fakes/nodeCrypto';
import {firstIdentity, secondIdentity} from './testIdentities';

const createServices = () => ({
  crypto: nodeCrypto,
  keychain: createFakeKeychain(),
  random: createSeededRandom(1),
});

test('loads the same identity on the next launch', async () => {
  const services = createServices();
  const created = await loadIdentity(services);

  expect((await loadIdentity(services)).id).toBe(created.id);
});

test('reports a keychain error instead of creating another identity', async () => {
  const services = createServices();
  services.keychain.getSecret = () => Promise.reject(new Error('locked'));

  await expect(loadIdentity(services)).rejects.toMatchObject({
    code: 'KEYCHAIN_UNREADABLE',
  });
  expect(services.keychain.secrets.size).toBe(0);
});

test('does not overwrite a stored key that is corrupt', async () => {
  const services = createServices();
  await services.keychain.setSecret(IDENTITY_SECRET_NAME, 'abc');

  await expect(loadIdentity(services)).rejects.toMatchObject({
    code: 'KEYCHAIN_UNREADABLE',
  });
  expect(services.keychain.secrets.get(IDENTITY_SECRET_NAME)).toBe('abc');
});

test('draws again when the random bytes are not a valid private key', async () => {
  const services = createServices();
  const fillValues = [0x00, 0xff, 0x01];
  services.random = {
    getBytes: count => new Uint8Array(count).fill(fillValues.shift()),
  };

  await loadIdentity(services);

  expect(services.keychain.secrets.get(IDENTITY_SECRET_NAME)).toBe(
    '01'.repeat(32),
  );
});

test('gives two phones the same direct key', () => {
  expect(firstIdentity.deriveDirectKey(secondIdentity.publicKey)).toEqual(
    secondIdentity.deriveDirectKey(firstIdentity.publicKey),
  );
});
