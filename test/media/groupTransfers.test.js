import {changeChannel, goOffline} from '../../src/redux/connectionThunks';
import {deleteMessage} from '../../src/redux/conversationThunks';
import {cancelTransfer, retryTransfer} from '../../src/redux/mediaThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {OUT_OF_RANGE_M} from '../support/reachability';
import {
  createDataFile,
  createPremiumChain,
  hasReceivedFile,
  isHalfDone,
  isSettled,
  listMediaFiles,
  readCopy,
  sendFile,
  waitForStatus,
} from './support/transferHelpers';

const FILE = createDataFile(120000);

const createGroup = async (names = ['A', 'B', 'C']) => {
  const {network, phones} = await createPremiumChain(names, {
    passphrase: 'owl',
  });
  return {
    network,
    phones,
    waitOn: (phone, message, isExpected = isSettled) =>
      waitForStatus(network, phone, message, isExpected),
  };
};

const sendWhileMemberIsAway = async () => {
  const {network, phones, waitOn} = await createGroup();
  const [sender, neighbor, member] = phones;
  member.moveTo(OUT_OF_RANGE_M, 0);
  await network.advanceTime(40000);
  const message = await sendFile(sender, null, FILE);
  await waitOn(neighbor, message);
  return {sender, neighbor, member, message, waitOn};
};

test('every member gets the file, and it crosses each link once', async () => {
  const {network, phones} = await createGroup(['A', 'B', 'C', 'D']);
  const getSentBytes = () => network.radio.getTotals().totalBytesSent;
  const initialBytes = getSentBytes();

  const message = await sendFile(phones[0], null, FILE);
  await network.waitUntil(
    async () => (await readCopy(phones[0], message)).receivedCount === 3,
  );

  expect(await hasReceivedFile(phones[3], message, FILE)).toBe(true);
  expect(getSentBytes() - initialBytes).toBeLessThan(
    3 * FILE.bytes.length * 1.15,
  );
});

test('a member who returns gets the file from a neighbor after its sender left', async () => {
  const {sender, member, message, waitOn} = await sendWhileMemberIsAway();
  await sender.dispatch(goOffline());

  member.moveTo(80, 0);
  await waitOn(member, message);

  expect(await hasReceivedFile(member, message, FILE)).toBe(true);
});

test.each([
  ['cancels', cancelTransfer],
  [
    'deletes the message',
    ({conversationId, id}) => deleteMessage(conversationId, id),
  ],
])(
  'a member still gets the file when its neighbor %s',
  async (_, createThunk) => {
    const {phones, waitOn} = await createGroup();
    const [sender, neighbor, member] = phones;
    const message = await sendFile(sender, null, FILE);
    await waitOn(neighbor, message, isHalfDone);

    await neighbor.dispatch(createThunk(await readCopy(neighbor, message)));
    await waitOn(member, message);

    expect(await hasReceivedFile(member, message, FILE)).toBe(true);
  },
);

test('a file that a neighbor altered is fetched again from its sender', async () => {
  const {neighbor, member, message, waitOn} = await sendWhileMemberIsAway();
  const [path] = listMediaFiles(neighbor);
  await neighbor.fakes.files.writeBytes(path, Uint8Array.of(0xff), 0);

  member.moveTo(80, 0);
  await waitOn(member, message);

  expect(await hasReceivedFile(member, message, FILE)).toBe(true);
});

test("the sender's cancellation reaches members beyond its neighbors", async () => {
  const {phones, waitOn} = await createGroup();
  const message = await sendFile(phones[0], null, FILE);
  await waitOn(phones[1], message, isHalfDone);

  await phones[0].dispatch(cancelTransfer(message));

  expect((await waitOn(phones[2], message)).errorCode).toBe(
    'CANCELLED_BY_SENDER',
  );
});

test('files sent from both ends at once all arrive', async () => {
  const {phones, waitOn} = await createGroup();
  const file = createDataFile(20000);
  const messages = [];
  for (const sender of [0, 2, 0, 2, 0, 2, 0, 2].map(index => phones[index])) {
    messages.push(await sendFile(sender, null, file));
  }

  for (const message of messages) {
    const farEnd = message.senderId === phones[0].id ? phones[2] : phones[0];
    await waitOn(farEnd, message);
    expect(await hasReceivedFile(farEnd, message, file)).toBe(true);
  }
});

test('a phone does not pass on the files of someone it blocked', async () => {
  const {network, phones, waitOn} = await createGroup(['A', 'B', 'C']);
  const [sender, neighbor, member] = phones;
  member.fakes.files.freeBytes = 100e6;
  const message = await sendFile(sender, null, FILE);
  await waitOn(neighbor, message);
  await neighbor.dispatch(updatePeer(sender.id, {blocked: true}));

  await member.dispatch(retryTransfer(await readCopy(member, message)));
  await network.advanceTime(30000);

  expect(listMediaFiles(member)).toEqual([]);
});

test('a download waits while its phone is on another channel', async () => {
  const {network, phones, waitOn} = await createGroup(['A', 'B']);
  const message = await sendFile(phones[0], null, FILE);
  await waitOn(phones[1], message, isHalfDone);
  const moveAllTo = number =>
    Promise.all(
      phones.map(phone =>
        phone.dispatch(changeChannel({number, passphrase: 'owl'})),
      ),
    );

  await moveAllTo(6);
  await network.advanceTime(30000);
  await moveAllTo(5);
  await waitOn(phones[1], message);

  expect(await hasReceivedFile(phones[1], message, FILE)).toBe(true);
});

test('on a public channel, a member who missed the envelope still gets the file', async () => {
  const {network, phones} = await createPremiumChain(['A', 'B']);
  const [sender, neighbor] = phones;
  const message = await sendFile(sender, null, FILE);
  await waitForStatus(network, neighbor, message, isSettled);

  const member = await network.addPhone({name: 'C', x: 80});
  await waitForStatus(network, member, message, isSettled);

  expect(await hasReceivedFile(member, message, FILE)).toBe(true);
});
