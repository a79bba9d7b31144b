import {FrameType, Priority, StorageClass} from '../../src/mesh/packetTypes';
import {encodePacket} from '../../src/mesh/packetCodec';
import {encodeStoredPacket} from '../../src/mesh/packetStore/syncCodec';
import {changeChannel} from '../../src/redux/connectionThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {HOUR_MS, MINUTE_MS, waitForDelay} from '../../src/utils/time';
import {createChain, createSinglePhone} from '../support/createTestNetwork';
import {canReach, OUT_OF_RANGE_M} from '../support/reachability';
import {
  addJoiningPhone,
  createStorablePacket,
  getCarriedCount,
  recordDeliveries,
  storePacket,
  SYNC_MS,
} from './packetStoreHelpers';

const createCarryingChain = async () => {
  const {network, phones} = await createChain(['A', 'B', 'C']);
  const [sender, carrier, recipient] = phones;
  recipient.moveTo(OUT_OF_RANGE_M, 0);
  const packet = await storePacket(sender, {
    dstId: recipient.id,
    storageClass: StorageClass.DIRECT,
  });
  await network.advanceTime(SYNC_MS);
  return {network, sender, carrier, recipient, packet};
};

test('hands a stored packet to a joining phone once', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  await storePacket(phones[0]);
  await network.advanceTime(SYNC_MS);

  expect(await addJoiningPhone(network, phones[0])).toHaveLength(1);
});

test('reports the age of a packet without comparing clocks', async () => {
  const {network, phone} = await createSinglePhone();
  await storePacket(phone);
  await network.advanceTime(10 * MINUTE_MS);

  const [{ageMs}] = await addJoiningPhone(network, phone, {
    clockOffsetMs: -5 * HOUR_MS,
  });

  expect(Math.floor(ageMs / MINUTE_MS)).toBe(10);
});

test('keeps packets across a restart', async () => {
  const {network, phone} = await createSinglePhone();
  await storePacket(phone);
  await phone.restart();

  expect(await addJoiningPhone(network, phone)).toHaveLength(1);
});

test('spreads a packet although the disk is full', async () => {
  const {network, phone} = await createSinglePhone();
  phone.fakes.keyValueStore.isFull = true;
  await storePacket(phone);

  expect(await addJoiningPhone(network, phone)).toHaveLength(1);
});

test('drops a public group packet after 15 minutes', async () => {
  const {network, phone} = await createSinglePhone();
  await storePacket(phone, {storageClass: StorageClass.PUBLIC_GROUP});
  await network.advanceTime(15 * MINUTE_MS);

  expect(await addJoiningPhone(network, phone)).toEqual([]);
});

test('keeps packets off other channels', async () => {
  const {network, phone} = await createSinglePhone();
  await storePacket(phone);
  await phone.dispatch(changeChannel({number: 5, passphrase: 'owl'}));

  expect(await addJoiningPhone(network, phone, {passphrase: 'owl'})).toEqual(
    [],
  );
});

test('keeps only the highest version of a slot', async () => {
  const {network, phone} = await createSinglePhone();
  const {storage} = await storePacket(phone, {version: 2});
  await storePacket(phone, {...storage, version: 1});

  const deliveries = await addJoiningPhone(network, phone);

  expect(deliveries.map(({packet}) => packet.storage.version)).toEqual([2]);
});

test('counts each hand-over as a relay', async () => {
  const {network, phones} = await createChain([...'ABCDEFGH']);
  const ninthPhone = await network.addPhone({name: 'I', x: 320});
  await network.waitUntil(() => canReach(ninthPhone, phones[7]));
  const deliveries = [phones[7], ninthPhone].map(phone =>
    recordDeliveries(phone),
  );

  await storePacket(phones[0]);
  await network.advanceTime(MINUTE_MS);

  expect(deliveries.map(list => list.length)).toEqual([1, 0]);
});

test('repeats an offer that a short outage lost', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  const deliveries = recordDeliveries(phones[1]);
  phones[1].moveTo(OUT_OF_RANGE_M, 0);
  await storePacket(phones[0]);
  await network.advanceTime(SYNC_MS);

  phones[1].moveTo(40, 0);
  await network.advanceTime(10000);

  expect(deliveries).toHaveLength(1);
});

