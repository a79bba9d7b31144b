import * as v from 'valibot';

import {defineCollection} from './defineCollection';

const OPTIONAL_ID_SCHEMA = v.nullable(v.string());

const PEER_SCHEMA = v.object({
  id: v.string(),
  name: v.string(),
  nameKey: v.string(),
  color: v.number(),
  publicKey: v.string(),
  channelId: OPTIONAL_ID_SCHEMA,
  lastSeen: v.number(),
  hops: v.number(),
  nextHopId: OPTIONAL_ID_SCHEMA,
  parentId: OPTIONAL_ID_SCHEMA,
  muted: v.boolean(),
  blocked: v.boolean(),
  verified: v.boolean(),
  isContact: v.boolean(),
  isDropOutAlertOn: v.boolean(),
  alertedLastSeen: v.nullable(v.number()),
  lastLocation: v.nullable(
    v.object({
      lat: v.number(),
      lon: v.number(),
      accuracyM: v.nullish(v.number(), null),
      measuredAtMs: v.number(),
    }),
  ),
  sameNamePeerId: OPTIONAL_ID_SCHEMA,
  replacedById: OPTIONAL_ID_SCHEMA,
});

const PEERS = defineCollection('peer', PEER_SCHEMA);

export const readPeers = async database =>
  (await PEERS.readEntries(database))
    .filter(([, peer]) => peer)
    .map(([, peer]) => ({...peer, isReachable: false}));

/** Writes `peers`, and the list of all ids if `allIds` is given. */
export const writePeers = (database, peers, allIds) =>
  database.write({
    ...Object.fromEntries(peers.map(peer => [PEERS.getKey(peer.id), peer])),
    ...(allIds && {[PEERS.idsKey]: allIds}),
  });

export const removePeer = (database, id) => database.remove([PEERS.getKey(id)]);
