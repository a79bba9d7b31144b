import {
  selectConversation,
  selectDirectConversations,
} from '../../src/redux/conversationsSlice';
import {deleteConversation} from '../../src/redux/conversationThunks';
import {selectPeerById} from '../../src/redux/peersSlice';
import {updatePeer} from '../../src/redux/peerThunks';
import {MINUTE_MS} from '../../src/utils/time';
import {createSinglePhone} from '../support/createTestNetwork';
import {
  addLocalTexts,
  createNumberedBodies,
  createPair,
  createSeparatedPair,
  deliverText,
  getConversationId,
  getStatus,
  readAllMessages,
  readBodies,
  sendTextTo,
  showConversation,
  waitForStatus,
} from './messagingHelpers';

/**
 * Kills `phone` at its `stepNumber`th step. Each storage write is two steps:
 * before and after it takes effect. Returns a function that ends the watch and
 * tells whether the kill happened.
 */
const killAtWriteStep = (phone, stepNumber) => {
  const {keyValueStore} = phone.fakes;
  const {setMany, removeMany} = keyValueStore;
  let stepCount = 0;
  const countStep = async () => {
    stepCount += 1;
    if (stepCount === stepNumber) {
      phone.kill();
      await new Promise(() => {});
    }
  };
  const wrapWrite = write => async argument => {
    await countStep();
    await write(argument);
    await countStep();
  };
  keyValueStore.setMany = wrapWrite(setMany);
  keyValueStore.removeMany = wrapWrite(removeMany);
  return () => {
    Object.assign(keyValueStore, {setMany, removeMany});
    return stepCount >= stepNumber;
  };
};

const corruptRecord = async (phone, keyPrefix, index = 0) => {
  const {entries} = phone.fakes.keyValueStore;
  const key = [...entries.keys()]
    .filter(k => k.startsWith(keyPrefix))
    .at(index);
  entries.set(key, '{"truncated');
  await phone.restart();
  return key;
};

describe('process death at each storage write', () => {
  const runWithDeath = async (scope, killedName, stepNumber) => {
    const pair = await createPair();
    const {network, ana, ben} = pair;
    const [recipient, sender] = scope === 'direct' ? [ben, ana] : [];
    const stopWatching = killAtWriteStep(pair[killedName], stepNumber);
    let isAccepted = false;
    showConversation(ben, sender);
    sendTextTo(ana, recipient, 'hello').then(() => (isAccepted = true));
    await network.advanceTime(2000);
    const wasKilled = stopWatching();
    await pair[killedName].restart();
    showConversation(ben, sender);
    await network.advanceTime(1.5 * MINUTE_MS);
    const sent = await readAllMessages(ana, recipient);
    return {wasKilled, isAccepted, sent, bodies: await readBodies(ben, sender)};
  };

  test.each([
    ['direct', 'ana', 'read'],
    ['direct', 'ben', 'read'],
    ['group', 'ana', 'delivered'],
    ['group', 'ben', 'delivered'],
  ])('loses no %s message when %s dies', async (scope, killedName, status) => {
    let stepNumber = 0;
    let run;
    do {
      stepNumber += 1;
      run = await runWithDeath(scope, killedName, stepNumber);
      const expectedCount = run.isAccepted ? 1 : run.sent.length;

      expect({
        stepNumber,
        statuses: run.sent.map(message => message.status),
        bodies: run.bodies,
      }).toEqual({
        stepNumber,
        statuses: Array(expectedCount).fill(status),
        bodies: Array(expectedCount).fill('hello'),
      });
    } while (run.wasKilled);
    expect(stepNumber).toBeGreaterThan(4);
  });
});

describe('a full disk', () => {
  test('refuses a send with a clear error and shows nothing', async () => {
    const {ana, ben} = await createPair();
    ana.fakes.keyValueStore.isFull = true;

    await expect(sendTextTo(ana, ben, 'hello')).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });

    expect(selectDirectConversations(ana.getState())).toEqual([]);
  });

  test('acknowledges nothing until the message could be stored', async () => {
    const {network, ana, ben} = await createPair();
    ben.fakes.keyValueStore.isFull = true;
    const message = await sendTextTo(ana, ben, 'hello');
    await network.advanceTime(MINUTE_MS);
    expect(await getStatus(ana, message)).toBe('sent');

    ben.fakes.keyValueStore.isFull = false;
    await waitForStatus(network, ana, message, 'delivered', 2 * MINUTE_MS);

    expect(await readBodies(ben, ana)).toEqual(['hello']);
  });

  test('tells the receiver that messages cannot be saved', async () => {
    const {network, ana, ben} = await createPair();
    ben.fakes.keyValueStore.isFull = true;

    await sendTextTo(ana, ben, 'hello');
    await network.advanceTime(MINUTE_MS);

    expect(ben.fakes.notifier.calls.map(call => call.title)).toEqual([
      "Can't receive messages",
    ]);
  });

  test('takes back a block that could not be saved', async () => {
    const {ana, ben} = await createPair();
    ana.fakes.keyValueStore.isFull = true;

    await expect(
      ana.dispatch(updatePeer(ben.id, {blocked: true})),
    ).rejects.toMatchObject({code: 'STORAGE_FULL'});

    expect(selectPeerById(ana.getState(), ben.id).blocked).toBe(false);
  });
});

describe('a corrupt record', () => {
  const BODIES = createNumberedBodies(300);

  const createHistory = async () => {
    const {phone} = await createSinglePhone();
    await addLocalTexts(phone, null, BODIES);
    return phone;
  };

  test.each([
    'messageIndex:',
    'messageDirectory:',
    'conversation:',
    'conversationIds',
  ])('%s is rebuilt from the messages', async keyPrefix => {
    const phone = await createHistory();

    await corruptRecord(phone, keyPrefix);

    expect(await readBodies(phone)).toEqual(BODIES);
  });

  test('a message is skipped, logged and not overwritten', async () => {
    const phone = await createHistory();

    const key = await corruptRecord(phone, 'message:');

    expect(await readBodies(phone)).toEqual(BODIES.slice(1));
    expect(phone.loggedErrors.at(-1).error.code).toBe('RECORD_UNREADABLE');
    expect(phone.fakes.keyValueStore.entries.get(key)).toBe('{"truncated');
  });

  test('the latest message gives way to the one before it', async () => {
    const phone = await createHistory();

    await corruptRecord(phone, 'message:', -1);

    const summary = selectConversation(
      phone.getState(),
      getConversationId(phone),
    );
    expect(summary.lastMessage.body).toBe(BODIES.at(-2));
  });

  test('a damaged index does not hide messages from deletion', async () => {
    const phone = await createHistory();
    await corruptRecord(phone, 'messageIndex:');

    await phone.dispatch(deleteConversation(getConversationId(phone)));

    expect(await phone.runtime.context.database.listKeys('message:')).toEqual(
      [],
    );
  });

  test('a waiting message is still delivered after its conversation record', async () => {
    const {network, ana, ben} = await createSeparatedPair();
    const message = await sendTextTo(ana, ben, 'hello');

    await corruptRecord(ana, 'conversation:');
    ben.moveTo(40, 0);
    await waitForStatus(network, ana, message, 'delivered');

    expect(await readBodies(ben, ana)).toEqual(['hello']);
  });

  test('the peer list is rebuilt with its blocks', async () => {
    const {network, ana, ben} = await createPair();
    await deliverText(network, ana, ben, 'hello');
    await ana.dispatch(updatePeer(ben.id, {blocked: true}));

    await corruptRecord(ana, 'peerIds');

    expect(selectPeerById(ana.getState(), ben.id).blocked).toBe(true);
  });
});
