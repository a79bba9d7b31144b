import * as v from 'valibot';

import {AppError} from '../utils/AppError';
import {decodeHex, encodeHex} from '../utils/bytes';
import {parseJson} from '../utils/json';

export const CHANNELS_SECRET_NAME = 'channels';

const CHANNELS_SCHEMA = v.array(
  v.object({
    number: v.number(),
    passphrase: v.nullable(v.string()),
    passHash: v.pipe(v.string(), v.hexadecimal(), v.transform(decodeHex)),
  }),
);

const throwKeychainError = cause => {
  throw new AppError(
    'KEYCHAIN_UNREADABLE',
    `Keychain access to "${CHANNELS_SECRET_NAME}" failed`,
    {cause},
  );
};

/**
 * Resolves to the channels used on this phone, the current one first. They are
 * in the keychain, because they hold passphrases.
 */
export const readChannels = async keychain => {
  const text = await keychain
    .getSecret(CHANNELS_SECRET_NAME)
    .catch(throwKeychainError);
  if (text === null) {
    return [];
  }
  // Falling back to the default would put the user on a public channel.
  return parseJson(CHANNELS_SCHEMA, text) ?? throwKeychainError();
};

export const writeChannels = (keychain, channels) => {
  const records = channels.map(({number, passphrase, passHash}) => ({
    number,
    passphrase,
    passHash: encodeHex(passHash),
  }));
  return keychain
    .setSecret(CHANNELS_SECRET_NAME, JSON.stringify(records))
    .catch(throwKeychainError);
};
