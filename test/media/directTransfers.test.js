import {CHUNK_BYTES} from '../../src/media/transferFormat';
import {goOffline, goOnline} from '../../src/redux/connectionThunks';
import {deleteMessage} from '../../src/redux/conversationThunks';
import {cancelTransfer, retryTransfer} from '../../src/redux/mediaThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {DAY_MS} from '../../src/utils/time';
import {canReach, OUT_OF_RANGE_M} from '../support/createTestNetwork';
import {
  createDataFile,
  createPremiumChain,
  hasReceivedFile,
  isHalfDone,
  isSettled,
  listMediaFiles,
  readCopy,
  readStatus,
  sendFile,
  waitForStatus,
} from './support/transferHelpers';

const FILE = createDataFile(150000);

/** Starts a transfer from the first phone to the last, and runs half of it. */
const startTransfer = async (names = ['A', 'B']) => {
  const {network, phones} = await createPremiumChain(names);
  const [sender, recipient] = [phones[0], phones.at(-1)];
  const message = await sendFile(sender, recipient, FILE);
  const waitOn = (phone, isExpected = isSettled) =>
    waitForStatus(network, phone, message, isExpected);
  const dispatchOn = async (phone, createThunk) =>
    phone.dispatch(createThunk(await readCopy(phone, message)));
  const expectDelivery = async () => {
    await waitOn(sender, ({isComplete}) => isComplete);
    expect(await hasReceivedFile(recipient, message, FILE)).toBe(true);
  };
  await waitOn(recipient, isHalfDone);
  return {
    network,
    phones,
    sender,
    recipient,
    message,
    waitOn,
    dispatchOn,
    expectDelivery,
  };
};

const deleteCopy = ({conversationId, id}) => deleteMessage(conversationId, id);

test.each([1, CHUNK_BYTES, CHUNK_BYTES + 1, 9 * CHUNK_BYTES - 1])(
  'delivers a file of %i bytes',
  async sizeBytes => {
    const {network, phones} = await createPremiumChain(['A', 'B']);
    const file = createDataFile(sizeBytes);

    const message = await sendFile(phones[0], phones[1], file);
    await waitForStatus(network, phones[0], message, isSettled);

    expect(await hasReceivedFile(phones[1], message, file)).toBe(true);
  },
);

test('a relay stores nothing of a direct file', async () => {
  const {phones, expectDelivery} = await startTransfer(['A', 'B', 'C']);

  await expectDelivery();

  expect(listMediaFiles(phones[1])).toEqual([]);
});

test('the sender sees progress before the file counts as delivered', async () => {
  const {sender, message} = await startTransfer();

  const status = await readStatus(sender, message);

  expect(status).toMatchObject({isActive: true, isComplete: false});
  expect(status.progress).toBeGreaterThan(0.3);
});

test('a partial file is not offered to the user', async () => {
  const {recipient, message} = await startTransfer();

  expect((await readCopy(recipient, message)).mediaPath).toBeNull();
});

test.each([
  ['sender', 0],
  ['relay', 1],
  ['recipient', 2],
])('resumes after the %s restarts, without starting over', async (_, index) => {
  const {phones, sender, expectDelivery} = await startTransfer(['A', 'B', 'C']);

  await phones[index].restart();
  await expectDelivery();

  expect(sender.fakes.nearby.device.sentByteCount).toBeLessThan(
    FILE.bytes.length * 1.45,
  );
});

test.each([5000, 120000])(
  'resumes after %i ms out of range',
  async absenceMs => {
    const {network, recipient, expectDelivery} = await startTransfer();

    recipient.moveTo(OUT_OF_RANGE_M, 0);
    await network.advanceTime(absenceMs);
    recipient.moveTo(40, 0);

    await expectDelivery();
  },
);

test('shows an interrupted transfer as waiting, and resumes when online', async () => {
  const {recipient, waitOn, expectDelivery} = await startTransfer();

  await recipient.dispatch(goOffline());
  const status = await waitOn(recipient, ({isActive}) => !isActive);
  await recipient.dispatch(goOnline());

  expect(status.isPending).toBe(true);
  await expectDelivery();
});

test('gets around a relay that blocks the sender', async () => {
  const {network, phones} = await createPremiumChain(['A', 'B', 'C']);
  const [sender, , recipient] = phones;
  const otherRelay = await network.addPhone({name: 'D', x: 40, y: 10});
  const getLinkCount = () =>
    otherRelay.runtime.context.mesh.getLinkPeerIds().length;
  await network.waitUntil(
    () => getLinkCount() >= 2 && canReach(otherRelay, sender),
  );
  await network.advanceTime(30000);
  const {nextHopId} = sender.runtime.context.mesh.getRoute(recipient.id);
  const relay = phones.find(({id}) => id === nextHopId);
  await relay.dispatch(updatePeer(sender.id, {blocked: true}));

  const message = await sendFile(sender, recipient, FILE);
  await waitForStatus(network, recipient, message, isSettled);

  expect(await hasReceivedFile(recipient, message, FILE)).toBe(true);
});

