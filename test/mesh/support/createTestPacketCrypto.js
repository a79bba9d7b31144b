import {deriveChannelKeys} from '../../../src/crypto/channelKeys';
import {createKeyring} from '../../../src/crypto/createKeyring';
import {createPacketCrypto} from '../../../src/mesh/createPacketCrypto';
import {createSeededRandom} from '../../fakes/createSeededRandom';
import {nodeCrypto} from '../../fakes/nodeCrypto';
import {CHANNEL_NUMBER} from './createMeshNetwork';

export const OPEN_CHANNEL_KEYS = deriveChannelKeys(
  nodeCrypto,
  CHANNEL_NUMBER,
  new Uint8Array(32),
);

/** Makes packets as `identity` on the open test channel. `overrides` forge parts. */
export const createTestPacketCrypto = (
  identity,
  {peers = [], seed = 99, ...overrides} = {},
) =>
  createPacketCrypto({
    services: {crypto: nodeCrypto, random: createSeededRandom(seed)},
    identity,
    keyring: createKeyring({
      crypto: nodeCrypto,
      identity,
      findPublicKey: peerId => peers.find(({id}) => id === peerId)?.publicKey,
    }),
    channelNumber: CHANNEL_NUMBER,
    groupKey: OPEN_CHANNEL_KEYS.groupKey,
    ...overrides,
  });
