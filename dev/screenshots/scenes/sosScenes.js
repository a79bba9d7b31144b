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
import {deliverSos, HUT, MEADOW} from '../../../test/sos/sosHelpers';
import {SAMPLE_PASSPHRASE} from '../sampleCast';

const GPS_FIX_MS = 2500;

const addHikers = async (stage, keys, options) => {
  const cast = await stage.addCast(keys, options);
  for (const phone of Object.values(cast)) {
    phone.fakes.location.position = phone === cast.rin ? MEADOW : HUT;
  }
  return cast;
};

const showWithFix = async stage => {
  await stage.showApp();
  await stage.advanceTime(GPS_FIX_MS);
};

const denyLocation = phone => {
  phone.fakes.permissions.statuses.location = 'blocked';
  return phone.dispatch(refreshChecks());
};

const receiveSos = async (stage, prepareCast) => {
  const cast = await addHikers(stage, ['aiko', 'jonas']);
  await prepareCast?.(cast);
  await deliverSos(stage, cast.jonas);
  await showWithFix(stage);
  return cast;
};

const sendSos = async (stage, keys, prepareCast) => {
  const cast = await addHikers(stage, keys);
  await prepareCast?.(cast);
  await deliverSos(stage, cast.rin);
  return cast;
};

const sendLocation = async (stage, sender, recipient, ageMs) => {
  const {location, clock} = sender.fakes;
  const fix = {
    ...location.position,
    measuredAtMs: clock.getWallClockMs() - ageMs,
  };
  await sender.dispatch(
    shareLocation(getDirectConversationId(recipient.id), fix),
  );
  await stage.advanceTime(500);
};

const openLocationRoute = async (stage, routeName, prepareCast) => {
  const options = {premium: true, passphrase: SAMPLE_PASSPHRASE};
  const {rin, aiko} = await addHikers(stage, ['aiko'], options);
  await rin.dispatch(restorePremium());
  await sendLocation(stage, aiko, rin, 3 * MINUTE_MS);
  await sendLocation(stage, rin, aiko, 0);
  await prepareCast?.({rin, aiko});
  await stage.openRoute(routeName, {peerId: aiko.id});
  await showWithFix(stage);
};

const openShareDialog = async (stage, prepareCast) => {
  const cast = await addHikers(stage, ['aiko']);
  await prepareCast?.(cast);
  await stage.press(stage.t('composer.attach'));
  await stage.press(stage.t('messages.kinds.location'));
  await showWithFix(stage);
};

const loseGps = phone => {
  phone.fakes.location.position = null;
};

export default {
  countdown: async stage => {
    const {rin} = await addHikers(stage, ['aiko', 'mateo']);
    await rin.dispatch(startSosCountdown());
    await stage.advanceTime(1000);
  },
  'countdown-alone': async stage => {
    const rin = await stage.addPhone();
    await denyLocation(rin);
    await rin.dispatch(startSosCountdown());
  },
  'own-alone': stage => sendSos(stage, []),
  'own-answered': async stage => {
    const {rin, jonas} = await sendSos(stage, ['aiko', 'mateo', 'jonas']);
    await jonas.dispatch(answerSos(rin.id, true));
    await stage.advanceTime(1000);
  },
  'own-radios-off': stage =>
    sendSos(stage, [], ({rin}) => {
      loseGps(rin);
      rin.fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    }),
  'own-denied-and-full': stage =>
    sendSos(stage, ['aiko'], ({rin}) => {
      rin.fakes.keyValueStore.isFull = true;
      return denyLocation(rin);
    }),
  'own-ending': async stage => {
    await sendSos(stage, ['aiko']);
    await stage.press(stage.t('sos.own.end'));
  },
  alert: stage => receiveSos(stage),
  'alert-several': async stage => {
    const {aiko} = await receiveSos(stage);
    await deliverSos(stage, aiko);
    await stage.press(stage.t('sos.alert.offerHelp'));
  },
  'alert-no-location': stage => receiveSos(stage, ({jonas}) => loseGps(jonas)),
  'alert-denied': stage => receiveSos(stage, ({rin}) => denyLocation(rin)),
  'alert-no-compass': stage =>
    receiveSos(stage, ({rin}) => {
      rin.fakes.compass.isPresent = false;
    }),
  'alert-safe': async stage => {
    const {jonas} = await receiveSos(stage);
    await jonas.dispatch(endSos());
    await stage.advanceTime(1000);
  },
  'home-banners': async stage => {
    const {rin} = await receiveSos(stage);
    await rin.dispatch(closeAlert());
    await deliverSos(stage, rin);
    rin.dispatch(setSosStatusOpen(false));
  },
  'location-bubbles': stage => openLocationRoute(stage, 'DirectChat'),
  'location-no-fix': stage =>
    openLocationRoute(stage, 'DirectChat', ({rin}) => loseGps(rin)),
  'share-public': stage => openShareDialog(stage),
  'share-denied': stage => openShareDialog(stage, ({rin}) => denyLocation(rin)),
  compass: stage =>
    openLocationRoute(stage, 'Compass', ({rin}) =>
      rin.fakes.compass.setHeading(280),
    ),
  'compass-searching': stage =>
    openLocationRoute(stage, 'Compass', ({rin}) => loseGps(rin)),
  'compass-empty': async stage => {
    const {aiko} = await stage.addCast(['aiko']);
    await stage.openRoute('Compass', {peerId: aiko.id});
  },
};
