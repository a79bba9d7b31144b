import {createExpiringMap} from '../utils/createExpiringMap';
import {MINUTE_MS} from '../utils/time';
import {createFloorSignals} from './createFloorSignals';
import {
  advanceCounter,
  findFirstClaim,
  isClaimAhead,
  isGroupClaim,
} from './floorRules';
import {FloorSignal} from './voicePackets';

export const REQUEST_INTERVAL_MS = 3000;
export const TURN_TIMEOUT_MS = 1500;
const SIGNAL_LIFETIME_MS = 2 * REQUEST_INTERVAL_MS + 1000;
const MAX_TURNS_AHEAD = 2;
const DEMOTION_MS = 10 * MINUTE_MS;
const MAX_PEER_COUNT = 128;

/**
 * What this phone knows about other phones' turns: who waits, who is busy with
 * someone else, and who is demoted. A demoted speaker broke the floor rules; it
 * is still heard, but anyone may talk over it.
 * @param isEngaged True while this phone is talking or hearing someone.
 */
export const createFloor = (parts, {isEngaged, onChange}) => {
  const {clock} = parts.services;
  const requests = createExpiringMap(clock, SIGNAL_LIFETIME_MS, MAX_PEER_COUNT);
  const busyPeers = createExpiringMap(
    clock,
    SIGNAL_LIFETIME_MS,
    MAX_PEER_COUNT,
  );
  const demotedPeers = createExpiringMap(clock, DEMOTION_MS, MAX_PEER_COUNT);
  let counter = 0;

  const refuseCaller = claim => {
    recordRequest(claim);
    sendSignal(FloorSignal.BUSY, {recipientId: claim.speakerId});
  };

  const recordRequest = ({speakerId, recipientId, counter: claimCounter}) => {
    const known = requests.get(speakerId);
    const request =
      known?.counter === claimCounter
        ? known
        : {speakerId, recipientId, counter: claimCounter, turnsAhead: []};
    requests.set(speakerId, request);
  };

  const handleRequest = claim => {
    counter = advanceCounter(counter, claim.counter);
    if (isGroupClaim(claim)) {
      recordRequest(claim);
    } else if (isEngaged()) {
      refuseCaller(claim);
    } else {
      sendSignal(FloorSignal.FREE, {recipientId: claim.speakerId});
    }
  };

  const removeRequest = claim => {
    if (requests.get(claim.speakerId)?.counter === claim.counter) {
      requests.delete(claim.speakerId);
    }
  };

  const handlersBySignal = {
    [FloorSignal.REQUEST]: handleRequest,
    [FloorSignal.CANCEL]: removeRequest,
    [FloorSignal.BUSY]: ({speakerId}) => busyPeers.set(speakerId, true),
    [FloorSignal.FREE]: ({speakerId}) => busyPeers.delete(speakerId),
  };

  const {sendSignal} = createFloorSignals(parts, (signal, claim) => {
    handlersBySignal[signal](claim);
    onChange();
  });

  const createClaim = recipientId => {
    counter = advanceCounter(counter, counter + 1);
    const speakerId = parts.identity.id;
    return {speakerId, recipientId, counter, turnsAhead: []};
  };

  const demoteSpeaker = speakerId => demotedPeers.set(speakerId, true);

  /** Demotes a speaker that keeps taking turns ahead of the waiting `claim`. */
  const countTurnAhead = (claim, {id, speakerId}) => {
    if (claim.turnsAhead.some(turn => turn.id === id)) {
      return;
    }
    claim.turnsAhead = [{id, speakerId}, ...claim.turnsAhead].slice(
      0,
      MAX_TURNS_AHEAD + 1,
    );
    const turns = claim.turnsAhead.filter(turn => turn.speakerId === speakerId);
    if (turns.length > MAX_TURNS_AHEAD) {
      demoteSpeaker(speakerId);
    }
  };

  const getRequestsFor = isGroup =>
    requests.listValues().filter(claim => isGroupClaim(claim) === isGroup);

  const recordHolder = transmission =>
    getRequestsFor(true)
      .filter(request => isClaimAhead(transmission, request))
      .forEach(request => countTurnAhead(request, transmission));

  // Counting starts once the request has spread, so that the listeners have
  // demoted a speaker before this phone talks over it.
  const recordBlocker = (ownClaim, transmission) => {
    if (clock.getMonotonicMs() - ownClaim.requestedAtMs >= TURN_TIMEOUT_MS) {
      countTurnAhead(ownClaim, transmission);
    }
  };

  const sendRequest = ownClaim => {
    ownClaim.requestedAtMs ??= clock.getMonotonicMs();
    sendSignal(FloorSignal.REQUEST, ownClaim);
  };

  const recordStart = transmission => {
    counter = advanceCounter(counter, transmission.counter);
  };

  const recordEnd = (transmission, {isYielded}) => {
    if (!isYielded) {
      removeRequest(transmission);
      busyPeers.delete(transmission.speakerId);
    }
  };

  /** Tells the first refused caller that this phone is free. */
  const inviteCaller = () => {
    const caller = findFirstClaim(getRequestsFor(false));
    if (caller) {
      requests.delete(caller.speakerId);
      sendSignal(FloorSignal.FREE, {recipientId: caller.speakerId});
    }
  };

  return {
    createClaim,
    sendRequest,
    cancelRequest: claim => sendSignal(FloorSignal.CANCEL, claim),
    recordStart,
    recordEnd,
    refuseCaller,
    inviteCaller,
    recordHolder,
    recordBlocker,
    demoteSpeaker,
    isDemoted: speakerId => demotedPeers.get(speakerId) === true,
    isBusy: peerId => busyPeers.get(peerId) === true,
    findRequestAhead: claim =>
      findFirstClaim(
        getRequestsFor(true).filter(request => isClaimAhead(request, claim)),
      ),
  };
};
