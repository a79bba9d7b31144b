import fc from 'fast-check';

import {FLOODED_RATE_LIMIT} from '../../src/mesh/createRouter';
import {
  decodePacket,
  encodeHeader,
  encodePacket,
} from '../../src/mesh/packetCodec';
import {BROADCAST_ID, FrameType, PacketType} from '../../src/mesh/packetTypes';
import {concatBytes, encodeUtf8} from '../../src/utils/bytes';
import {createMeshChain} from './support/createMeshNetwork';
import {
  createTestPacketCrypto,
  OPEN_CHANNEL_KEYS,
} from './support/createTestPacketCrypto';

const GROUP_TEXT = {
  type: PacketType.MSG,
  dstId: BROADCAST_ID,
  payload: encodeUtf8('forged'),
};

// The chain is faulty - receiver - honestNode.
const createFaultyChain = async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  const [faulty, receiver, honestNode] = nodes;
  const injectPacket = async packet => {
    faulty.mesh.sendPacketToLink(receiver.id, packet, {isFlooded: true});
    await advanceTime(500);
  };
  return {faulty, receiver, honestNode, injectPacket, advanceTime};
};

test('drops a broadcast signed by one phone in the name of another', async () => {
  const {faulty, receiver, honestNode, injectPacket} =
    await createFaultyChain();
  const forger = createTestPacketCrypto({
    ...honestNode.identity,
    signBytes: faulty.identity.signBytes,
  });

  await injectPacket(forger.createPacket(GROUP_TEXT));

  expect(receiver.getTexts()).toEqual([]);
});

test('drops a packet whose key is not bound to its source id', async () => {
  const {faulty, receiver, injectPacket} = await createFaultyChain();
  const forger = createTestPacketCrypto({
    ...faulty.identity,
    id: 'e'.repeat(32),
  });

  await injectPacket(forger.createPacket(GROUP_TEXT));

  expect(receiver.getTexts()).toEqual([]);
});

test('does not forward a forged packet', async () => {
  const {faulty, receiver, injectPacket} = await createFaultyChain();
  const {device} = receiver.fakes.nearby;
  const bytesBefore = device.sentByteCount;

  await injectPacket({
    ...faulty.createText('hello'),
    signature: new Uint8Array(64),
  });

  expect(device.sentByteCount).toBe(bytesBefore);
});

test('delivers a packet after a forged copy of it', async () => {
  const {receiver, honestNode, injectPacket} = await createFaultyChain();
  const packet = honestNode.createText('genuine');

  await injectPacket({
    ...packet,
    payload: new Uint8Array(packet.payload.length),
  });
  await injectPacket(packet);

  expect(receiver.getTexts()).toEqual(['genuine']);
});

test('delivers a packet after another source signed one with the same id', async () => {
  const {faulty, receiver, honestNode, injectPacket} =
    await createFaultyChain();
  const packet = honestNode.createText('genuine');
  const ownPacket = faulty.createText('rival');
  const header = encodeHeader({...ownPacket, id: packet.id});
  const signature = faulty.identity.signBytes(
    concatBytes(header, ownPacket.payload),
  );

  await injectPacket({...ownPacket, header, signature});
  await injectPacket(packet);

  expect(receiver.getTexts()).toEqual(['genuine']);
});

test('forwards a packet after a copy whose ttl was cut to zero', async () => {
  const {faulty, honestNode, injectPacket} = await createFaultyChain();
  const packet = faulty.createText('hello');

  await injectPacket({...packet, ttl: 0});
  await injectPacket(packet);

  expect(honestNode.getTexts()).toEqual(['hello']);
});

test('drops a packet with an inflated ttl', async () => {
  const {faulty, receiver, injectPacket} = await createFaultyChain();

  await injectPacket({...faulty.createText('hello'), ttl: 7});

  expect(receiver.getTexts()).toEqual([]);
});

test('drops a replayed packet', async () => {
  const {receiver, honestNode, injectPacket} = await createFaultyChain();
  const packet = honestNode.createText('once');

  await injectPacket(packet);
  await injectPacket(packet);

  expect(receiver.getTexts()).toEqual(['once']);
});

test('drops a packet made on another channel', async () => {
  const {receiver, honestNode, injectPacket} = await createFaultyChain();

  await injectPacket(
    createTestPacketCrypto(honestNode.identity, {
      channelNumber: 6,
    }).createPacket(GROUP_TEXT),
  );

  expect(receiver.getTexts()).toEqual([]);
});

