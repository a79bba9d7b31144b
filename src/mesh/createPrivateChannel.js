import {MAX_CHANNEL_NUMBER} from './channel';
import PASSPHRASE_WORDS from './passphraseWords.json';

// Five of 256 words give 40 bits, and each guess costs one scrypt run.
const PASSPHRASE_WORD_COUNT = 5;

/** Returns a random channel whose passphrase is easy to say aloud. */
export const createPrivateChannel = random => ({
  number: 1 + Math.floor(random.getFloat() * MAX_CHANNEL_NUMBER),
  passphrase: [...random.getBytes(PASSPHRASE_WORD_COUNT)]
    .map(index => PASSPHRASE_WORDS[index])
    .join(' '),
});
