import {getDirectConversationId} from '../../../src/messaging/conversationIds';
import {refreshChecks} from '../../../src/redux/checksThunks';
import {restorePremium} from '../../../src/redux/premiumThunks';
import {setSosStatusOpen} from '../../../src/redux/sosSlice';
import {
  answerSos,
  closeAlert,
  endSos,
  shareLocation,
  startSosCountdown,
} from '../../../src/redux/sosThunks';
import {MINUTE_MS} from '../../../src/utils/time';
import {
  deliverSos,
  FIRST_POSITION,
  SECOND_POSITION,
} from '../../../test/sos/sosHelpers';
import {pressTalk} from '../../../test/voice/support/voiceHelpers';
import {SAMPLE_PASSPHRASE} from '../samplePhones';

const GPS_FIX_MS = 2500;

const addPhonesWithPositions = async (driver, keys, options) => {
  const phonesByKey = await driver.addSamplePhones(keys, options);
  for (const phone of Object.values(phonesByKey)) {
    phone.fakes.location.position =
      phone === phonesByKey.rin ? SECOND_POSITION : FIRST_POSITION;
  }
  return phonesByKey;
};

const showWithFix = async driver => {
  await driver.showApp();
  await driver.advanceTime(GPS_FIX_MS);
};

const denyLocation = phone => {
  phone.fakes.permissions.statuses.location = 'blocked';
  return phone.dispatch(refreshChecks());
};

const receiveSos = async (driver, preparePhones) => {
  const phonesByKey = await addPhonesWithPositions(driver, ['aiko', 'jonas']);
  await preparePhones?.(phonesByKey);
  await deliverSos(driver, phonesByKey.jonas);
  await showWithFix(driver);
  return phonesByKey;
};

const sendSos = async (driver, keys, preparePhones) => {
  const phonesByKey = await addPhonesWithPositions(driver, keys);
  await preparePhones?.(phonesByKey);
  await deliverSos(driver, phonesByKey.rin);
  return phonesByKey;
};

const sendLocation = async (driver, sender, recipient, ageMs) => {
  const {location, clock} = sender.fakes;
  const fix = {
    ...location.position,
    measuredAtMs: clock.getWallClockMs() - ageMs,
  };
  await sender.dispatch(
    shareLocation(getDirectConversationId(recipient.id), fix),
  );
  await driver.advanceTime(500);
};

const openLocationRoute = async (driver, routeName, preparePhones) => {
  const options = {premium: true, passphrase: SAMPLE_PASSPHRASE};
  const {rin, aiko} = await addPhonesWithPositions(driver, ['aiko'], options);
  await rin.dispatch(restorePremium());
  await sendLocation(driver, aiko, rin, 3 * MINUTE_MS);
  await sendLocation(driver, rin, aiko, 0);
  await preparePhones?.({rin, aiko});
  await driver.openRoute(routeName, {peerId: aiko.id});
  await showWithFix(driver);
};

const openShareDialog = async (driver, preparePhones) => {
  const phonesByKey = await addPhonesWithPositions(driver, ['aiko']);
  await preparePhones?.(phonesByKey);
  await driver.press(driver.t('composer.attach'));
  await driver.press(driver.t('messages.kinds.location'));
  await showWithFix(driver);
};

const loseGps = phone => {
  phone.fakes.location.position = null;
};

export default {
  countdown: async driver => {
    const {rin} = await addPhonesWithPositions(driver, ['aiko', 'mateo']);
    await rin.dispatch(startSosCountdown());
    await driver.advanceTime(1000);
  },
  'countdown-alone': async driver => {
    const rin = await driver.addPhone();
    await denyLocation(rin);
    await rin.dispatch(startSosCountdown());
  },
  'own-alone': driver => sendSos(driver, []),
  'own-answered': async driver => {
    const {rin, jonas} = await sendSos(driver, ['aiko', 'mateo', 'jonas']);
    await jonas.dispatch(answerSos(rin.id, true));
    await driver.advanceTime(1000);
  },
  'own-hearing-voice': async driver => {
    const {rin, aiko} = await sendSos(driver, ['aiko']);
    await aiko.dispatch(answerSos(rin.id, true));
    await pressTalk(aiko, rin);
    await driver.advanceTime(1500);
  },
  'own-radios-off': driver =>
    sendSos(driver, [], ({rin}) => {
      loseGps(rin);
      rin.fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    }),
  'own-denied-and-full': driver =>
    sendSos(driver, ['aiko'], ({rin}) => {
      rin.fakes.keyValueStore.isFull = true;
      return denyLocation(rin);
    }),
  'own-ending': async driver => {
    await sendSos(driver, ['aiko']);
    await driver.press(driver.t('sos.own.end'));
  },
  alert: driver => receiveSos(driver),
  'alert-several': async driver => {
    const {aiko} = await receiveSos(driver);
    await deliverSos(driver, aiko);
    await driver.press(driver.t('sos.alert.offerHelp'));
  },
  'alert-no-location': driver =>
    receiveSos(driver, ({jonas}) => loseGps(jonas)),
  'alert-denied': driver => receiveSos(driver, ({rin}) => denyLocation(rin)),
  'alert-no-compass': driver =>
    receiveSos(driver, ({rin}) => {
      rin.fakes.compass.isPresent = false;
    }),
  'alert-safe': async driver => {
    const {jonas} = await receiveSos(driver);
    await jonas.dispatch(endSos());
    await driver.advanceTime(1000);
  },
  'home-banners': async driver => {
    const {rin} = await receiveSos(driver);
    await rin.dispatch(closeAlert());
    await deliverSos(driver, rin);
    rin.dispatch(setSosStatusOpen(false));
  },
  'location-bubbles': driver => openLocationRoute(driver, 'DirectChat'),
  'location-no-fix': driver =>
    openLocationRoute(driver, 'DirectChat', ({rin}) => loseGps(rin)),
  'share-public': driver => openShareDialog(driver),
  'share-denied': driver =>
    openShareDialog(driver, ({rin}) => denyLocation(rin)),
  compass: driver =>
    openLocationRoute(driver, 'Compass', ({rin}) =>
      rin.fakes.compass.setHeading(280),
    ),
  'compass-searching': driver =>
    openLocationRoute(driver, 'Compass', ({rin}) => loseGps(rin)),
  'compass-empty': async driver => {
    const {aiko} = await driver.addSamplePhones(['aiko']);
    await driver.openRoute('Compass', {peerId: aiko.id});
  },
};
