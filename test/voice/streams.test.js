import {summarizePlayout} from '../../dev/simulator/actions/transmitVoice';
import {PacketType} from '../../src/mesh/packetTypes';
import {updatePeer} from '../../src/redux/peerThunks';
import {OUT_OF_RANGE_M} from '../support/reachability';
import {
  collectArrivals,
  collectSentFrames,
  createAudioPayload,
  createNamedChain,
  createRing,
  getHeardFrames,
  getVoice,
  openAudioStream,
  pressTalk,
  releaseTalk,
  SETTLE_MS,
  talkFor,
} from './support/voiceHelpers';

const getMesh = phone => phone.runtime.context.mesh;

const talkDuringRelayLoss = async isDirect => {
  const {network, phones} = await createRing();
  const [speaker, relay, listener] = phones;
  const sentFrames = collectSentFrames(speaker);
  await pressTalk(speaker, isDirect ? listener : null);
  await network.advanceTime(2000);
  relay.moveTo(OUT_OF_RANGE_M, 0);
  await network.advanceTime(3000);
  releaseTalk(speaker);
  await network.advanceTime(SETTLE_MS);
  const heardFrames = getHeardFrames(listener, speaker);
  return {sentFrames, ...summarizePlayout(heardFrames, 0)};
};

test('prunes a group stream until each phone gets one copy', async () => {
  const {network, phones} = await createRing();
  await pressTalk(phones[0]);
  await network.advanceTime(1000);
  const arrivals = phones.map(collectArrivals);

  await network.advanceTime(1000);

  for (const packets of arrivals.slice(1)) {
    const numbers = packets.map(({stream}) => stream.sequenceNumber);
    expect(numbers.length).toBeGreaterThan(10);
    expect(numbers).toEqual([...new Set(numbers)]);
  }
});

test('keeps a direct stream on its route', async () => {
  const {network, phones} = await createRing();
  const offPathArrivals = collectArrivals(phones[5]);

  await talkFor(network, phones[0], 3000, phones[2]);

  expect(offPathArrivals).toEqual([]);
});

test.each([
  ['group', false, 600],
  ['direct', true, 1000],
])(
  'repairs a %s stream around a vanished relay without losing audio',
  async (title, isDirect, maxGapMs) => {
    const playout = await talkDuringRelayLoss(isDirect);

    expect(playout.playedFrameCount).toBe(playout.sentFrames.length);
    expect(playout.longestGapMs).toBeLessThanOrEqual(maxGapMs);
  },
);

test('takes a direct stream around a relay that blocks the speaker', async () => {
  const {network, phones} = await createRing();
  const [speaker, relay, listener] = phones;
  await relay.dispatch(updatePeer(speaker.id, {blocked: true}));
  const sentFrames = collectSentFrames(speaker);

  await talkFor(network, speaker, 2000, listener);

  expect(getHeardFrames(listener, speaker)).toHaveLength(sentFrames.length);
});

test('plays a packet although a forged copy of it arrived first', async () => {
  const {network, phones} = await createNamedChain(2);
  const [speaker, listener] = phones;
  const packet = getMesh(speaker).createPacket({
    type: PacketType.PTT,
    dstId: '*',
    payload: createAudioPayload(0),
    stream: {id: 'ab'.repeat(12), sequenceNumber: 0},
  });
  const forgery = {...packet, payload: packet.payload.map(byte => ~byte)};

  for (const copy of [forgery, packet]) {
    getMesh(speaker).sendPacketToLink(listener.id, copy, {priority: 2});
  }
  await network.advanceTime(500);

  expect(listener.fakes.player.getPlayedFrames()).toHaveLength(3);
});

test('relays only a share of a source that sends voice too fast', async () => {
  const {network, phones} = await createNamedChain(3);
  const arrivals = collectArrivals(phones[2]);
  const stream = openAudioStream(phones[0]);

  for (let index = 0; index < 400; index++) {
    stream.send(createAudioPayload(index * 3));
  }
  await network.advanceTime(5000);

  expect(arrivals.length).toBeGreaterThan(0);
  expect(arrivals.length).toBeLessThan(200);
});

test('drops a stream packet whose audio is malformed', async () => {
  const {network, phones} = await createNamedChain(2);

  await Promise.all([
    openAudioStream(phones[0]).send(new Uint8Array(9).fill(255)),
    network.advanceTime(500),
  ]);

  expect(getVoice(phones[1]).incoming).toBeNull();
  expect(phones[1].loggedErrors).toEqual([]);
});
