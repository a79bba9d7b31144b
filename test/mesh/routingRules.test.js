import {createRateLimiter} from '../../src/mesh/createRateLimiter';
import {
  createSeenCache,
  MAX_SEEN_ID_COUNT,
  SEEN_ID_LIFETIME_MS,
} from '../../src/mesh/createSeenCache';
import {PacketType, Priority} from '../../src/mesh/packetTypes';
import {
  canForwardPacket,
  getRelayPriority,
  selectNextHops,
  shouldForwardDuplicate,
} from '../../src/mesh/routingRules';

const createManualClock = () => {
  const clock = {nowMs: 0, getMonotonicMs: () => clock.nowMs};
  return clock;
};

test.each([
  [{ttl: 1, dstId: '*'}, true],
  [{ttl: 0, dstId: '*'}, false],
  [{ttl: 6, dstId: 'own'}, false],
])('canForwardPacket(%j) is %s', (packet, expected) => {
  expect(canForwardPacket(packet, 'own')).toBe(expected);
});

test.each([
  ['SOS', {type: PacketType.SOS}, Priority.SOS],
  ['floor control', {type: PacketType.PTT}, Priority.CONTROL],
  ['live voice', {type: PacketType.PTT, stream: {}}, Priority.VOICE],
  ['text', {type: PacketType.MSG, subtype: 0}, Priority.TEXT],
  ['a media receipt', {type: PacketType.ACK, subtype: 16}, Priority.TEXT],
  ['a media chunk', {type: PacketType.MSG, subtype: 16}, Priority.BULK],
])('relays %s at its own priority', (_, packet, expected) => {
  expect(getRelayPriority(packet)).toBe(expected);
});

describe('selectNextHops', () => {
  const options = {
    packet: {srcId: 'a'},
    linkPeerIds: ['a', 'b', 'c', 'd'],
    arrivalPeerId: 'b',
  };

  test('floods to all but the source and the arrival link', () => {
    expect(selectNextHops({...options, isFlooded: true})).toEqual(['c', 'd']);
  });

  test('routes to the next hop', () => {
    expect(selectNextHops({...options, route: {nextHopId: 'd'}})).toEqual([
      'd',
    ]);
  });

  test('does not route a packet back where it came from', () => {
    expect(selectNextHops({...options, route: {nextHopId: 'b'}})).toEqual([]);
  });
});

test.each([
  [{ttl: 5, seenTtl: 2, farthestLinkCount: 4}, true],
  [{ttl: 5, seenTtl: 4, farthestLinkCount: 4}, false],
  [{ttl: 2, seenTtl: 2, farthestLinkCount: 4}, false],
])('shouldForwardDuplicate(%j) is %s', (duplicate, expected) => {
  expect(shouldForwardDuplicate(duplicate)).toBe(expected);
});

describe('the seen-id cache', () => {
  const packet = {srcId: 'a', id: 'first', ttl: 4};

  test('holds an id for 10 minutes', () => {
    const clock = createManualClock();
    const cache = createSeenCache(clock);
    cache.recordPacket(packet);

    const ttls = [SEEN_ID_LIFETIME_MS - 1, SEEN_ID_LIFETIME_MS].map(nowMs => {
      clock.nowMs = nowMs;
      return cache.getSeenTtl(packet);
    });

    expect(ttls).toEqual([4, null]);
  });

  test('drops the oldest id beyond 5,000', () => {
    const cache = createSeenCache(createManualClock());
    const packets = Array.from({length: MAX_SEEN_ID_COUNT + 1}, (_, id) => ({
      ...packet,
      id,
    }));

    packets.forEach(cache.recordPacket);

    expect(packets.slice(0, 2).map(cache.getSeenTtl)).toEqual([null, 4]);
  });
});

describe('the rate limiter', () => {
  const LIMIT = {burstCount: 2, countPerSecond: 1};

  test('allows one burst for each key', () => {
    const takeToken = createRateLimiter(createManualClock(), LIMIT);

    expect(['a', 'a', 'a', 'b'].map(key => takeToken(key))).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });

  test('refills to no more than one burst', () => {
    const clock = createManualClock();
    const takeTokens = createRateLimiter(clock, LIMIT);
    takeTokens('a', 2);
    clock.nowMs = 60000;

    expect([takeTokens('a', 2), takeTokens('a')]).toEqual([true, false]);
  });
});
