export const PROTOCOL_VERSION = 1;
export const BROADCAST_ID = '*';
export const MAX_TTL = 6;
/** Six relays join seven links. */
export const MAX_PATH_LINK_COUNT = MAX_TTL + 1;
export const MAX_LINK_COUNT = 4;
export const MAX_PAYLOAD_BYTES = 20 * 1024;
export const STREAM_ID_BYTES = 12;

export const PacketType = {
  MSG: 1,
  ACK: 2,
  READ: 3,
  TYPING: 4,
  PTT: 5,
  SOS: 6,
  PRESENCE: 7,
};

export const StorageClass = {
  GROUP: 1,
  PUBLIC_GROUP: 2,
  DIRECT: 3,
  RECEIPT: 4,
  SOS: 5,
};

/** The first byte of everything sent on a link. Only packets are relayed. */
export const FrameType = {
  LINK_PROOF: 1,
  LINK_IDENTITY: 2,
  HEARTBEAT: 3,
  ROUTED_PACKET: 4,
  FLOODED_PACKET: 5,
  PRESENCE_SUMMARY: 6,
  PRESENCE_RECORDS: 7,
  STORE_SYNC: 8,
  STREAM_CONTROL: 9,
};

/** The send queue writes the lowest number first. */
export const Priority = {
  SOS: 0,
  CONTROL: 1,
  VOICE: 2,
  TEXT: 3,
  SYNC: 4,
  BULK: 5,
};