test('drops a direct packet that is sealed with the group key', async () => {
  const {faulty, receiver, injectPacket} = await createFaultyChain();
  const keyring = {getDirectKey: () => OPEN_CHANNEL_KEYS.groupKey};
  const forger = createTestPacketCrypto(faulty.identity, {keyring});

  await injectPacket(forger.createPacket({...GROUP_TEXT, dstId: receiver.id}));

  expect(receiver.getTexts()).toEqual([]);
});

test('drops an acknowledgement forged in the name of the recipient', async () => {
  const {faulty, receiver, honestNode, injectPacket} =
    await createFaultyChain();
  const handleAck = jest.fn();
  receiver.mesh.onPacket(PacketType.ACK, 0, handleAck);
  const forger = createTestPacketCrypto(
    {...faulty.identity, id: honestNode.id},
    {peers: [receiver.identity]},
  );

  await injectPacket(
    forger.createPacket({
      ...GROUP_TEXT,
      type: PacketType.ACK,
      dstId: receiver.id,
    }),
  );

  expect(handleAck).not.toHaveBeenCalled();
});

describe('a source that floods without pause', () => {
  const floodChannel = async () => {
    const chain = await createFaultyChain();
    for (let index = 0; index < 400; index += 1) {
      chain.faulty.sendText('noise');
    }
    await chain.advanceTime(2000);
    return chain;
  };

  test('is held to its rate limit', async () => {
    const {honestNode} = await floodChannel();
    const {burstCount, countPerSecond} = FLOODED_RATE_LIMIT;

    expect(honestNode.getTexts().length).toBeLessThanOrEqual(
      burstCount + 2 * countPerSecond,
    );
  });

  test('does not silence another source', async () => {
    const {receiver, honestNode, injectPacket} = await floodChannel();

    await injectPacket(honestNode.createText('genuine'));

    expect(receiver.getTexts().at(-1)).toBe('genuine');
  });

  test('can still raise an SOS', async () => {
    const {faulty, honestNode, advanceTime} = await floodChannel();
    const handleSos = jest.fn();
    honestNode.mesh.onPacket(PacketType.SOS, 0, handleSos);
    const sosFields = {type: PacketType.SOS, payload: new Uint8Array(10000)};

    faulty.mesh.sendPacket(faulty.createText('', null, sosFields));
    await advanceTime(1000);

    expect(handleSos).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['SOS', PacketType.SOS],
  ['PTT', PacketType.PTT],
])(
  'holds routed %s packets, which go before voice, to the flood limit',
  async (_, type) => {
    const {faulty, honestNode, advanceTime} = await createFaultyChain();
    const handlePacket = jest.fn();
    honestNode.mesh.onPacket(type, 0, handlePacket);

    for (let index = 0; index < 400; index += 1) {
      faulty.mesh.sendPacket(faulty.createText('noise', honestNode, {type}));
    }
    await advanceTime(2000);

    const {burstCount, countPerSecond} = FLOODED_RATE_LIMIT;
    expect(handlePacket.mock.calls.length).toBeLessThanOrEqual(
      burstCount + 2 * countPerSecond,
    );
  },
);

test('keeps relaying after arbitrary frames of every type', async () => {
  const {faulty, receiver, honestNode, advanceTime} = await createFaultyChain();
  const frameArbitrary = fc.tuple(
    fc.nat(FrameType.STREAM_CONTROL + 1),
    fc.uint8Array({maxLength: 250, size: 'max'}),
  );
  for (const [frameType, bytes] of fc.sample(frameArbitrary, {
    seed: 1,
    numRuns: 600,
  })) {
    faulty.mesh.sendFrame(receiver.id, frameType, bytes);
  }

  faulty.sendText('hello');
  await advanceTime(3000);

  expect({texts: honestNode.getTexts(), errors: receiver.errors}).toEqual({
    texts: ['hello'],
    errors: [],
  });
});

test('verifies a group text where its source was never seen', async () => {
  const {
    nodes: [sender],
  } = await createMeshChain(1, {seed: 1});
  const {
    nodes: [otherChannelNode],
  } = await createMeshChain(1, {seed: 2});

  expect(
    otherChannelNode.mesh.verifyPacket(
      decodePacket(encodePacket(sender.createText('hello'))),
    ),
  ).toBe(true);
});
