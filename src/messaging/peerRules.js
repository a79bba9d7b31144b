import {foldText} from './textRules';

export const MAX_PEER_COUNT = 1000;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060-\u2064\ufeff]/g;

/** Returns the same string for names that look alike. */
export const getNameKey = name =>
  foldText(name.replace(INVISIBLE_CHARACTERS, ''));

export const createPeer = ({id, name, color, publicKey}) => ({
  id,
  name,
  nameKey: getNameKey(name),
  color,
  publicKey,
  channelId: null,
  lastSeen: 0,
  hops: 0,
  isReachable: false,
  nextHopId: null,
  parentId: null,
  muted: false,
  blocked: false,
  verified: false,
  isContact: false,
  isDropOutAlertOn: false,
  alertedLastSeen: null,
  lastLocation: null,
  sameNamePeerId: null,
  replacedById: null,
});

/** Returns true if the user has written to `peer` or has verified them. */
export const isTrustedPeer = peer => peer.isContact || peer.verified;

const hasUserData = peer =>
  isTrustedPeer(peer) || peer.blocked || peer.muted || peer.isDropOutAlertOn;

/** Returns the known peer whom `peer` may be with a new key, or undefined. */
export const findSameNamePeer = (peers, {id, nameKey}) =>
  peers
    .filter(
      other =>
        other.nameKey === nameKey && other.id !== id && !other.replacedById,
    )
    .sort(
      (first, second) =>
        second.verified - first.verified ||
        second.isContact - first.isContact ||
        second.lastSeen - first.lastSeen,
    )[0];

/** Returns the longest unseen peer that can be forgotten, or undefined. */
export const findEvictablePeer = (peers, hasConversation) =>
  peers
    .filter(
      peer =>
        !peer.isReachable && !hasUserData(peer) && !hasConversation(peer.id),
    )
    .sort((first, second) => first.lastSeen - second.lastSeen)[0];
