import {getDirectConversationId} from '../../../src/messaging/conversationIds';
import {getLocalMessageId} from '../../../src/messaging/message';
import {getTransferStatus} from '../../../src/media/transferStatus';
import {sendPickedFile, sendPickedPhoto} from '../../../src/redux/mediaThunks';
import {selectTransfer} from '../../../src/redux/transfersSlice';
import {areBytesEqual} from '../../../src/utils/bytes';
import {createChain} from '../../support/createTestNetwork';
import {getConversationId} from '../../support/readConversations';

/** Returns a file whose every chunk differs from the others. */
export const createDataFile = (sizeBytes, name = 'trail-map.pdf') => {
  const words = new Uint32Array(Math.ceil(sizeBytes / 4)).map(
    (_, index) => index,
  );
  const bytes = new Uint8Array(words.buffer, 0, sizeBytes);
  return {bytes, name, mimeType: 'application/pdf'};
};

/** Returns a chain of Premium phones on one channel. */
export const createPremiumChain = (
  names,
  {passphrase, ...networkOptions} = {},
) =>
  createChain(
    names.map(name => ({name, passphrase, premium: true})),
    networkOptions,
  );

const pickAndSend = async (createThunk, {sender, recipient, file}) => {
  sender.fakes.pickers.nextFile = file;
  const picked = await sender.fakes.pickers.pickFile();
  return sender.dispatch(
    createThunk(getConversationId(sender, recipient), picked),
  );
};

/** Sends to the group when `recipient` is null. */
export const sendFile = (sender, recipient, file) =>
  pickAndSend(sendPickedFile, {sender, recipient, file});

export const sendPhoto = (sender, recipient, file) =>
  pickAndSend(sendPickedPhoto, {sender, recipient, file});

/** Returns `phone`'s stored copy of the sender's `message`, or null. */
export const readCopy = (phone, {scope, conversationId, senderId, wireId}) =>
  phone.runtime.context.messaging.getMessage(
    scope === 'direct' && senderId !== phone.id
      ? getDirectConversationId(senderId)
      : conversationId,
    getLocalMessageId(phone.id, senderId, wireId),
  );

export const readStatus = async (phone, message) => {
  const copy = await readCopy(phone, message);
  return (
    copy && getTransferStatus(copy, selectTransfer(phone.getState(), copy.id))
  );
};

const readReceivedBytes = async (phone, message) =>
  phone.fakes.files.contents.get((await readCopy(phone, message))?.mediaPath);

export const hasReceivedFile = async (phone, message, {bytes}) => {
  const receivedBytes = await readReceivedBytes(phone, message);
  return Boolean(receivedBytes) && areBytesEqual(receivedBytes, bytes);
};

/** Resolves to the first status of `message` on `phone` that `isExpected`. */
export const waitForStatus = async (network, phone, message, isExpected) => {
  let status;
  await network.waitUntil(async () => {
    status = await readStatus(phone, message);
    return status && isExpected(status);
  }, 180000);
  return status;
};

export const isHalfDone = ({progress}) => progress >= 0.5;
export const isSettled = ({isPending}) => !isPending;

export const listMediaFiles = ({fakes: {files}}) =>
  [...files.contents.keys()].filter(path =>
    /^\/(cache|documents\/media)\//.test(path),
  );