test('fetches a packet again after its handler failed', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  const failOnce = jest.fn().mockImplementationOnce(() => {
    throw new Error('Simulated handler failure');
  });
  const deliveries = recordDeliveries(phones[1], failOnce);

  await storePacket(phones[0]);
  await network.advanceTime(MINUTE_MS);

  expect(deliveries).toHaveLength(1);
});

test('does not fetch a removed packet again', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  const packet = await storePacket(phones[0]);
  await network.advanceTime(SYNC_MS);
  await phones[1].runtime.context.packetStore.removePacket(
    packet.srcId,
    packet.storage.slotId,
  );
  await phones[1].restart();
  const deliveries = recordDeliveries(phones[1]);

  await network.waitUntil(() => canReach(phones[1], phones[0]));
  await network.advanceTime(SYNC_MS);

  expect(deliveries).toEqual([]);
});

test('ignores a packet that it did not request', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  const deliveries = recordDeliveries(phones[1]);
  const frame = encodeStoredPacket(
    0,
    encodePacket(createStorablePacket(phones[0])),
  );

  phones[0].runtime.context.mesh.sendFrame(
    phones[1].id,
    FrameType.STORE_SYNC,
    frame,
    {priority: Priority.SYNC},
  );
  await network.advanceTime(SYNC_MS);

  expect(deliveries).toEqual([]);
});

test('sends no sync frame once two neighbors agree', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  await storePacket(phones[0]);
  await network.advanceTime(MINUTE_MS);
  const sendFrame = jest.spyOn(phones[0].runtime.context.mesh, 'sendFrame');

  await network.advanceTime(10 * MINUTE_MS);

  expect(sendFrame).not.toHaveBeenCalled();
});

test('counts a direct packet as carried on the carrier only', async () => {
  const {sender, carrier} = await createCarryingChain();

  expect([sender, carrier].map(getCarriedCount)).toEqual([0, 1]);
});

test("drops a carried packet on the recipient's receipt", async () => {
  const {network, sender, carrier, recipient, packet} =
    await createCarryingChain();
  recipient.moveTo(80, 0);

  await storePacket(recipient, {
    dstId: sender.id,
    storageClass: StorageClass.RECEIPT,
    slotId: packet.storage.slotId,
  });
  await network.advanceTime(MINUTE_MS);

  expect(getCarriedCount(carrier)).toBe(0);
});

test('keeps a carried packet when a third phone signs the receipt', async () => {
  const {network, sender, carrier, packet} = await createCarryingChain();

  await storePacket(carrier, {
    dstId: sender.id,
    storageClass: StorageClass.RECEIPT,
    slotId: packet.storage.slotId,
  });
  await network.advanceTime(SYNC_MS);

  expect(getCarriedCount(carrier)).toBe(1);
});

test('stops carrying the packets of a peer when it is blocked', async () => {
  const {network, sender, carrier} = await createCarryingChain();

  await carrier.dispatch(updatePeer(sender.id, {blocked: true}));
  await network.advanceTime(MINUTE_MS);

  expect(getCarriedCount(carrier)).toBe(0);
});

test('stores a packet again once its earlier copy has expired', async () => {
  const {network, phone} = await createSinglePhone();
  const {storage} = await storePacket(phone, {
    storageClass: StorageClass.PUBLIC_GROUP,
  });
  await network.advanceTime(15 * MINUTE_MS);

  await storePacket(phone, storage);

  expect(await addJoiningPhone(network, phone)).toHaveLength(1);
});

test('keeps a packet off the channel that was chosen while it was handled', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  const [sender, receiver] = phones;
  const {mesh} = sender.runtime.context;
  const {clock, keyValueStore} = receiver.fakes;
  recordDeliveries(receiver, () => waitForDelay(clock, 1000));
  const packet = createStorablePacket(sender);
  mesh.sendPacket(packet);
  await network.advanceTime(500);

  await receiver.dispatch(changeChannel({number: 5, passphrase: 'owl'}));
  await network.advanceTime(SYNC_MS);

  expect([...keyValueStore.entries.values()].join()).not.toContain(
    packet.storage.slotId,
  );
});
