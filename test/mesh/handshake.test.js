import {FrameType} from '../../src/mesh/packetTypes';
import {
  decodeAdvertisement,
  encodeAdvertisement,
} from '../../src/mesh/transport/advertisement';
import {HANDSHAKE_TIMEOUT_MS} from '../../src/mesh/transport/createLinks';
import {
  firstIdentity,
  secondIdentity,
  thirdIdentity,
} from '../crypto/testIdentities';
import {nodeCrypto} from '../fakes/nodeCrypto';
import {
  areAllReachable,
  createMeshChain,
  createSettledMesh,
} from './support/createMeshNetwork';
import {createTestHandshake} from './support/createTestHandshake';
import {OPEN_CHANNEL_KEYS} from './support/createTestPacketCrypto';

const {linkKey, discoveryKey} = OPEN_CHANNEL_KEYS;
const TOKEN = '0123456789abcdef';

const createSide = (identity, isIncoming, overrides) =>
  createTestHandshake(identity, {
    linkKey,
    authenticationToken: Uint8Array.of(1, 2, 3),
    isIncoming,
    ...overrides,
  });

/** Returns the responder's last step. */
const runHandshake = initiator => {
  const responder = createSide(secondIdentity, true);
  responder.receiveFrame(FrameType.LINK_PROOF, initiator.proof);
  const {identityBytes} = initiator.receiveFrame(
    FrameType.LINK_PROOF,
    responder.proof,
  );
  return responder.receiveFrame(FrameType.LINK_IDENTITY, identityBytes);
};

describe('the handshake', () => {
  test('yields the id of the peer', () => {
    expect(runHandshake(createSide(firstIdentity, false))).toEqual({
      peerId: firstIdentity.id,
    });
  });

  test.each([
    [
      'another link key',
      createSide(firstIdentity, false, {linkKey: discoveryKey}),
    ],
    [
      'another connection',
      createSide(firstIdentity, false, {authenticationToken: Uint8Array.of(9)}),
    ],
    ['the same role', createSide(secondIdentity, true)],
  ])('refuses a proof from %s', (_, {proof}) => {
    expect(
      createSide(secondIdentity, true).receiveFrame(
        FrameType.LINK_PROOF,
        proof,
      ),
    ).toBeNull();
  });

  test('refuses an identity that comes before the proof', () => {
    const responder = createSide(secondIdentity, true);
    const {identityBytes} = createSide(firstIdentity, false).receiveFrame(
      FrameType.LINK_PROOF,
      responder.proof,
    );

    expect(
      responder.receiveFrame(FrameType.LINK_IDENTITY, identityBytes),
    ).toBeNull();
  });

  test('refuses a public key without its private key', () => {
    const forgedIdentity = {
      ...firstIdentity,
      signBytes: thirdIdentity.signBytes,
    };

    expect(runHandshake(createSide(forgedIdentity, false))).toBeNull();
  });

  test('refuses the own identity', () => {
    expect(runHandshake(createSide(secondIdentity, false))).toBeNull();
  });
});

describe('an advertisement', () => {
  const endpointInfo = encodeAdvertisement(nodeCrypto, discoveryKey, TOKEN);

  test('yields its token under the same key', () => {
    expect(decodeAdvertisement(nodeCrypto, discoveryKey, endpointInfo)).toBe(
      TOKEN,
    );
  });

  test('is refused with any byte changed or missing', () => {
    const variants = [...endpointInfo.keys()].flatMap(index => [
      endpointInfo.with(index, endpointInfo[index] ^ 1),
      endpointInfo.subarray(0, index),
    ]);

    expect(
      variants.filter(info =>
        decodeAdvertisement(nodeCrypto, discoveryKey, info),
      ),
    ).toEqual([]);
  });

  test('keeps only the version byte from one session to the next', async () => {
    const {
      nodes: [node],
    } = await createMeshChain(1);
    const readInfo = () => node.fakes.nearby.device.advertisement.endpointInfo;
    const firstInfo = readInfo();

    await node.goOnline();

    expect(
      [...firstInfo.keys()].filter(
        index => firstInfo[index] === readInfo()[index],
      ),
    ).toEqual([0]);
  });
});

test.each([
  ['passphrase', {passphrase: 'owl'}],
  ['channel', {channelNumber: 6}],
])('never connects to a phone with another %s', async (_, options) => {
  const {radio} = await createSettledMesh([{}, options]);

  expect(radio.getTotals().totalConnectionCount).toBe(0);
});

describe('a device that advertises the channel and never sends a proof', () => {
  const addMuteDevice = async (radio, token) => {
    const nearby = radio.addDevice({x: 0, y: 0});
    const frameTypes = [];
    nearby.on('connectionInitiated', ({endpointId}) =>
      nearby.acceptConnection(endpointId).catch(() => {}),
    );
    nearby.on('payloadReceived', ({bytes}) => frameTypes.push(bytes[0]));
    await nearby.startAdvertising(
      encodeAdvertisement(nodeCrypto, discoveryKey, token),
      {},
    );
    return {nearby, frameTypes};
  };

  test('learns no name and no key', async () => {
    const {radio, advanceTime} = await createMeshChain(1);
    const {frameTypes} = await addMuteDevice(radio, TOKEN);

    await advanceTime(60000);

    expect(new Set(frameTypes)).toEqual(new Set([FrameType.LINK_PROOF]));
  });

  test('is disconnected after the handshake timeout', async () => {
    const {radio, waitUntil} = await createMeshChain(1);
    const {nearby} = await addMuteDevice(radio, TOKEN);
    await waitUntil(() => nearby.device.sides.size === 1);

    expect(await waitUntil(() => nearby.device.sides.size === 0)).toBe(
      HANDSHAKE_TIMEOUT_MS,
    );
  });

  test('is tried less and less often', async () => {
    const {radio, advanceTime} = await createMeshChain(1);
    await addMuteDevice(radio, TOKEN);
    await advanceTime(900000);
    const {totalConnectionCount} = radio.getTotals();

    await advanceTime(600000);

    expect(
      radio.getTotals().totalConnectionCount - totalConnectionCount,
    ).toBeLessThanOrEqual(4);
  });

  test('does not break up a full mesh', async () => {
    const {radio, nodes, advanceTime} = await createSettledMesh(
      Array(8).fill({}),
    );
    await addMuteDevice(radio, TOKEN);
    await advanceTime(120000);
    const handleClose = jest.fn();
    nodes.forEach(node => node.mesh.on('linkClosed', handleClose));

    await advanceTime(300000);

    expect([areAllReachable(nodes), handleClose.mock.calls.length]).toEqual([
      true,
      0,
    ]);
  });
});
