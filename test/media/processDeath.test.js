import {areBytesEqual} from '../../src/utils/bytes';
import {readAllMessages} from '../support/readConversations';
import {
  createDataFile,
  createPremiumChain,
  listMediaFiles,
  sendFile,
} from './support/transferHelpers';

const FILE = createDataFile(6000);
const WRITE_METHODS = {
  keyValueStore: ['setMany', 'removeMany'],
  files: ['writeBytes', 'moveFile', 'deletePath'],
};
// Quick reconnection keeps the many runs short.
const RADIO = {lossDetectionMs: 1000, connectFailureRate: 0};

/** Kills `phone` right after its write number `writeNumber`, and relaunches it. */
const killAfterWrite = (network, phone, writeNumber) => {
  let writeCount = 0;
  const wrapMethod = (service, name) => {
    const runWrite = service[name];
    service[name] = (...args) => {
      const result = runWrite(...args);
      writeCount += 1;
      if (writeCount !== writeNumber) {
        return result;
      }
      phone.kill();
      network.scheduler.startTimer(0, phone.launch);
      return new Promise(() => {});
    };
  };
  Object.entries(WRITE_METHODS).forEach(([serviceName, names]) =>
    names.forEach(name => wrapMethod(phone.fakes[serviceName], name)),
  );
  return () => writeCount >= writeNumber;
};

const describeChat = async (phone, other) => {
  const messages = await readAllMessages(phone, other);
  const paths = messages.map(({mediaPath}) => mediaPath);
  const readFile = path =>
    phone.fakes.files.contents.get(path) ?? new Uint8Array();
  return {
    messages: messages.map(({status, mediaPath}) => ({
      status,
      isIntact: areBytesEqual(readFile(mediaPath), FILE.bytes),
    })),
    // The picker's own copy is in the cache, which Android reclaims.
    orphanPaths: listMediaFiles(phone).filter(
      path => !paths.includes(path) && !path.startsWith('/cache/copy'),
    ),
  };
};

/** Returns both chats after a death, or null if there was no such write. */
const runWithDeath = async (killedIndex, writeNumber) => {
  const {network, phones} = await createPremiumChain(['A', 'B'], {
    radio: RADIO,
  });
  const [sender, recipient] = phones;
  await network.advanceTime(1000);
  const wasKilled = killAfterWrite(network, phones[killedIndex], writeNumber);
  sendFile(sender, recipient, FILE);
  await network.advanceTime(2000);
  if (!wasKilled()) {
    return null;
  }
  await network.advanceTime(60000);
  return [
    await describeChat(sender, recipient),
    await describeChat(recipient, sender),
  ];
};

const runWithEachDeath = async killedIndex => {
  const outcomes = [];
  let outcome;
  while ((outcome = await runWithDeath(killedIndex, outcomes.length + 1))) {
    outcomes.push(outcome);
  }
  return outcomes;
};

const DELIVERED = {
  messages: [{status: 'delivered', isIntact: true}],
  orphanPaths: [],
};
const NEVER_SENT = {messages: [], orphanPaths: []};

test('a recipient that dies at any write still gets the file, once', async () => {
  const outcomes = await runWithEachDeath(1);

  expect(outcomes.length).toBeGreaterThan(6);
  expect(outcomes).toEqual(outcomes.map(() => [DELIVERED, DELIVERED]));
});

test('a sender that dies at any write delivers what it showed, and leaves no orphan', async () => {
  const outcomes = await runWithEachDeath(0);

  expect(outcomes.at(-1)).toEqual([DELIVERED, DELIVERED]);
  expect(outcomes).toEqual(
    outcomes.map(([{messages}]) =>
      messages.length > 0 ? [DELIVERED, DELIVERED] : [NEVER_SENT, NEVER_SENT],
    ),
  );
});
