import {createRateLimiter} from '../mesh/createRateLimiter';
import {PacketType, Priority} from '../mesh/packetTypes';
import {createUuid} from '../utils/createUuid';
import {decodeJson} from '../utils/json';
import {DAY_MS, MINUTE_MS} from '../utils/time';
import {createClockStepMeter} from './createClockStepMeter';
import {createGuardedEvents} from './createGuardedEvents';
import {createSosPacket} from './createSosPacket';
import {
  addReceiver,
  isReceiverOutOfSync,
  isUrgentFix,
  shiftOwnTimes,
} from './senderRules';
import {
  createSosPayload,
  REPLY_PAYLOAD_SCHEMA,
  SOS_REPLY_SUBTYPE,
} from './sosPayloads';
import {trackPosition} from './trackPosition';
import {getNextVersion, getVersionAbove} from './versions';

const UPDATE_INTERVAL_MS = MINUTE_MS;
const END_ANNOUNCEMENT_MS = DAY_MS;
const RESEND_RATE = {burstCount: 3, countPerSecond: 1 / 60};

/**
 * This phone's SOS. Events: `started(own)`, `changed(own)` and
 * `replied(receiver, previous)`.
 * @param getSenderDetails Returns `{name, color, batteryLevel}`.
 */
export const createSosSender = (
  {services: {clock, random}, logger, mesh, packetStore},
  {storedSos, positionFeed, getSenderDetails},
) => {
  const events = createGuardedEvents(logger);
  const takeResendToken = createRateLimiter(clock, RESEND_RATE);
  const measureClockStep = createClockStepMeter(
    clock,
    storedSos?.updatedAtMs ?? 0,
  );
  let own = storedSos;
  let sentLiveFix = null;
  let hasLiveFix = false;
  let cancelUpdate = null;
  let stopTracking = null;

  // Ages are sent, so they must not jump when the wall clock is set.
  const followClock = () => {
    const stepMs = measureClockStep();
    if (own && stepMs !== 0) {
      own = shiftOwnTimes(own, stepMs);
    }
  };

  const updateOwn = changes => {
    followClock();
    own = {...own, ...changes, updatedAtMs: clock.getWallClockMs()};
    events.emit('changed', own);
  };

  // Sending starts before storing, and neither depends on the other.
  const sendState = async () => {
    const sos = createSosPayload(
      own,
      getSenderDetails(),
      clock.getWallClockMs(),
    );
    const packet = createSosPacket(mesh, own.version, sos);
    await Promise.all([
      mesh.sendPacket(packet, {priority: Priority.SOS}),
      packetStore.addPacket(packet),
    ]);
  };

  const publishState = () => {
    cancelUpdate?.();
    sentLiveFix = hasLiveFix ? own.fix : null;
    if (!mesh.isOnline()) {
      return;
    }
    // A repeated end keeps its version, so it cannot end a later SOS that a
    // restart on a full disk has lost.
    if (own.isActive) {
      updateOwn({version: getNextVersion(own.version, clock.getWallClockMs())});
      cancelUpdate = clock.startTimer(UPDATE_INTERVAL_MS, publishState);
    }
    sendState().catch(logger.logErrorIn('sos'));
  };

  const handleFix = (fix, isLive) => {
    followClock();
    const isNewer = !own.fix || fix.measuredAtMs > own.fix.measuredAtMs;
    if (fix === own.fix || !(isLive || isNewer)) {
      return;
    }
    hasLiveFix = isLive;
    if (isUrgentFix(fix, sentLiveFix)) {
      updateOwn({fix});
      publishState();
    } else {
      // It is shown and stored with the update that carries it.
      own = {...own, fix};
    }
  };

  const startTracking = () => {
    stopTracking = trackPosition(clock, positionFeed, handleFix);
  };

  const startSos = () => {
    if (own?.isActive) {
      return;
    }
    const {fix, isLive} = positionFeed.getSnapshot();
    hasLiveFix = isLive;
    updateOwn({
      sosId: createUuid(random),
      isActive: true,
      version: own?.version ?? 0,
      startedAtMs: clock.getWallClockMs(),
      endedAtMs: null,
      fix,
      receivers: [],
    });
    publishState();
    startTracking();
    events.emit('started', own);
  };

  const endSos = () => {
    if (!own?.isActive) {
      return;
    }
    stopTracking();
    const nowMs = clock.getWallClockMs();
    updateOwn({
      isActive: false,
      version: getNextVersion(own.version, nowMs),
      endedAtMs: nowMs,
      fix: null,
      receivers: [],
    });
    publishState();
  };

  // The end is repeated too: the SOS may have been sent on another channel.
  const hasStateToAnnounce = () =>
    own !== null &&
    (own.isActive ||
      clock.getWallClockMs() - own.endedAtMs < END_ANNOUNCEMENT_MS);

  const recordReceiver = (packet, {name, color, isOnWay}) => {
    const version = packet.storage?.version ?? 0;
    const receiver = {id: packet.srcId, name, color, isOnWay, version};
    const previous = own.receivers.find(({id}) => id === receiver.id);
    const receivers = addReceiver(own.receivers, receiver);
    if (receivers !== own.receivers) {
      updateOwn({receivers});
      events.emit('replied', receiver, previous);
    }
  };

  const handleReply = ({packet, payload}) => {
    const reply = decodeJson(REPLY_PAYLOAD_SCHEMA, payload);
    if (!own || !reply) {
      return;
    }
    if (own.isActive && reply.sosId === own.sosId) {
      recordReceiver(packet, reply);
    }
    if (isReceiverOutOfSync(own, reply) && takeResendToken('all')) {
      updateOwn({version: getVersionAbove(own.version, reply.sosVersion)});
      publishState();
    }
  };

  mesh.onPacket(PacketType.ACK, SOS_REPLY_SUBTYPE, handleReply);
  mesh.on('started', () => {
    if (hasStateToAnnounce()) {
      publishState();
    }
  });
  if (own?.isActive) {
    startTracking();
  }

  return {startSos, endSos, on: events.on};
};
