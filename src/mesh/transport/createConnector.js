import {MAX_LINK_COUNT} from '../packetTypes';
import {createDistantPairCache} from './createDistantPairCache';
import {createEndpointTable} from './createEndpointTable';
import {createLinkRequests} from './createLinkRequests';
import {createSlotReleaser} from './createSlotReleaser';
import {
  assessEndpoint,
  compareCandidates,
  isFullFor,
  isNeeded,
  shouldAcceptLink,
  shouldRequestLink,
} from './linkPolicy';

const PLAN_DELAY_MS = 300;
const MAX_REQUEST_COUNT = 2;
// Anyone can replay an advertisement, connect, and then stall the handshake.
const MAX_HANDSHAKE_COUNT = 2;
const STABLE_LINK_MS = 10000;
// After a link opens, its presence records show who is already reachable.
const PRESENCE_WAIT_MS = 1000;

/** Applies the link policy: requests, accepts and gives up links. */
export const createConnector = options => {
  const {services, ownToken, links, getTopology, isHeld} = options;
  const {clock, random} = services;
  const endpoints = createEndpointTable({clock, random, ownToken});
  const {getDistantPairs, getStableAtMs} = createDistantPairCache(
    clock,
    getTopology,
  );
  const {updateCandidates, getOptionalLinkLimit} = createSlotReleaser({
    clock,
    random,
    links,
    getTopology,
    getDistantPairs,
    isHeld,
    onRelease: endpoints.clearFailures,
  });
  const requests = createLinkRequests({
    ...options,
    onFailure: endpoint => {
      endpoints.recordFailedRequest(endpoint, {
        hasLinks: links.listOpenLinks().length > 0,
      });
      schedulePlan();
    },
  });
  let plan = null;
  let isStopped = false;

  const schedulePlan = (dueAtMs = clock.getMonotonicMs() + PLAN_DELAY_MS) => {
    if (!isStopped && dueAtMs < (plan?.dueAtMs ?? Infinity)) {
      plan?.cancel();
      const delayMs = Math.ceil(dueAtMs - clock.getMonotonicMs());
      plan = {dueAtMs, cancel: clock.startTimer(delayMs, planLinks)};
    }
  };

  // A released slot is used at once, without waiting for a stable topology.
  const getActionablePairs = nowMs => {
    const linkLimit = getOptionalLinkLimit();
    const hasReleasedSlot =
      linkLimit < MAX_LINK_COUNT && links.listLinks().length <= linkLimit;
    if (nowMs >= getStableAtMs() || hasReleasedSlot) {
      return getDistantPairs();
    }
    schedulePlan(getStableAtMs());
    return [];
  };

  const listCandidates = nowMs => {
    const currentLinks = links.listLinks();
    const isLinked = ({token, endpointId}) =>
      currentLinks.some(
        link => link.token === token || link.endpointId === endpointId,
      );
    const unlinked = endpoints
      .listEndpoints()
      .filter(endpoint => !isLinked(endpoint));
    const distantPairs = unlinked.length > 0 ? getActionablePairs(nowMs) : [];
    return unlinked
      .map(endpoint => ({
        endpoint,
        ...assessEndpoint(getTopology(), distantPairs, endpoint.token),
      }))
      .sort(compareCandidates);
  };

  // Links that are merely useful open one at a time, and not during talk.
  const canRequestLink = candidate => {
    const pendingCount = requests.getPendingCount();
    return (
      !requests.isPending(candidate.endpoint.endpointId) &&
      (isNeeded(candidate)
        ? pendingCount < MAX_REQUEST_COUNT
        : pendingCount === 0 && !isHeld()) &&
      shouldRequestLink(candidate, {
        linkCount: links.listLinks().length + pendingCount,
        optionalLinkLimit: getOptionalLinkLimit(),
      })
    );
  };

  const considerCandidate = (candidate, nowMs) => {
    const {endpoint, peerId} = candidate;
    if (peerId !== null) {
      endpoint.joinedAtMs = nowMs;
    }
    if (!canRequestLink(candidate)) {
      return;
    }
    if (endpoint.retryAtMs <= nowMs) {
      requests.requestLink(endpoint);
    } else {
      schedulePlan(endpoint.retryAtMs);
    }
  };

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
    candidates.forEach(candidate => considerCandidate(candidate, nowMs));
    const excluded = candidates.filter(candidate =>
      isFullFor(candidate, openLinks.length),
    );
    schedulePlan(updateCandidates(excluded));
  };

  const canAcceptConnection = (isIncoming, token) => {
    const linkCount = links.listLinks().length;
    if (!isIncoming) {
      return linkCount < MAX_LINK_COUNT;
    }
    const handshakeCount = linkCount - links.listOpenLinks().length;
    return (
      handshakeCount < MAX_HANDSHAKE_COUNT &&
      shouldAcceptLink(
        assessEndpoint(getTopology(), getDistantPairs(), token),
        {
          linkCount,
          optionalLinkLimit: getOptionalLinkLimit(),
        },
      )
    );
  };

  /** Answers `connectionInitiated`. `token` is null for a foreign advertiser. */
  const answerConnection = (connection, token) => {
    const {endpointId} = connection;
    links.removeLink(endpointId);
    requests.endRequest(endpointId);
    endpoints.removeOldTokens({endpointId, token});
    if (token !== null && canAcceptConnection(connection.isIncoming, token)) {
      links.acceptConnection(connection, token);
    } else {
      links.rejectConnection(endpointId);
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

  const recordDiscovery = discovery => {
    endpoints.recordDiscovery(discovery);
    schedulePlan();
  };

  const stopConnecting = () => {
    isStopped = true;
    plan?.cancel();
    requests.endAllRequests();
  };

  return {
    answerConnection,
    recordDiscovery,
    recordLoss: endpoints.recordLoss,
    recordClosedLink,
    schedulePlan,
    stopConnecting,
  };
};
