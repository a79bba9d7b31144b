import {changeChannel, goOnline} from '../../src/redux/connectionThunks';
import {saveProfile} from '../../src/redux/profileThunks';
import {updateSettings} from '../../src/redux/settingsThunks';
import {PROFILE_COLOR_COUNT} from '../../src/utils/profile';
import {createSeededRandom} from '../fakes/createSeededRandom';
import {createFakeRadio} from '../fakes/radio/createFakeRadio';
import {createFakePhone} from './createFakePhone';

const POLL_INTERVAL_MS = 50;
const MAX_PHONE_COUNT = 1000;

/** Fake phones on one radio medium and one scheduler. */
export const createFakeNetwork = ({
  scheduler,
  crypto,
  seed = 1,
  radio: options,
}) => {
  const random = createSeededRandom(seed);
  const radio = createFakeRadio({scheduler, random, options});
  const phones = [];

  /** Launches a phone that has just installed the app. */
  const addNewPhone = async ({name, overrides, onLaunch, ...phoneOptions}) => {
    const phone = createFakePhone({
      name,
      scheduler,
      radio,
      crypto,
      seed: seed * MAX_PHONE_COUNT + phones.length + 1,
      options: phoneOptions,
      overrides,
      onLaunch,
    });
    phones.push(phone);
    await phone.launch();
    return phone;
  };

  /** Launches a phone, finishes its onboarding and takes it online. */
  const addPhone = async ({
    color = (phones.length * 5) % PROFILE_COLOR_COUNT,
    channel = 5,
    passphrase = null,
    isOnline = true,
    ...phoneOptions
  }) => {
    const phone = await addNewPhone(phoneOptions);
    await phone.dispatch(saveProfile({name: phone.name, color}));
    await phone.dispatch(updateSettings({isOnboarded: true}));
    await phone.dispatch(changeChannel({number: channel, passphrase}));
    if (isOnline) {
      await phone.dispatch(goOnline());
    }
    return phone;
  };

  const waitUntil = async (isDone, timeoutMs = 60000) => {
    const deadlineMs = scheduler.getNowMs() + timeoutMs;
    await scheduler.advanceTime(0);
    while (!(await isDone())) {
      if (scheduler.getNowMs() >= deadlineMs) {
        throw new Error(`Condition still false after timeoutMs=${timeoutMs}`);
      }
      await scheduler.advanceTime(POLL_INTERVAL_MS);
    }
  };

  return {
    scheduler,
    radio,
    phones,
    addNewPhone,
    addPhone,
    waitUntil,
    advanceTime: scheduler.advanceTime,
  };
};
