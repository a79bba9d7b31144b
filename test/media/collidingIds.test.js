import {
  createDataFile,
  createPremiumChain,
  hasReceivedFile,
  isSettled,
  sendFile,
  waitForStatus,
} from './support/transferHelpers';

const FIRST_FILE = createDataFile(50000);
const SECOND_FILE = {...FIRST_FILE, bytes: FIRST_FILE.bytes.toReversed()};

/** Makes the next message id of `phone` the same on every phone. */
const fixNextMessageId = ({fakes: {random}}) => {
  const getConstantBytes = byteCount => new Uint8Array(byteCount).fill(7);
  // The first draw names the staged copy, and the second is the message id.
  jest
    .spyOn(random, 'getBytes')
    .mockImplementationOnce(getConstantBytes)
    .mockImplementationOnce(getConstantBytes);
};

test('files that two senders give the same id both arrive intact', async () => {
  const {network, phones} = await createPremiumChain(['A', 'B', 'C']);
  const [firstSender, recipient, secondSender] = phones;
  [firstSender, secondSender].forEach(fixNextMessageId);

  const first = await sendFile(firstSender, null, FIRST_FILE);
  const second = await sendFile(secondSender, null, SECOND_FILE);
  await waitForStatus(network, recipient, first, isSettled);
  await waitForStatus(network, recipient, second, isSettled);

  expect(second.wireId).toBe(first.wireId);
  expect(await hasReceivedFile(recipient, first, FIRST_FILE)).toBe(true);
  expect(await hasReceivedFile(recipient, second, SECOND_FILE)).toBe(true);
});