describe('when the sender cancels', () => {
  test('the recipient is told, and keeps no partial file', async () => {
    const {sender, recipient, waitOn, dispatchOn} = await startTransfer();

    await dispatchOn(sender, cancelTransfer);

    expect((await waitOn(recipient)).errorCode).toBe('CANCELLED_BY_SENDER');
    expect(listMediaFiles(recipient)).toEqual([]);
  });

  test('a retry delivers the same message', async () => {
    const {sender, recipient, waitOn, dispatchOn, expectDelivery} =
      await startTransfer();
    await dispatchOn(sender, cancelTransfer);
    await waitOn(recipient);

    await dispatchOn(sender, retryTransfer);

    await expectDelivery();
  });

  test('a message that was still queued never leaves', async () => {
    const {network, phones} = await createPremiumChain(['A', 'B']);
    const [sender, recipient] = phones;
    await sender.dispatch(goOffline());
    const message = await sendFile(sender, recipient, FILE);

    await sender.dispatch(cancelTransfer(message));
    await sender.dispatch(goOnline());
    await network.advanceTime(60000);

    expect(await readCopy(recipient, message)).toBeNull();
  });
});

describe('when the recipient cancels', () => {
  test('the sender is told', async () => {
    const {sender, recipient, waitOn, dispatchOn} = await startTransfer();

    await dispatchOn(recipient, cancelTransfer);

    expect((await waitOn(sender)).errorCode).toBe('CANCELLED_BY_RECIPIENT');
  });

  test('a retry delivers the file', async () => {
    const {sender, recipient, waitOn, dispatchOn, expectDelivery} =
      await startTransfer();
    await dispatchOn(recipient, cancelTransfer);
    await waitOn(sender);

    await dispatchOn(recipient, retryTransfer);

    await expectDelivery();
  });
});

test('deleting an incoming message deletes its partial file', async () => {
  const {network, recipient, dispatchOn} = await startTransfer();

  await dispatchOn(recipient, deleteCopy);
  await network.advanceTime(5000);

  expect(listMediaFiles(recipient)).toEqual([]);
});

test('a file that its sender deleted shows as unavailable', async () => {
  const {sender, recipient, waitOn, dispatchOn} = await startTransfer();

  await dispatchOn(sender, deleteCopy);

  expect((await waitOn(recipient)).errorCode).toBe('MEDIA_UNAVAILABLE');
});

test('blocking the sender deletes the partial file', async () => {
  const {sender, recipient, waitOn} = await startTransfer();

  await recipient.dispatch(updatePeer(sender.id, {blocked: true}));
  await waitOn(recipient);

  expect(listMediaFiles(recipient)).toEqual([]);
});

test('a download whose sender stays away for a week frees its space', async () => {
  const {network, sender, recipient, message} = await startTransfer();
  await sender.dispatch(goOffline());
  await recipient.dispatch(goOffline());

  recipient.fakes.clock.shiftWallClock(7 * DAY_MS);
  await network.advanceTime(DAY_MS / 12);

  expect((await readStatus(recipient, message)).errorCode).toBe(
    'MEDIA_UNAVAILABLE',
  );
  expect(listMediaFiles(recipient)).toEqual([]);
});

test('a damaged file is refused, and a retry fetches it again', async () => {
  const {recipient, waitOn, dispatchOn, expectDelivery} = await startTransfer();
  const [path] = listMediaFiles(recipient);
  await recipient.fakes.files.writeBytes(path, Uint8Array.of(0xff), 0);

  const {errorCode} = await waitOn(recipient);
  await dispatchOn(recipient, retryTransfer);

  expect(errorCode).toBe('TRANSFER_CORRUPT');
  await expectDelivery();
});

test('a full disk is reported, and a retry works once there is space', async () => {
  const {recipient, waitOn, dispatchOn, expectDelivery} = await startTransfer();
  recipient.fakes.files.freeBytes = 0;

  const {errorCode} = await waitOn(recipient);
  recipient.fakes.files.freeBytes = 1e9;
  await dispatchOn(recipient, retryTransfer);

  expect(errorCode).toBe('STORAGE_FULL');
  await expectDelivery();
});

test('a nearly full phone downloads nothing until the user asks', async () => {
  const {network, phones} = await createPremiumChain(['A', 'B']);
  phones[1].fakes.files.freeBytes = 100e6;

  const message = await sendFile(phones[0], phones[1], FILE);
  await network.advanceTime(10000);

  expect((await readStatus(phones[1], message)).errorCode).toBe(
    'DOWNLOAD_PAUSED',
  );
  expect(listMediaFiles(phones[1])).toEqual([]);
});
