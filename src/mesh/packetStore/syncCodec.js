import {
  concatBytes,
  createDataView,
  decodeHex,
  encodeHex,
} from '../../utils/bytes';
import {MAX_TTL} from '../packetTypes';

export const SyncKind = {OFFER: 0, ANSWER: 1, PACKET: 2};
export const Answer = {DECLINE: 0, SEND: 1, DEFER: 2};
export const MAX_OFFER_ITEM_COUNT = 100;
export const SLOT_HASH_BYTES = 12;

const OFFER_HEADER_BYTES = 3;
const ITEM_BYTES = SLOT_HASH_BYTES + 5;
const PACKET_HEADER_BYTES = 5;

const encodeOfferHeader = (kind, offerNumber) =>
  Uint8Array.of(kind, offerNumber >> 8, offerNumber);

const encodeItem = ({slotHash, version, ttl}) => {
  const bytes = new Uint8Array(ITEM_BYTES);
  bytes.set(decodeHex(slotHash));
  createDataView(bytes).setUint32(SLOT_HASH_BYTES, version);
  bytes[ITEM_BYTES - 1] = ttl;
  return bytes;
};

const decodeItem = bytes => ({
  slotHash: encodeHex(bytes.subarray(0, SLOT_HASH_BYTES)),
  version: createDataView(bytes).getUint32(SLOT_HASH_BYTES),
  ttl: bytes[ITEM_BYTES - 1],
});

export const encodeOffer = (offerNumber, items) =>
  concatBytes(
    encodeOfferHeader(SyncKind.OFFER, offerNumber),
    ...items.map(encodeItem),
  );

export const encodeAnswer = (offerNumber, answers) =>
  concatBytes(
    encodeOfferHeader(SyncKind.ANSWER, offerNumber),
    Uint8Array.from(answers),
  );

export const encodeStoredPacket = (ageMs, packetBytes) => {
  const header = new Uint8Array(PACKET_HEADER_BYTES);
  header[0] = SyncKind.PACKET;
  createDataView(header).setUint32(1, ageMs);
  return concatBytes(header, packetBytes);
};

const decodeOfferBody = body => {
  const itemCount = body.length / ITEM_BYTES;
  if (!Number.isInteger(itemCount) || itemCount > MAX_OFFER_ITEM_COUNT) {
    return null;
  }
  const items = Array.from({length: itemCount}, (_, index) =>
    decodeItem(body.subarray(index * ITEM_BYTES, (index + 1) * ITEM_BYTES)),
  );
  return items.every(item => item.ttl <= MAX_TTL) ? {items} : null;
};

/** Returns the fields of a store sync frame, or null if it is malformed. */
export const decodeSyncFrame = bytes => {
  if (bytes.length <= OFFER_HEADER_BYTES) {
    return null;
  }
  const [kind] = bytes;
  const view = createDataView(bytes);
  const offerNumber = view.getUint16(1);
  const body = bytes.subarray(OFFER_HEADER_BYTES);
  if (kind === SyncKind.OFFER) {
    const offer = decodeOfferBody(body);
    return offer && {kind, offerNumber, ...offer};
  }
  if (kind === SyncKind.ANSWER) {
    return {kind, offerNumber, answers: body};
  }
  if (kind === SyncKind.PACKET && bytes.length > PACKET_HEADER_BYTES) {
    return {
      kind,
      ageMs: view.getUint32(1),
      packetBytes: bytes.subarray(PACKET_HEADER_BYTES),
    };
  }
  return null;
};
