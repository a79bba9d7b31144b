import {
  createEntityAdapter,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';

import {getNameKey} from '../messaging/peerRules';

const ID_SUFFIX_LENGTH = 4;

// `localeCompare` may build a collator for each comparison.
const NAME_COLLATOR = new Intl.Collator();

const peersAdapter = createEntityAdapter();

const peersSlice = createSlice({
  name: 'peers',
  initialState: peersAdapter.getInitialState(),
  reducers: {
    peersChanged: peersAdapter.setMany,
    peersRemoved: peersAdapter.removeMany,
  },
});

export const {peersChanged, peersRemoved} = peersSlice.actions;

export const {selectById: selectPeerById, selectAll: selectAllPeers} =
  peersAdapter.getSelectors(state => state.peers);

const compareNearbyPeers = (first, second) =>
  second.isReachable - first.isReachable ||
  (first.isReachable
    ? first.hops - second.hops
    : second.lastSeen - first.lastSeen) ||
  NAME_COLLATOR.compare(first.name, second.name);

/** Unblocked peers with a route, by hops and then by name. */
export const selectReachablePeers = createSelector([selectAllPeers], peers =>
  peers
    .filter(peer => peer.isReachable && !peer.blocked)
    .sort(compareNearbyPeers),
);

export const selectReachableCount = createSelector(
  [selectAllPeers],
  peers => peers.filter(peer => peer.isReachable && !peer.blocked).length,
);

/** The reachable peers, then those last seen on this channel, latest first. */
export const selectNearbyPeers = createSelector(
  [selectAllPeers, state => state.connection.channel.id],
  (peers, channelId) =>
    peers
      .filter(
        peer =>
          !peer.blocked &&
          (peer.isReachable ||
            (peer.channelId === channelId && !peer.replacedById)),
      )
      .sort(compareNearbyPeers),
);

export const selectBlockedPeers = createSelector([selectAllPeers], peers =>
  peers.filter(peer => peer.blocked),
);

const formatIdSuffix = id => `#${id.slice(0, ID_SUFFIX_LENGTH)}`;

const selectLabelsById = createSelector(
  [selectAllPeers, state => state.profile.name],
  (peers, ownName) => {
    const nameKeys = peers.map(peer => getNameKey(peer.name));
    const nameCounts = new Map([[getNameKey(ownName), 1]]);
    nameKeys
      .filter((nameKey, index) => !peers[index].replacedById)
      .forEach(nameKey =>
        nameCounts.set(nameKey, (nameCounts.get(nameKey) ?? 0) + 1),
      );
    return new Map(
      peers.map(({id, name}, index) => [
        id,
        nameCounts.get(nameKeys[index]) > 1
          ? `${name} ${formatIdSuffix(id)}`
          : name,
      ]),
    );
  },
);

/**
 * The name of a peer or of the user. A peer's gets an id suffix if someone else
 * has the same name; an unknown id gives only the suffix.
 */
export const selectPeerLabel = (state, peerId) =>
  peerId === state.profile.id
    ? state.profile.name
    : selectLabelsById(state).get(peerId) ?? formatIdSuffix(peerId ?? '');

const selectKeyChangesById = createSelector([selectAllPeers], peers => {
  const knownIds = new Set(peers.map(peer => peer.id));
  return new Map(
    peers
      .filter(peer => !peer.blocked && knownIds.has(peer.sameNamePeerId))
      .flatMap(peer => {
        const keyChange = {oldPeerId: peer.sameNamePeerId, newPeerId: peer.id};
        return [
          [keyChange.oldPeerId, keyChange],
          [keyChange.newPeerId, keyChange],
        ];
      }),
  );
});

/** The unanswered `{oldPeerId, newPeerId}` that involves `peerId`, or null. */
export const selectKeyChange = (state, peerId) =>
  selectKeyChangesById(state).get(peerId) ?? null;

export default peersSlice.reducer;
