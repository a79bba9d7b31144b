import {createKeyring} from '../../../src/crypto/createKeyring';
import {createHandshake} from '../../../src/mesh/transport/createHandshake';
import {nodeCrypto} from '../../fakes/nodeCrypto';

/** One side of a handshake, for a phone that knows no other phone's key. */
export const createTestHandshake = (identity, options) =>
  createHandshake({
    crypto: nodeCrypto,
    identity,
    keyring: createKeyring({
      crypto: nodeCrypto,
      identity,
      findPublicKey: () => null,
    }),
    ...options,
  });
