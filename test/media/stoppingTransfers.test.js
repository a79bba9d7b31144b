import {goOffline, goOnline} from '../../src/redux/connectionThunks';
import {deleteMessage} from '../../src/redux/conversationThunks';
import {cancelTransfer, retryTransfer} from '../../src/redux/mediaThunks';
import {confirmKeyChange, updatePeer} from '../../src/redux/peerThunks';
import {DAY_MS} from '../../src/utils/time';
import {canReach} from '../support/reachability';
import {readAllMessages} from '../support/readConversations';
import {FILE, startTransfer} from './support/startTransfer';
import {
  createPremiumChain,
  hasReceivedFile,
  listMediaFiles,
  readCopy,
  readStatus,
  sendFile,
} from './support/transferHelpers';

const deleteCopy = ({conversationId, id}) => deleteMessage(conversationId, id);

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

  test('a file that has just arrived stays delivered', async () => {
    const {sender, message, expectDelivery} = await startTransfer();
    await expectDelivery();

    await sender.dispatch(cancelTransfer(message));

    expect((await readCopy(sender, message)).status).toBe('delivered');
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

test('auto-delete removes a partial file', async () => {
  const {network, recipient} = await startTransfer();
  const cutoffMs = recipient.fakes.clock.getWallClockMs();

  await recipient.runtime.context.messaging.runAutoDelete(cutoffMs);
  await network.advanceTime(5000);

  expect(listMediaFiles(recipient)).toEqual([]);
});

describe('after a confirmed key change', () => {
  /** Replaces `phone` by a new installation, which `other` then confirms. */
  const reinstallApp = async (network, phone, other) => {
    phone.kill();
    const newPhone = await network.addPhone({name: phone.name, x: 20});
    await network.waitUntil(() => canReach(other, newPhone));
    await other.dispatch(
      confirmKeyChange({oldPeerId: phone.id, newPeerId: newPhone.id}),
    );
    await network.advanceTime(10000);
    return newPhone;
  };

  test('the new key gets the file that the old one never finished', async () => {
    const {network, sender, recipient, message} = await startTransfer();

    const newRecipient = await reinstallApp(network, recipient, sender);

    expect(await hasReceivedFile(newRecipient, message, FILE)).toBe(true);
  });

  test('an unfinished file from the old key is unavailable, and deleted', async () => {
    const {network, sender, recipient} = await startTransfer();

    const newSender = await reinstallApp(network, sender, recipient);

    const [{mediaError}] = await readAllMessages(recipient, newSender);
    expect(mediaError).toBe('MEDIA_UNAVAILABLE');
    expect(listMediaFiles(recipient)).toEqual([]);
  });
});
