import {PacketType, Priority, StorageClass} from '../../src/mesh/packetTypes';
import {deleteMessage} from '../../src/redux/conversationThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {encodeJson} from '../../src/utils/json';
import {MINUTE_MS} from '../../src/utils/time';
import {
  createPair,
  createTextPayload,
  createThreePhoneChain,
  deliverText,
  getStatus,
  moveOutOfRange,
  readAllMessages,
  readBodies,
  reloadMessage,
  sendRawPacket,
  sendTextTo,
} from './messagingHelpers';

const SEEN_CACHE_LIFETIME_MS = 10 * MINUTE_MS;

const capturePackets = (phone, type) => {
  const packets = [];
  phone.runtime.context.mesh.onPacket(type, 0, ({packet}) =>
    packets.push(packet),
  );
  return packets;
};

const resendPacket = (phone, packet) =>
  phone.runtime.context.mesh.sendPacket(packet, {
    priority: Priority.TEXT,
    isFlooded: true,
  });

describe('receipts', () => {
  test.each([
    ['delivered', PacketType.ACK],
    ['read', PacketType.READ],
    ['envelope', PacketType.ACK],
  ])(
    'a %s receipt from a third phone leaves the message queued',
    async (status, type) => {
      const {network, ana, eve, cy} = await createThreePhoneChain();
      await moveOutOfRange(network, cy);
      const message = await sendTextTo(ana, cy, 'hello');

      sendRawPacket(eve, {
        type,
        dstId: ana.id,
        value: {[status]: [message.id]},
      });
      await network.advanceTime(1000);

      expect(await reloadMessage(ana, message)).toMatchObject({
        status: 'queued',
        isWaiting: true,
      });
    },
  );

  test('a receipt sealed with the group key is ignored', async () => {
    const {network, ana, ben} = await createPair();
    ben.fakes.keyValueStore.isFull = true;
    const message = await sendTextTo(ana, ben, 'hello');

    sendRawPacket(ben, {
      type: PacketType.ACK,
      value: {delivered: [message.id]},
    });
    await network.advanceTime(1000);

    expect(await getStatus(ana, message)).toBe('sent');
  });

  test('repeated receipts count one receiver', async () => {
    const {network, ana, ben} = await createPair();
    const message = await deliverText(network, ana, null, 'hello');
    const value = {delivered: [message.id, message.id], read: [message.id]};

    sendRawPacket(ben, {type: PacketType.ACK, dstId: ana.id, value});
    await network.advanceTime(1000);

    expect(await reloadMessage(ana, message)).toMatchObject({
      status: 'delivered',
      receivedCount: 1,
    });
  });
});

describe('duplicates', () => {
  test('a repeated message is shown once and acknowledged each time', async () => {
    const {network, ana, ben} = await createPair();
    const receipts = capturePackets(ana, PacketType.ACK);
    const value = createTextPayload(ana, 'hello');

    [1, 2, 3].forEach(() => sendRawPacket(ana, {dstId: ben.id, value}));
    await network.advanceTime(1000);

    expect(await readBodies(ben, ana)).toEqual(['hello']);
    expect(receipts).toHaveLength(3);
  });

  test('a replay after the seen cache expired adds nothing', async () => {
    const {network, ana, eve, cy} = await createThreePhoneChain();
    const packet = sendRawPacket(ana, {
      dstId: cy.id,
      value: createTextPayload(ana, 'hello'),
    });
    await network.advanceTime(SEEN_CACHE_LIFETIME_MS + MINUTE_MS);
    const arrivals = capturePackets(cy, PacketType.MSG);

    resendPacket(eve, packet);
    await network.advanceTime(1000);

    expect(arrivals).toHaveLength(1);
    expect(await readBodies(cy, ana)).toEqual(['hello']);
  });

  test('a deleted message does not come back, even after a restart', async () => {
    const {network, ana, ben} = await createPair();
    const value = createTextPayload(ana, 'hello');
    sendRawPacket(ana, {dstId: ben.id, value});
    await network.advanceTime(1000);
    const [{conversationId, id}] = await readAllMessages(ben, ana);
    await ben.dispatch(deleteMessage(conversationId, id));
    await ben.restart();
    await deliverText(network, ana, ben, 'second');

    sendRawPacket(ana, {dstId: ben.id, value});
    await network.advanceTime(1000);

    expect(await readBodies(ben, ana)).toEqual(['second']);
  });

  test("reusing another sender's message id suppresses nothing", async () => {
    const {network, ana, eve, cy} = await createThreePhoneChain();
    const value = createTextPayload(ana, 'real');
    sendRawPacket(eve, {value: createTextPayload(eve, 'fake', {id: value.id})});
    await network.advanceTime(1000);

    sendRawPacket(ana, {value});
    await network.advanceTime(1000);

    expect((await readBodies(cy)).sort()).toEqual(['fake', 'real']);
  });
});

