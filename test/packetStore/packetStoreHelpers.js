import {
  BROADCAST_ID,
  PacketType,
  StorageClass,
} from '../../src/mesh/packetTypes';
import {goOnline} from '../../src/redux/connectionThunks';
import {encodeUtf8} from '../../src/utils/bytes';
import {createUuid} from '../../src/utils/createUuid';
import {canReach} from '../support/reachability';

const TEST_SUBTYPE = 200;
export const SYNC_MS = 5000;

export const createStorablePacket = (
  phone,
  {dstId = BROADCAST_ID, ...storage} = {},
) =>
  phone.runtime.context.mesh.createPacket({
    type: PacketType.MSG,
    subtype: TEST_SUBTYPE,
    dstId,
    payload: encodeUtf8('hello'),
    storage: {
      storageClass: StorageClass.GROUP,
      slotId: createUuid(phone.fakes.random),
      version: 1,
      ...storage,
    },
  });

export const storePacket = async (phone, options) => {
  const packet = createStorablePacket(phone, options);
  await phone.runtime.context.packetStore.addPacket(packet);
  return packet;
};

export const recordDeliveries = (phone, onDelivery) => {
  const deliveries = [];
  phone.runtime.context.mesh.onPacket(
    PacketType.MSG,
    TEST_SUBTYPE,
    async delivery => {
      await onDelivery?.();
      deliveries.push(delivery);
    },
  );
  return deliveries;
};

export const addJoiningPhone = async (network, neighbor, options) => {
  const {x, y} = neighbor.fakes.nearby.device;
  const joiningPhone = await network.addPhone({
    name: 'N',
    x,
    y,
    isOnline: false,
    ...options,
  });
  const deliveries = recordDeliveries(joiningPhone);
  await joiningPhone.dispatch(goOnline());
  await network.waitUntil(() => canReach(joiningPhone, neighbor));
  await network.advanceTime(SYNC_MS);
  return deliveries;
};

export const getCarriedCount = phone =>
  phone.getState().connection.carriedCount;
