import {areCodesEqual, computeHmac} from '../../crypto/hashes';
import {concatBytes, decodeHex, encodeHex} from '../../utils/bytes';
import {PROTOCOL_VERSION} from '../packetTypes';

export const TOKEN_BYTES = 8;
const CODE_BYTES = 8;

/** Returns the 17 bytes of endpoint info for `token`, which is in hex. */
export const encodeAdvertisement = (crypto, discoveryKey, token) => {
  const body = concatBytes(Uint8Array.of(PROTOCOL_VERSION), decodeHex(token));
  return concatBytes(
    body,
    computeHmac(crypto, discoveryKey, body).subarray(0, CODE_BYTES),
  );
};

/** Returns the token, or null for another channel, passphrase or version. */
export const decodeAdvertisement = (crypto, discoveryKey, endpointInfo) => {
  const token = encodeHex(endpointInfo.subarray(1, 1 + TOKEN_BYTES));
  const expectedInfo = encodeAdvertisement(crypto, discoveryKey, token);
  return token.length === 2 * TOKEN_BYTES &&
    areCodesEqual(crypto, endpointInfo, expectedInfo)
    ? token
    : null;
};
