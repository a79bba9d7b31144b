import {Priority} from '../../src/mesh/packetTypes';
import {DAY_MS, MINUTE_MS} from '../../src/utils/time';
import {canReach} from '../support/reachability';
import {
  collectArrivals,
  createNamedChain,
  getHeardFrames,
  getSpeakerId,
  pressTalk,
  SETTLE_MS,
  talkFor,
} from './support/voiceHelpers';

const SAVE_MS = 2000;

/** A chain whose relay has captured a transmission that the listener heard. */
const captureTransmission = async () => {
  const {network, phones} = await createNamedChain(3);
  const [speaker, relay, listener] = phones;
  const arrivals = collectArrivals(relay);
  await talkFor(network, speaker, 1000);
  await network.advanceTime(SAVE_MS);
  const capturedPackets = [...arrivals];

  const restartPhone = async phone => {
    await phone.restart();
    await network.waitUntil(
      () =>
        canReach(speaker, listener) &&
        canReach(listener, speaker) &&
        canReach(phone, relay),
    );
  };

  /** Resolves to the number of frames that the listener played again. */
  const replayPackets = async () => {
    const heardCount = getHeardFrames(listener, speaker).length;
    for (const packet of capturedPackets) {
      relay.runtime.context.mesh.sendPacketToLink(listener.id, packet, {
        priority: Priority.VOICE,
      });
    }
    await network.advanceTime(SETTLE_MS);
    return getHeardFrames(listener, speaker).length - heardCount;
  };

  return {network, speaker, listener, restartPhone, replayPackets};
};

test('ignores a transmission that is replayed after the seen-id cache expired', async () => {
  const {network, replayPackets} = await captureTransmission();

  await network.advanceTime(11 * MINUTE_MS);

  expect(await replayPackets()).toBe(0);
});

test('ignores a transmission that is replayed after a restart', async () => {
  const {listener, restartPhone, replayPackets} = await captureTransmission();

  await restartPhone(listener);

  expect(await replayPackets()).toBe(0);
});

test('rejoins a running transmission after a restart', async () => {
  const {network, speaker, listener, restartPhone} =
    await captureTransmission();
  await pressTalk(speaker);
  await network.advanceTime(SAVE_MS);

  await restartPhone(listener);
  await network.advanceTime(1000);

  expect(getSpeakerId(listener)).toBe(speaker.id);
});

test('hears a speaker who restarted with the clock set back', async () => {
  const {network, speaker, listener, restartPhone} =
    await captureTransmission();
  speaker.fakes.clock.shiftWallClock(-DAY_MS);
  await restartPhone(speaker);

  await pressTalk(speaker);
  await network.advanceTime(1000);

  expect(getSpeakerId(listener)).toBe(speaker.id);
});
