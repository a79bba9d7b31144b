import {
  createDataFile,
  createPremiumChain,
  hasReceivedFile,
  isHalfDone,
  isSettled,
  readCopy,
  sendFile,
  waitForStatus,
} from './transferHelpers';

export const FILE = createDataFile(150000);

/** Starts a transfer from the first phone to the last, and runs half of it. */
export const startTransfer = async (names = ['A', 'B']) => {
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
