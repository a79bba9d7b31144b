import {
  limitPendingPackets,
  MAX_PENDING_PACKET_COUNT,
} from '../../src/messaging/limitPendingPackets';
import {getReceiptChanges} from '../../src/messaging/message';
import {createStorageQuota} from '../../src/messaging/createStorageQuota';
import {getStorageHeader} from '../../src/messaging/storagePolicy';
import {getExcerpt} from '../../src/messaging/textRules';

describe('getReceiptChanges', () => {
  const createOwnMessage = fields => ({
    isOwn: true,
    isWaiting: true,
    scope: 'direct',
    peerId: 'ben',
    kind: 'text',
    status: 'sent',
    receiverIds: [],
    ...fields,
  });

  test('a late receipt corrects a failed message', () => {
    const message = createOwnMessage({status: 'failed', isWaiting: false});

    expect(getReceiptChanges(message, 'ben', 'delivered').status).toBe(
      'delivered',
    );
  });

  test('a delivery receipt does not take back a read receipt', () => {
    const message = createOwnMessage({status: 'read', receiverIds: ['ben']});

    expect(getReceiptChanges(message, 'ben', 'delivered')).toBeNull();
  });

  test('an envelope receipt stops the retries of media without delivering it', () => {
    const message = createOwnMessage({kind: 'photo'});

    expect(getReceiptChanges(message, 'ben', 'envelope')).toEqual({
      isWaiting: true,
      isEnvelopeReceived: true,
      status: 'sent',
    });
  });

  test('an envelope receipt does not apply to text', () => {
    expect(getReceiptChanges(createOwnMessage(), 'ben', 'envelope')).toBeNull();
  });
});

test('an excerpt does not cut an emoji apart', () => {
  const family = '👨‍👩‍👧';

  expect(getExcerpt(`x${family.repeat(100)}`)).toBe(`x${family.repeat(24)}…`);
});

test('untrusted peers who use up their shared quota do not silence a contact', () => {
  const reserveSpace = createStorageQuota({getMonotonicMs: () => 0});
  const reserveMegabyte = (senderId, isTrusted) =>
    reserveSpace({senderId, isTrusted, payloadBytes: 999000});

  const results = Array.from({length: 20}, (_, index) =>
    reserveMegabyte(`untrusted${index}`, false),
  );

  expect(results.filter(Boolean)).toHaveLength(16);
  expect(reserveMegabyte('contact', true)).toBe(true);
});

test('only the source that outruns storage is refused', async () => {
  const handlePacket = limitPendingPackets(async () => {});
  const deliverFrom = srcId => handlePacket({packet: {srcId}});

  const results = await Promise.allSettled(
    [...Array(MAX_PENDING_PACKET_COUNT + 1).fill('eve'), 'ana'].map(
      deliverFrom,
    ),
  );

  expect(results.slice(-3).map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test.each([
  ['text', true],
  ['voice', true],
  ['file', true],
  ['photo', false],
  ['location', false],
])('a public group message of kind %s is synced: %s', (kind, isSynced) => {
  const message = {scope: 'group', isPublic: true, retryCount: 0, kind};

  expect(getStorageHeader(message, 0) !== undefined).toBe(isSynced);
});
