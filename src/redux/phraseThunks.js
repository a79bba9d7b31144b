import {MAX_PHRASE_COUNT, PHRASE_SCHEMA} from '../messaging/textRules';
import {readPhrases, writePhrases} from '../storage/phraseStorage';
import {AppError} from '../utils/AppError';
import {createUuid} from '../utils/createUuid';
import {parseInput} from '../utils/parseInput';
import {phrasesChanged, selectPhrases} from './phrasesSlice';
import {requirePremium} from './premiumThunks';

export const loadPhrases =
  () =>
  async (dispatch, getState, {database}) => {
    dispatch(phrasesChanged(await readPhrases(database)));
  };

// The state changes before the write, so that a second edit builds on the first.
const replacePhrases =
  phrases =>
  async (dispatch, getState, {database}) => {
    dispatch(phrasesChanged(phrases));
    try {
      await writePhrases(database, phrases);
    } catch (error) {
      await dispatch(loadPhrases());
      throw error;
    }
  };

/** Adds a phrase, or edits the one with `id`. */
export const savePhrase =
  ({id, text}) =>
  async (dispatch, getState, {services}) => {
    await dispatch(requirePremium());
    const phrase = {
      id: id ?? createUuid(services.random),
      text: parseInput(PHRASE_SCHEMA, text, 'text'),
    };
    const phrases = [...selectPhrases(getState())];
    const index = phrases.findIndex(other => other.id === phrase.id);
    phrases[index === -1 ? phrases.length : index] = phrase;
    if (phrases.length > MAX_PHRASE_COUNT) {
      throw new AppError(
        'PHRASES_FULL',
        `phraseCount must be at most ${MAX_PHRASE_COUNT}`,
      );
    }
    await dispatch(replacePhrases(phrases));
    return phrase;
  };

export const deletePhrase = id => (dispatch, getState) =>
  dispatch(
    replacePhrases(
      selectPhrases(getState()).filter(phrase => phrase.id !== id),
    ),
  );
