import fc from 'fast-check';

import {createTransferChannel} from '../../src/media/createTransferChannel';
import {getMediaId, StopReason} from '../../src/media/transferFormat';
import {sendMediaFile} from '../../src/redux/mediaThunks';
import {sendText} from '../../src/redux/conversationThunks';
import {selectShouldBlurPhoto} from '../../src/redux/transfersSlice';
import {getConversationId} from '../support/readConversations';
import {createOversizedJpeg} from './support/photoFiles';
import {
  createDataFile,
  createPremiumChain,
  isHalfDone,
  isSettled,
  listMediaFiles,
  sendFile,
  waitForStatus,
} from './support/transferHelpers';

const FILE = createDataFile(100000);

/** A sends to C through B. `channel` sends transfer packets as B. */
const startRelayedTransfer = async () => {
  const {network, phones} = await createPremiumChain(['A', 'B', 'C']);
  const [sender, relay, recipient] = phones;
  const message = await sendFile(sender, recipient, FILE);
  await waitForStatus(network, recipient, message, isHalfDone);
  const channel = createTransferChannel(relay.runtime.context);
  return {
    network,
    sender,
    recipient,
    message,
    channel,
    mediaId: getMediaId(message),
  };
};

test('neither end serves a direct file to a third phone', async () => {
  const {network, sender, recipient, channel, mediaId} =
    await startRelayedTransfer();
  const chunks = [];
  channel.onChunk(chunk => chunks.push(chunk));
  const request = {
    mediaId,
    sessionId: 1,
    chunkIndex: 0,
    windowSize: 8,
    isProbe: true,
  };

  channel.sendRequest(request, {peerId: sender.id});
  channel.sendRequest(request, {peerId: recipient.id});
  await network.advanceTime(5000);

  expect(chunks).toEqual([]);
});

test('a third phone cannot stop a transfer', async () => {
  const {network, sender, recipient, message, channel, mediaId} =
    await startRelayedTransfer();
  const stop = {reason: StopReason.CANCELLED, mediaId};

  channel.sendStop(stop, {peerId: sender.id});
  channel.sendStop(stop, {peerId: recipient.id});

  const status = await waitForStatus(network, sender, message, isSettled);
  expect(status.isComplete).toBe(true);
});

test('arbitrary requests for a group file cause no error', async () => {
  const {network, phones} = await createPremiumChain(['A', 'B']);
  const mediaId = getMediaId(
    await sendFile(phones[0], null, createDataFile(9000)),
  );
  const channel = createTransferChannel(phones[1].runtime.context);
  const requests = fc.record({
    sessionId: fc.nat(3),
    chunkIndex: fc.oneof(fc.nat(6), fc.nat(65535)),
    windowSize: fc.nat(255),
    isProbe: fc.boolean(),
  });

  for (const request of fc.sample(requests, {seed: 1, numRuns: 100})) {
    channel.sendRequest({...request, mediaId}, {peerId: phones[0].id});
    await network.advanceTime(100);
  }

  expect(phones.flatMap(({loggedErrors}) => loggedErrors)).toEqual([]);
});

test('a received photo that declares huge dimensions is deleted undecoded', async () => {
  const {network, phones} = await createPremiumChain(['A', 'B']);
  const [sender, recipient] = phones;
  const path = '/cache/huge';
  await sender.fakes.files.writeBytes(path, createOversizedJpeg(60000), 0);

  const message = await sender.dispatch(
    sendMediaFile({
      conversationId: getConversationId(sender, recipient),
      kind: 'photo',
      path,
      media: {name: 'a.jpg', mimeType: 'image/jpeg', width: 8, height: 8},
    }),
  );

  const status = await waitForStatus(network, recipient, message, isSettled);
  expect(status.errorCode).toBe('IMAGE_UNREADABLE');
  expect(listMediaFiles(recipient)).toEqual([]);
});

describe('a group photo', () => {
  const isBlurredAfter = async (passphrase, getWriter) => {
    const {network, phones} = await createPremiumChain(['A', 'B'], {
      passphrase,
    });
    const [writer, reader] = getWriter(phones);
    await writer.dispatch(
      sendText({conversationId: getConversationId(writer, reader), text: 'hi'}),
    );
    await network.advanceTime(1000);
    const photo = {isOwn: false, scope: 'group', senderId: phones[0].id};
    return selectShouldBlurPhoto(phones[1].getState(), photo);
  };
  const getSenderFirst = phones => phones;
  const getViewerFirst = phones => [...phones].reverse();

  test('is blurred on a public channel, even if its sender wrote to the user', async () => {
    expect(await isBlurredAfter(null, getSenderFirst)).toBe(true);
  });

  test('is not blurred once the user has written to its sender', async () => {
    expect(await isBlurredAfter(null, getViewerFirst)).toBe(false);
  });

  test('is not blurred on a channel with a passphrase', async () => {
    expect(await isBlurredAfter('owl', getSenderFirst)).toBe(false);
  });
});
