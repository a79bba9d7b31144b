import {CHUNK_BYTES} from '../../src/media/transferFormat';
import {goOffline, goOnline} from '../../src/redux/connectionThunks';
import {retryTransfer} from '../../src/redux/mediaThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {canReach, OUT_OF_RANGE_M} from '../support/reachability';
import {FILE, startTransfer} from './support/startTransfer';
import {
  createDataFile,
  createPremiumChain,
  hasReceivedFile,
  isSettled,
  listMediaFiles,
  readCopy,
  readStatus,
  sendFile,
  waitForStatus,
} from './support/transferHelpers';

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
