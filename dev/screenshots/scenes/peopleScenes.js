import {goOffline} from '../../../src/redux/connectionThunks';
import {getSafetyNumber, updatePeer} from '../../../src/redux/peerThunks';
import {peersChanged, selectPeerById} from '../../../src/redux/peersSlice';
import {encodeHex} from '../../../src/utils/bytes';
import {PROFILE_COLOR_COUNT} from '../../../src/utils/profile';
import {MINUTE_MS} from '../../../src/utils/time';
import {SAMPLE_CAST} from '../sampleCast';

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

const openNearby = async stage => {
  const cast = await stage.addCast([
    'aiko',
    'mateo',
    'noor',
    'jonas',
    'sam',
    'ilse',
  ]);
  await cast.rin.dispatch(updatePeer(cast.aiko.id, {verified: true}));
  stage.setClocks(-38 * MINUTE_MS);
  await stage.moveOutOfRange(cast.ilse);
  stage.setClocks(MINUTE_MS / 2);
  await stage.openRoute('Nearby');
};

/** Running this many phones would take minutes, so only peer records are made. */
const openNearbyWithPeers = async (stage, peerCount) => {
  const {rin, aiko} = await stage.addCast(['aiko']);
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
  await stage.openRoute('Nearby');
};

const openSafetyNumber = async stage => {
  const cast = await stage.addCast(['mateo']);
  await stage.openRoute('SafetyNumber', {peerId: cast.mateo.id});
  return cast;
};

export default {
  nearby: openNearby,
  'nearby-menu': async stage => {
    await openNearby(stage);
    await stage.longPress('Mateo');
  },
  'nearby-20': stage => openNearbyWithPeers(stage, 20),
  'nearby-100': stage => openNearbyWithPeers(stage, 100),
  'nearby-long-names': async stage => {
    const {rin} = await stage.addCast([]);
    await stage.addPhone({
      ...SAMPLE_CAST.aiko,
      name: 'Maximiliane Wolkenburger',
    });
    await stage.addPhone({...SAMPLE_CAST.jonas, name: 'ليلى'});
    await stage.addPhone({...SAMPLE_CAST.mateo, name: '🦊 Fox'});
    await stage.waitUntil(() => rin.getState().peers.ids.length === 3);
    await stage.openRoute('Nearby');
  },
  'nearby-searching': async stage => {
    await stage.addPhone();
    await stage.openRoute('Nearby');
  },
  'nearby-offline': async stage => {
    const {rin} = await stage.addCast(['aiko', 'mateo']);
    await stage.awaitResult(rin.dispatch(goOffline()));
    await stage.openRoute('Nearby');
  },
  'block-confirmation': async stage => {
    await stage.addCast(['mateo']);
    await stage.openRoute('Nearby');
    await stage.longPress('Mateo');
    await stage.press(stage.t('people.block'));
  },
  blocked: async stage => {
    const {rin, aiko, mateo} = await stage.addCast(['aiko', 'mateo']);
    await rin.dispatch(updatePeer(aiko.id, {blocked: true}));
    await rin.dispatch(updatePeer(mateo.id, {blocked: true}));
    await stage.openRoute('BlockedPeers');
  },
  'blocked-empty': async stage => {
    await stage.addPhone();
    await stage.openRoute('BlockedPeers');
  },
  'safety-number': openSafetyNumber,
  'safety-number-verified': async stage => {
    await openSafetyNumber(stage);
    await stage.press(stage.t('safety.markVerified'));
  },
  'safety-number-mismatch': async stage => {
    const {rin, aiko, mateo} = await stage.addCast(['aiko', 'mateo']);
    await stage.openRoute('ScanSafetyNumber', {peerId: mateo.id});
    rin.fakes.views.scanCode(aiko.dispatch(getSafetyNumber(rin.id)).qrText);
  },
  'safety-number-foreign-code': async stage => {
    const {rin} = await openSafetyNumber(stage);
    await stage.press(stage.t('safety.scan'));
    rin.fakes.views.scanCode('A parcel label');
  },
};
