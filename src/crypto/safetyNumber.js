import {compareBytes, concatBytes, encodeHex} from '../utils/bytes';
import {computeSha256} from './hashes';

const SAFETY_NUMBER_DIGIT_COUNT = 30;

/** Returns `{digits, digestHex}`, the same for either order of the keys. */
export const computeSafetyNumber = (crypto, publicKeyA, publicKeyB) => {
  const sortedKeys = [publicKeyA, publicKeyB].sort(compareBytes);
  const digestHex = encodeHex(
    computeSha256(crypto, concatBytes(...sortedKeys)),
  );
  const digits = BigInt(`0x${digestHex}`)
    .toString()
    .slice(0, SAFETY_NUMBER_DIGIT_COUNT);
  return {digits, digestHex};
};
