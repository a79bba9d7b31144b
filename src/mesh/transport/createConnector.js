import {MAX_LINK_COUNT} from '../packetTypes';
import {createDistantPairCache} from './createDistantPairCache';
import {createEndpointTable} from './createEndpointTable';
import {createSlotReleaser} from './createSlotReleaser';
import {
  assessEndpoint,
  compareCandidates,
  isNeeded,
  shouldAcceptLink,
  shouldRequestLink,
} from './linkPolicy';

const PLAN_DELAY_MS = 300;
const MAX_REQUEST_COUNT = 2;
// Anyone can replay an advertisement, connect, and then stall the handshake.
const MAX_HANDSHAKE_COUNT = 2;
const REQUEST_TIMEOUT_MS = 30000;
const STABLE_LINK_MS = 10000;
// After a link opens, its presence records show who is already reachable.
const PRESENCE_WAIT_MS = 1000;

/** Applies the link policy: requests, accepts and gives up links. */
export const createConnector = ({
  services: {clock, nearby, random},
  ownToken,
  endpointInfo,
  isPowerSaving,
  links,
  getTopology,
  isHeld,
}) => {
  const endpoints = createEndpointTable({clock, random, ownToken});
  const {getDistantPairs, getQuietAtMs} = createDistantPairCache(
    clock,
    getTopology,
  );
  const slotReleaser = createSlotReleaser({
    clock,
    random,
    links,
    getTopology,
    getDistantPairs,
    isHeld,
  });
  const requests = new Map();
  let plan = null;
  let isStopped = false;

  const schedulePlan = (dueAtMs = clock.getMonotonicMs() + PLAN_DELAY_MS) => {
    if (!isStopped && dueAtMs < (plan?.dueAtMs ?? Infinity)) {
      plan?.cancel();
      const delayMs = Math.ceil(dueAtMs - clock.getMonotonicMs());
      plan = {dueAtMs, cancel: clock.startTimer(delayMs, planLinks)};
    }
  };

  const hasReservedSlot = () =>
    slotReleaser.isSlotReserved() && links.listLinks().length < MAX_LINK_COUNT;

  const endRequest = token => {
    requests.get(token)?.release();
    requests.delete(token);
  };

  // A request ends when its connection is initiated, fails or times out.
  const requestLink = endpoint => {
    const failRequest = () => {
      if (requests.get(endpoint.token) === request) {
        endRequest(endpoint.token);
        endpoints.recordFailure(endpoint);
        schedulePlan();
      }
    };
    const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, failRequest);
    const releaseWakeLock = clock.acquireWakeLock();
    const request = {
      release: () => {
        cancelTimeout();
        releaseWakeLock();
      },
    };
    requests.set(endpoint.token, request);
    nearby
      .requestConnection(endpoint.endpointId, endpointInfo, {
        isLowPower: isPowerSaving,
      })
      .catch(failRequest);
  };

  const listCandidates = nowMs => {
    const linkedTokens = links.listLinks().map(link => link.token);
    const isWaitingForQuiet = nowMs < getQuietAtMs() && !hasReservedSlot();
    const distantPairs = isWaitingForQuiet ? [] : getDistantPairs();
    const candidates = [];
    for (const endpoint of endpoints.listEndpoints()) {
      if (
        !linkedTokens.includes(endpoint.token) &&
        !requests.has(endpoint.token)
      ) {
        const candidate = {
          endpoint,
          ...assessEndpoint(getTopology(), distantPairs, endpoint.token),
        };
        if (candidate.distance < Infinity) {
          endpoint.joinedAtMs = nowMs;
        }
        candidates.push(candidate);
      }
    }
    return candidates.sort(compareCandidates);
  };

  // Links that are merely useful open one at a time, and not during talk.
  const canRequestLink = candidate =>
    (isNeeded(candidate)
      ? requests.size < MAX_REQUEST_COUNT
      : requests.size === 0 && !isHeld()) &&
    shouldRequestLink(candidate, {
      linkCount: links.listLinks().length + requests.size,
      isSlotReserved: hasReservedSlot(),
    });

  const planLinks = () => {
    plan = null;
    const nowMs = clock.getMonotonicMs();
    const openLinks = links.listOpenLinks();
    const readyAtMs = Math.max(
      ...openLinks.map(link => link.openedAtMs + PRESENCE_WAIT_MS),
    );
    if (nowMs < readyAtMs) {
      schedulePlan(readyAtMs);
      return;
    }
    const candidates = listCandidates(nowMs);
    for (const candidate of candidates) {
      if (canRequestLink(candidate)) {
        const {endpoint} = candidate;
        if (endpoint.retryAtMs <= nowMs) {
          requestLink(endpoint);
        } else {
          schedulePlan(endpoint.retryAtMs);
        }
      }
    }
    if (nowMs < getQuietAtMs()) {
      schedulePlan(getQuietAtMs());
    }
    const isFull = openLinks.length >= MAX_LINK_COUNT;
    schedulePlan(slotReleaser.updateCandidates(isFull ? candidates : []));
  };

  const canAcceptConnection = (isIncoming, token) => {
    const linkCount = links.listLinks().length;
    if (!isIncoming) {
      return linkCount < MAX_LINK_COUNT;
    }
    const handshakeCount = linkCount - links.listOpenLinks().length;
    const isSlotReserved = hasReservedSlot();
    return (
      handshakeCount < MAX_HANDSHAKE_COUNT &&
      shouldAcceptLink(
        assessEndpoint(getTopology(), getDistantPairs(), token),
        {linkCount, isSlotReserved},
      )
    );
  };

  /** Answers `connectionInitiated`. `token` is null for a foreign advertiser. */
  const answerConnection = (connection, token) => {
    links.removeLink(connection.endpointId);
    endRequest(token);
    if (token !== null && canAcceptConnection(connection.isIncoming, token)) {
      links.acceptConnection(connection, token);
    } else {
      links.rejectConnection(connection.endpointId);
    }
    schedulePlan();
  };

  const recordClosedLink = link => {
    const wasStable =
      link.peerId !== null &&
      clock.getMonotonicMs() - link.openedAtMs >= STABLE_LINK_MS;
    endpoints.recordClosedLink(link, wasStable);
    schedulePlan();
  };

  const recordSighting = sighting => {
    endpoints.recordSighting(sighting);
    schedulePlan();
  };

  const stop = () => {
    isStopped = true;
    plan?.cancel();
    [...requests.keys()].forEach(endRequest);
  };

  return {
    answerConnection,
    recordSighting,
    recordLoss: endpoints.recordLoss,
    recordClosedLink,
    schedulePlan,
    stop,
  };
};
