import {goOffline} from '../../../src/redux/connectionThunks';
import {getSafetyNumber, updatePeer} from '../../../src/redux/peerThunks';
import {peersChanged, selectPeerById} from '../../../src/redux/peersSlice';
import {encodeHex} from '../../../src/utils/bytes';
import {PROFILE_COLOR_COUNT} from '../../../src/utils/profile';
import {MINUTE_MS} from '../../../src/utils/time';
import {SAMPLE_PHONES} from '../samplePhones';

const DIRECT_PEER_COUNT = 3;
const PEER_NAMES = [
  'Amara',
  'Bao',
  'Chidi',
  'Dara',
  'Elif',
  'Farid',
  'Greta',
  'Hana',
  'Ivo',
  'Kenji',
];

const openNearby = async driver => {
  const phonesByKey = await driver.addSamplePhones([
    'aiko',
    'mateo',
    'noor',
    'jonas',
    'sam',
    'ilse',
  ]);
  await phonesByKey.rin.dispatch(
    updatePeer(phonesByKey.aiko.id, {verified: true}),
  );
  driver.setClocks(-38 * MINUTE_MS);
  await driver.moveOutOfRange(phonesByKey.ilse);
  driver.setClocks(MINUTE_MS / 2);
  await driver.openRoute('Nearby');
};

/** Running this many phones would take minutes, so only peer records are made. */
const openNearbyWithPeers = async (driver, peerCount) => {
  const {rin, aiko} = await driver.addSamplePhones(['aiko']);
  const template = selectPeerById(rin.getState(), aiko.id);
  const peers = [template];
  while (peers.length < peerCount) {
    const index = peers.length;
    const parent = peers[Math.floor((index - DIRECT_PEER_COUNT) / 2)];
    const id = encodeHex(rin.fakes.random.getBytes(16));
    peers.push({
      ...template,
      id,
      name: PEER_NAMES[index % PEER_NAMES.length],
      color: (index * 5) % PROFILE_COLOR_COUNT,
      hops: parent ? parent.hops + 1 : 0,
      parentId: parent?.id ?? null,
      nextHopId: parent?.nextHopId ?? id,
    });
  }
  rin.dispatch(peersChanged(peers));
  await driver.openRoute('Nearby');
};

const openSafetyNumber = async driver => {
  const phonesByKey = await driver.addSamplePhones(['mateo']);
  await driver.openRoute('SafetyNumber', {peerId: phonesByKey.mateo.id});
  return phonesByKey;
};

export default {
  nearby: openNearby,
  'nearby-menu': async driver => {
    await openNearby(driver);
    await driver.longPress('Mateo');
  },
  'nearby-20': driver => openNearbyWithPeers(driver, 20),
  'nearby-100': driver => openNearbyWithPeers(driver, 100),
  'nearby-long-names': async driver => {
    const {rin} = await driver.addSamplePhones([]);
    await driver.addPhone({
      ...SAMPLE_PHONES.aiko,
      name: 'Maximiliane Wolkenburger',
    });
    await driver.addPhone({...SAMPLE_PHONES.jonas, name: 'ليلى'});
    await driver.addPhone({...SAMPLE_PHONES.mateo, name: '🦊 Fox'});
    await driver.waitUntil(() => rin.getState().peers.ids.length === 3);
    await driver.openRoute('Nearby');
  },
  'nearby-searching': async driver => {
    await driver.addPhone();
    await driver.openRoute('Nearby');
  },
  'nearby-offline': async driver => {
    const {rin} = await driver.addSamplePhones(['aiko', 'mateo']);
    await driver.awaitResult(rin.dispatch(goOffline()));
    await driver.openRoute('Nearby');
  },
  'block-confirmation': async driver => {
    await driver.addSamplePhones(['mateo']);
    await driver.openRoute('Nearby');
    await driver.longPress('Mateo');
    await driver.press(driver.t('people.block'));
  },
  blocked: async driver => {
    const {rin, aiko, mateo} = await driver.addSamplePhones(['aiko', 'mateo']);
    await rin.dispatch(updatePeer(aiko.id, {blocked: true}));
    await rin.dispatch(updatePeer(mateo.id, {blocked: true}));
    await driver.openRoute('BlockedPeers');
  },
  'blocked-empty': async driver => {
    await driver.addPhone();
    await driver.openRoute('BlockedPeers');
  },
  'safety-number': openSafetyNumber,
  'safety-number-verified': async driver => {
    await openSafetyNumber(driver);
    await driver.press(driver.t('safety.markVerified'));
  },
  'safety-number-mismatch': async driver => {
    const {rin, aiko, mateo} = await driver.addSamplePhones(['aiko', 'mateo']);
    await driver.openRoute('ScanSafetyNumber', {peerId: mateo.id});
    rin.fakes.views.scanCode(aiko.dispatch(getSafetyNumber(rin.id)).qrText);
  },
  'safety-number-foreign-code': async driver => {
    const {rin} = await openSafetyNumber(driver);
    await driver.press(driver.t('safety.scan'));
    rin.fakes.views.scanCode('A parcel label');
  },
};
