import {createNanoEvents} from 'nanoevents';

import {readPeers, removePeer, writePeers} from '../storage/peerStorage';
import {decodeHex, encodeHex} from '../utils/bytes';
import {
  createPeer,
  findEvictablePeer,
  findSameNamePeer,
  getNameKey,
  MAX_PEER_COUNT,
} from './peerRules';

const MAX_PEERS_PER_WRITE = 400;

const pickFields = (peer, changes) =>
  Object.fromEntries(Object.keys(changes).map(name => [name, peer[name]]));

const hasChanges = (peer, changes) =>
  Object.entries(changes).some(([name, value]) => peer[name] !== value);

/**
 * Everyone this phone has met. Events: `changed(peers)`, `removed(peerId)`,
 * `blocked(peerId)` and `unblocked(peerId)`.
 * @param session `{getChannel, hasConversation}`
 */
export const createPeerDirectory = async (context, session) => {
  const {services, database, logger} = context;
  const {clock} = services;
  const logError = logger.logErrorIn('peers');
  const events = createNanoEvents();
  const peers = new Map(
    (await readPeers(database)).map(peer => [peer.id, peer]),
  );
  // Peers whose records lag, also after a failed write.
  const unsavedIds = new Set();
  let isIdListUnsaved = false;

  const listPeers = () => [...peers.values()];

  const savePeers = async () => {
    while (unsavedIds.size > 0) {
      const ids = [...unsavedIds].slice(0, MAX_PEERS_PER_WRITE);
      const allIds = isIdListUnsaved ? [...peers.keys()] : null;
      ids.forEach(id => unsavedIds.delete(id));
      isIdListUnsaved = false;
      try {
        const records = ids.flatMap(id => peers.get(id) ?? []);
        await writePeers(database, records, allIds);
      } catch (error) {
        ids.forEach(id => unsavedIds.add(id));
        isIdListUnsaved = true;
        throw error;
      }
    }
  };

  const putPeer = (peer, {shouldSave}) => {
    isIdListUnsaved ||= !peers.has(peer.id);
    peers.set(peer.id, peer);
    if (shouldSave) {
      unsavedIds.add(peer.id);
    }
    return peer;
  };

  const evictPeer = () => {
    const peer = findEvictablePeer(listPeers(), session.hasConversation);
    if (peer) {
      peers.delete(peer.id);
      removePeer(database, peer.id).catch(logError);
      events.emit('removed', peer.id);
    }
  };

  /** Returns the known or new peer of `observation`, under its current name. */
  const resolvePeer = ({id, name, color, publicKey}) => {
    const known = peers.get(id);
    if (!known && peers.size >= MAX_PEER_COUNT) {
      evictPeer();
    }
    const peer = known
      ? {...known, name, nameKey: getNameKey(name), color}
      : createPeer({id, name, color, publicKey: encodeHex(publicKey)});
    return known?.name === name
      ? peer
      : {
          ...peer,
          sameNamePeerId: findSameNamePeer(listPeers(), peer)?.id ?? null,
        };
  };

  const getSeenFields = (ageMs = 0) => ({
    lastSeen: clock.getWallClockMs() - Math.round(ageMs),
    channelId: session.getChannel().id,
  });

  const applyObservation = observation => {
    const {id, name, color, hops, nextHopId, parentId} = observation;
    const known = peers.get(id);
    const identity = {name, color, isReachable: true};
    const route = {hops, nextHopId, parentId};
    const shouldSave = !known || hasChanges(known, identity);
    if (!shouldSave && !hasChanges(known, route)) {
      return [];
    }
    return putPeer(
      {...resolvePeer(observation), ...identity, ...route, ...getSeenFields()},
      {shouldSave},
    );
  };

  /** Takes the complete list of peers that the mesh can reach now. */
  const setReachablePeers = observations => {
    const reachableIds = new Set(
      observations.map(observation => observation.id),
    );
    const lastSeen = clock.getWallClockMs();
    const changedPeers = listPeers()
      .filter(peer => peer.isReachable && !reachableIds.has(peer.id))
      .map(peer =>
        putPeer({...peer, isReachable: false, lastSeen}, {shouldSave: true}),
      )
      .concat(observations.flatMap(applyObservation));
    if (changedPeers.length > 0) {
      events.emit('changed', changedPeers);
      savePeers().catch(logError);
    }
  };

  /** Keeps `lastSeen` close to the truth if the process is killed. */
  const refreshLastSeen = () => {
    const lastSeen = clock.getWallClockMs();
    listPeers()
      .filter(peer => peer.isReachable)
      .forEach(peer => putPeer({...peer, lastSeen}, {shouldSave: true}));
    savePeers().catch(logError);
  };

  /**
   * Adds the unknown source of a packet made `ageMs` ago, and resolves once it
   * is stored. A packet may be old, so only presence changes a known peer.
   */
  const recordPeer = async ({ageMs = 0, ...observation}) => {
    if (!peers.has(observation.id)) {
      const peer = {...resolvePeer(observation), ...getSeenFields(ageMs)};
      events.emit('changed', [putPeer(peer, {shouldSave: true})]);
    }
    await savePeers();
  };

  const applyChanges = (id, changes) => {
    const wasBlocked = peers.get(id).blocked;
    const peer = putPeer({...peers.get(id), ...changes}, {shouldSave: true});
    events.emit('changed', [peer]);
    if (peer.blocked !== wasBlocked) {
      events.emit(peer.blocked ? 'blocked' : 'unblocked', id);
    }
  };

  /** Applies `changes` at once, and takes them back if they cannot be saved. */
  const updatePeer = async (id, changes) => {
    if (!peers.has(id)) {
      throw new RangeError(`id must be a known peer, received ${id}`);
    }
    const previousFields = pickFields(peers.get(id), changes);
    applyChanges(id, changes);
    try {
      await savePeers();
    } catch (error) {
      applyChanges(id, previousFields);
      throw error;
    }
  };

  const recordLocation = (id, {lat, lon, accuracyM = null, measuredAtMs}) => {
    const heldAtMs = peers.get(id)?.lastLocation?.measuredAtMs;
    // A time in the future is left over from before this clock was corrected.
    const isHeldNewer =
      heldAtMs > measuredAtMs && heldAtMs <= clock.getWallClockMs();
    if (peers.has(id) && !isHeldNewer) {
      applyChanges(id, {lastLocation: {lat, lon, accuracyM, measuredAtMs}});
      savePeers().catch(logError);
    }
  };

  /** Forgets each last location for which `isMatch(location, peerId)` holds. */
  const clearLocations = isMatch => {
    listPeers()
      .filter(({id, lastLocation}) => lastLocation && isMatch(lastLocation, id))
      .forEach(({id}) => applyChanges(id, {lastLocation: null}));
    savePeers().catch(logError);
  };

  /** Records that `newId` is the person of `oldId`, with a new key. */
  const replacePeer = (oldId, newId) => {
    const {muted, blocked, isContact, isDropOutAlertOn} = peers.get(oldId);
    const newPeer = peers.get(newId);
    applyChanges(oldId, {
      replacedById: newId,
      verified: false,
      isDropOutAlertOn: false,
    });
    applyChanges(newId, {
      sameNamePeerId: null,
      muted: muted || newPeer.muted,
      blocked: blocked || newPeer.blocked,
      isContact: isContact || newPeer.isContact,
      isDropOutAlertOn: isDropOutAlertOn || newPeer.isDropOutAlertOn,
    });
    return savePeers();
  };

  return {
    on: events.on.bind(events),
    clearLocations,
    getPeer: id => peers.get(id) ?? null,
    getPublicKey: id =>
      peers.has(id) ? decodeHex(peers.get(id).publicKey) : null,
    isBlocked: id => peers.get(id)?.blocked ?? false,
    listPeers,
    recordLocation,
    recordPeer,
    refreshLastSeen,
    replacePeer,
    setReachablePeers,
    updatePeer,
  };
};
