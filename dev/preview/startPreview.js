import {selectIsPremium} from '../../src/redux/settingsSlice';
import {watchState} from '../../src/runtime/watchState';
import {createFakeNetwork} from '../../test/support/createFakeNetwork';
import {openPreviewDatabase} from './openPreviewDatabase';
import {setPhonePosition} from './phonePositions';
import {createAudioHardware} from './services/createAudioHardware';
import {createBrowserServices} from './services/createBrowserServices';
import {nobleCrypto} from './services/nobleCrypto';
import {startRealTimeScheduler} from './startRealTimeScheduler';
import {watchRelayTraffic} from './watchRelayTraffic';

export const MAX_PHONE_COUNT = 8;
const DEMO_PROFILES = [
  {name: 'Aiko', color: 9},
  {name: 'Ben', color: 6},
  {name: 'Carla', color: 4},
];
// A new phone starts on this channel, so it meets the others.
const DEMO_CHANNEL = 1;
// Real radios take up to 30 s to find and to lose each other.
const QUICK_RADIO = {
  discoveryMs: [200, 600],
  connectMs: [100, 300],
  connectFailureRate: 0,
  lossDetectionMs: 2000,
};

const getLetter = index => String.fromCharCode('A'.charCodeAt(0) + index);

/** Launches the phones of the last visit, or else the demo chain A-B-C. */
export const startPreview = async () => {
  const scheduler = startRealTimeScheduler();
  const database = await openPreviewDatabase();
  const hardware = createAudioHardware();
  const savedPhones = await database.openMap('phones');
  const network = createFakeNetwork({
    scheduler,
    crypto: nobleCrypto,
    radio: QUICK_RADIO,
  });
  const {phones} = network;

  // The fake store forgets a purchase on reload, unless it is told again.
  const savePurchases = ({letter, runtime}) =>
    runtime.started.then(() =>
      watchState(runtime.store, selectIsPremium, premium => {
        if (savedPhones.has(letter)) {
          savedPhones.set(letter, {premium});
        }
      }),
    );

  const prepareLaunch = phone => {
    const index = phones.indexOf(phone);
    if (!phone.letter) {
      phone.letter = getLetter(index);
      phone.launchCount = 0;
      phone.relayedPackets = watchRelayTraffic(phone);
      phone.fakes.system.languageTags = [...navigator.languages];
      setPhonePosition(phone, index, true);
    }
    phone.launchCount += 1;
    phone.runtime.context.logger.on('error', ({scope, error}) =>
      console.warn(`Phone ${phone.letter}, ${scope}:`, error),
    );
    savePurchases(phone);
  };

  const launchPhone = async (addToNetwork, options) => {
    const index = phones.length;
    const letter = getLetter(index);
    const overrides = await createBrowserServices(
      {database, scheduler, hardware},
      letter,
      name => phones[index].fakes.permissions.statuses[name] === 'granted',
    );
    await addToNetwork({...options, overrides, onLaunch: prepareLaunch});
    savedPhones.set(letter, {premium: options.premium});
  };

  for (const saved of [...savedPhones.values()]) {
    await launchPhone(network.addNewPhone, saved);
  }
  for (const profile of DEMO_PROFILES.slice(phones.length)) {
    await launchPhone(network.addPhone, {...profile, channel: DEMO_CHANNEL});
  }

  return {
    phones,
    hardware,
    addPhone: () =>
      launchPhone(network.addNewPhone, {permissionStatus: 'denied'}),
    resetAll: async () => {
      phones.forEach(phone => phone.kill());
      await database.eraseAll();
      window.location.reload();
    },
  };
};
