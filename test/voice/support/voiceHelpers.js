import {BROADCAST_ID, PacketType} from '../../../src/mesh/packetTypes';
import {restorePremium} from '../../../src/redux/premiumThunks';
import {updateSettings} from '../../../src/redux/settingsThunks';
import {
  selectTalkTarget,
  startTalking,
  stopTalking,
} from '../../../src/redux/voiceThunks';
import {startInterval} from '../../../src/utils/time';
import {encodeAudio, VoiceSubtype} from '../../../src/voice/voicePackets';
import {createChain, createTestNetwork} from '../../support/createTestNetwork';
import {canReach} from '../../support/reachability';

export const SETTLE_MS = 1500;
const RING_RADIUS_M = 40;
const PACKET_INTERVAL_MS = 60;

export const getVoice = phone => phone.getState().voice;

export const getSpeakerId = phone =>
  getVoice(phone).incoming?.speakerId ?? null;

export const getNoticeKey = phone => phone.getState().app.notice?.key;

export const pressTalk = (phone, recipient) => {
  phone.dispatch(selectTalkTarget(recipient?.id ?? null));
  return phone.dispatch(startTalking());
};

export const releaseTalk = phone => phone.dispatch(stopTalking());

/** Holds the button for `durationMs`, then waits until all has been played. */
export const talkFor = async (network, phone, durationMs, recipient) => {
  await pressTalk(phone, recipient);
  await network.advanceTime(durationMs);
  releaseTalk(phone);
  await network.advanceTime(SETTLE_MS);
};

export const getHeardFrames = (listener, speaker) =>
  listener.fakes.player
    .getPlayedFrames()
    .filter(({encoderId}) => encoderId === speaker.fakes.opus.encoderId);

/** Returns an array that collects every frame that `phone` sends from now on. */
export const collectSentFrames = phone => {
  const sentFrames = [];
  phone.runtime.context.voice.on('audio', ({speakerId}, {frames}) => {
    if (speakerId === phone.id) {
      sentFrames.push(...frames);
    }
  });
  return sentFrames;
};

/** Returns an array that collects the stream packets that reach `phone`. */
export const collectArrivals = phone => {
  const packets = [];
  phone.runtime.context.mesh.on('streamPacket', ({packet}) =>
    packets.push(packet),
  );
  return packets;
};

export const createNamedChain = (phoneCount, options) =>
  createChain(
    Array.from({length: phoneCount}, (_, index) => `P${index}`),
    options,
  );

/** A pair whose first phone owns Premium and has `settings`. */
export const createPremiumPair = async settings => {
  const chain = await createChain([{name: 'A', premium: true}, 'B']);
  await chain.phones[0].dispatch(restorePremium());
  await chain.phones[0].dispatch(updateSettings(settings));
  return chain;
};

/** Six phones in a circle, each linked to its two neighbors. */
export const createRing = async options => {
  const network = createTestNetwork(options);
  for (let index = 0; index < 6; index++) {
    const angle = (index * Math.PI) / 3;
    await network.addPhone({
      name: `P${index}`,
      x: RING_RADIUS_M * Math.cos(angle),
      y: RING_RADIUS_M * Math.sin(angle),
    });
  }
  const {phones} = network;
  await network.waitUntil(() =>
    phones.every(
      phone =>
        phone.runtime.context.mesh.getLinkPeerIds().length === 2 &&
        phones.every(other => other === phone || canReach(phone, other)),
    ),
  );
  await network.advanceTime(5000);
  return {network, phones};
};

export const openAudioStream = phone =>
  phone.runtime.context.streams.openStream({
    type: PacketType.PTT,
    subtype: VoiceSubtype.AUDIO,
    dstId: BROADCAST_ID,
  });

export const createAudioPayload = firstFrameIndex =>
  encodeAudio({
    counter: 0,
    firstFrameIndex,
    frames: Array(3).fill(new Uint8Array(30)),
    levels: [200, 200, 200],
  });

/**
 * Makes `phone` talk forever with the winning counter, ignoring the floor. It
 * starts a new stream every `streamDurationMs`.
 */
export const startFaultyTalk = (phone, streamDurationMs) => {
  const packetsPerStream = streamDurationMs / PACKET_INTERVAL_MS;
  let packetCount = 0;
  let stream;
  startInterval(phone.fakes.clock, PACKET_INTERVAL_MS, () => {
    const index = packetCount++ % packetsPerStream;
    stream = index === 0 ? openAudioStream(phone) : stream;
    stream.send(createAudioPayload((index % 1000) * 3));
  });
};
