import {createNanoEvents} from 'nanoevents';

import {goOnline} from '../../src/redux/connectionThunks';
import {restorePremium} from '../../src/redux/premiumThunks';
import {createSimulatedNetwork} from './createSimulatedNetwork';

// The generator takes 32 bits, and each phone's seed is a multiple of this one.
const SEED_MODULUS = 2 ** 32;

/** Launches the phones of a parsed scenario. Virtual time stays at zero. */
export const createSimulation = async scenario => {
  const network = createSimulatedNetwork({
    seed: scenario.seed % SEED_MODULUS,
    radio: scenario.radio,
  });
  const {scheduler, phones} = network;
  const events = createNanoEvents();

  const handleLaunch = phone =>
    phone.runtime.started.then(() => events.emit('launched', phone));

  for (const {onlineAtMs, ...options} of scenario.phones) {
    const phone = await network.addPhone({
      ...options,
      isOnline: false,
      onLaunch: handleLaunch,
    });
    if (options.premium) {
      await phone.dispatch(restorePremium());
    }
    scheduler.startTimer(onlineAtMs, () => phone.dispatch(goOnline()));
  }

  return {
    scenario,
    network,
    phones,
    getNowMs: scheduler.getNowMs,
    /** Returns undefined without a `name`, which stands for the group. */
    getPhone: name => phones.find(phone => phone.name === name),
    getOtherPhones: phone => phones.filter(other => other !== phone),
    /** Calls `listener(phone)` for each runtime, now and after restarts. */
    watchRuntimes: listener => {
      phones.forEach(listener);
      events.on('launched', listener);
    },
  };
};