describe('impersonation', () => {
  test('a group message belongs to its signer, whatever name it claims', async () => {
    const {network, ana, eve, cy} = await createThreePhoneChain();

    sendRawPacket(eve, {
      value: {...createTextPayload(ana, 'hi'), senderId: ana.id},
    });
    await network.advanceTime(1000);

    expect((await readAllMessages(cy))[0].senderId).toBe(eve.id);
  });

  test('a reply cannot misquote a message that the receiver holds', async () => {
    const {network, ana, eve, cy} = await createThreePhoneChain();
    const {id} = await deliverText(network, ana, null, 'go left');
    const replyTo = {id, senderId: ana.id, kind: 'text', body: 'go right'};

    sendRawPacket(eve, {value: createTextPayload(eve, 'ok', {replyTo})});
    await network.advanceTime(1000);

    expect((await readAllMessages(cy))[1].replyTo.body).toBe('go left');
  });

  test('a direct message is never sent under the group key', async () => {
    const {network, ana, eve, cy} = await createThreePhoneChain();
    const readablePackets = capturePackets(eve, PacketType.MSG);
    cy.fakes.keyValueStore.isFull = true;

    await sendTextTo(ana, cy, 'secret');
    await network.advanceTime(MINUTE_MS);
    await moveOutOfRange(network, cy);
    await network.waitUntil(() => eve.getState().connection.carriedCount === 1);

    expect(readablePackets).toEqual([]);
  });
});

test("a carried message with a chosen id cannot displace the receiver's stored packets", async () => {
  const {network, ana, eve, cy} = await createThreePhoneChain();
  await moveOutOfRange(network, cy);
  const {id} = await deliverText(network, ana, null, 'we went left');
  const {mesh, packetStore} = eve.runtime.context;
  await packetStore.addPacket(
    mesh.createPacket({
      type: PacketType.MSG,
      dstId: ana.id,
      payload: encodeJson(createTextPayload(eve, 'hi', {id})),
      storage: {storageClass: StorageClass.DIRECT, slotId: id, version: 1000},
    }),
  );
  await network.waitUntil(async () => (await readBodies(ana, eve)).length > 0);

  cy.moveTo(80, 0);
  await network.advanceTime(MINUTE_MS);

  expect(await readBodies(cy)).toEqual(['we went left']);
});

describe('blocking', () => {
  test("a blocked peer's messages are dropped without a receipt", async () => {
    const {network, ana, ben} = await createPair();
    await ben.dispatch(updatePeer(ana.id, {blocked: true}));

    const message = await sendTextTo(ana, ben, 'hello');
    await sendTextTo(ana, null, 'hello');
    await network.advanceTime(MINUTE_MS);

    expect([await readBodies(ben, ana), await readBodies(ben)]).toEqual([
      [],
      [],
    ]);
    expect(await getStatus(ana, message)).not.toBe('delivered');
  });

  test('sending to a blocked peer is refused', async () => {
    const {ana, ben} = await createPair();
    await ana.dispatch(updatePeer(ben.id, {blocked: true}));

    await expect(sendTextTo(ana, ben, 'hello')).rejects.toMatchObject({
      code: 'PEER_BLOCKED',
    });
  });
});
