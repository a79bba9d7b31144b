import {createIdentity} from '../../src/crypto/identity';
import {nodeCrypto} from '../fakes/nodeCrypto';

export const FIRST_PRIVATE_KEY =
  'c88f01f510d9ac3f70a292daa2316de544e9aab8afe84049c62a9c57862d1433';
export const SECOND_PRIVATE_KEY =
  'c6ef9c5d78ae012a011164acb397ce2088685d8f06bf9be0b283ab46476bee53';

export const firstIdentity = createIdentity(nodeCrypto, FIRST_PRIVATE_KEY);
export const secondIdentity = createIdentity(nodeCrypto, SECOND_PRIVATE_KEY);
export const thirdIdentity = createIdentity(nodeCrypto, '3'.repeat(64));
