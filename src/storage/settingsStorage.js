import * as v from 'valibot';

import {LANGUAGES} from '../locales/languages';

const SETTINGS_KEY = 'settings';

export const TEXT_SCALES = [0.9, 1, 1.15, 1.3];
export const AUTO_DELETE_DAYS = [null, 1, 7, 30];

// One invalid field falls back alone, so that it cannot switch off the lock.
const createChoice = (values, defaultValue = values[0]) =>
  v.fallback(v.picklist(values), defaultValue);

const createFlag = () => v.fallback(v.boolean(), false);

const SETTINGS_SCHEMA = v.object({
  isOnboarded: createFlag(),
  online: createFlag(),
  pttMode: createChoice(['hold', 'toggle']),
  voxLevel: createChoice([null, 'low', 'medium', 'high']),
  beep: createChoice([0, 1, 2, 3]),
  theme: createChoice([0, 1, 2, 3, 4]),
  dark: createChoice(['system', 'light', 'dark']),
  textScale: createChoice(TEXT_SCALES, 1),
  lock: createFlag(),
  hideRecents: createFlag(),
  autoDeleteDays: createChoice(AUTO_DELETE_DAYS),
  powerSave: createFlag(),
  language: createChoice([null, ...LANGUAGES.map(({tag}) => tag)]),
  premium: createFlag(),
  isVoiceSilenced: createFlag(),
  isVoiceBoosted: createFlag(),
  isRecordingOn: createFlag(),
  areTalkButtonsOn: createFlag(),
});

export const DEFAULT_SETTINGS = v.parse(SETTINGS_SCHEMA, {});

export const readSettings = async database =>
  (await database.read(SETTINGS_KEY, SETTINGS_SCHEMA)) ?? DEFAULT_SETTINGS;

export const writeSettings = (database, settings) =>
  database.write({[SETTINGS_KEY]: settings});
