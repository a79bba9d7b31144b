import {moveOutOfRange} from '../../messaging/messagingHelpers';
import {createChain, createTestNetwork} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {submitText} from '../chat/chatHelpers';

const DISCOVERY_TIMEOUT_MS = 30000;

const openChatWith = async (screen, name) => {
  await screen.pressControl(/\d+ nearby/);
  await screen.pressText(name);
};

/** Takes A and B online by their switches, and opens Nearby on both. */
const renderNearbyLists = async passphraseOfA => {
  const network = createTestNetwork();
  const options = {channel: 5, isOnline: false};
  await network.addPhone({...options, name: 'Ana', passphrase: passphraseOfA});
  await network.addPhone({...options, name: 'Ben', x: 10});
  const rendered = await renderPhones({network});
  for (const screen of rendered.screens) {
    await screen.pressControl('Online');
    await screen.pressControl('0 nearby');
  }
  return rendered;
};

const readSafetyNumber = screen =>
  screen.getAllByText(/^\d{5}$/).map(group => group.props.children);

test('acceptance 2: phones on channel 5 list each other within 30 s', async () => {
  const {
    screens: [a, b],
    advanceTime,
  } = await renderNearbyLists(null);

  await advanceTime(DISCOVERY_TIMEOUT_MS);

  expect(a.getByText('Ben')).toBeOnTheScreen();
  expect(b.getByText('Ana')).toBeOnTheScreen();
});

test('acceptance 3: phones with different passphrases never list each other', async () => {
  const {
    screens: [a, b],
    advanceTime,
  } = await renderNearbyLists('owl');

  await advanceTime(4 * DISCOVERY_TIMEOUT_MS);

  expect(a.queryByText('Ben')).toBeNull();
  expect(b.queryByText('Ana')).toBeNull();
  expect(a.getByText('Nobody in range yet')).toBeOnTheScreen();
  expect(b.getByText('Nobody in range yet')).toBeOnTheScreen();
});

test('acceptance 4: a direct text crosses a relay that sees only ciphertext', async () => {
  const text = 'Meet at the second bridge';
  const {network, phones} = await createChain(['Ana', 'Ben', 'Cai']);
  const [sender, relay, recipient] = phones;
  const relayLog = [];
  relay.fakes.nearby.on('payloadReceived', ({bytes}) => relayLog.push(bytes));
  const {
    screens: [a, c],
  } = await renderPhones({network, phones: [sender, recipient]});
  await openChatWith(a, 'Cai');

  await submitText(a, text);
  await a.waitForText('Delivered');
  await c.pressControl(/Chats/);

  expect(a.getByText('Nearby · via Ben')).toBeOnTheScreen();
  expect(c.getByText(text)).toBeOnTheScreen();
  expect(relayLog.length).toBeGreaterThan(0);
  expect(Buffer.concat(relayLog).includes(text)).toBe(false);
  expect([...relay.fakes.keyValueStore.entries.values()].join()).not.toContain(
    text,
  );
});

test('acceptance 5: a queued text is delivered when its recipient returns', async () => {
  const {network, phones} = await createChain(['Ana', 'Cai']);
  await moveOutOfRange(network, phones[1]);
  const {
    screens: [a, c],
    advanceTime,
    runInAct,
  } = await renderPhones({network});
  await openChatWith(a, 'Cai');
  await submitText(a, 'Where are you?');
  await advanceTime(5000);
  expect(a.getByText('Queued')).toBeOnTheScreen();

  await runInAct(() => phones[1].moveTo(10, 0));
  await advanceTime(DISCOVERY_TIMEOUT_MS);
  await c.pressControl(/Chats/);

  expect(a.getByText('Delivered')).toBeOnTheScreen();
  expect(c.getByText('Where are you?')).toBeOnTheScreen();
});

test('acceptance 6: a group text among three peers shows "Received by 2"', async () => {
  const {
    screens: [a, b, c],
    advanceTime,
  } = await renderPhones(await createChain(['Ana', 'Ben', 'Cai']));

  await submitText(a, 'Lunch at the lake', 'Message everyone');
  await advanceTime(5000);

  expect(a.getByText('Received by 2')).toBeOnTheScreen();
  expect(b.getByText('Lunch at the lake')).toBeOnTheScreen();
  expect(c.getByText('Lunch at the lake')).toBeOnTheScreen();
});

test('acceptance 11: both phones show the same 30 digits, and "Mark verified" persists', async () => {
  const {
    screens: [a, b],
  } = await renderPhones(await createChain(['Ana', 'Ben']));
  for (const [screen, name] of [
    [a, 'Ben'],
    [b, 'Ana'],
  ]) {
    await screen.pressControl('1 nearby');
    await screen.longPressControl(new RegExp(name));
    await screen.pressControl('Verify');
  }
  expect(readSafetyNumber(a)).toHaveLength(6);
  expect(readSafetyNumber(a)).toEqual(readSafetyNumber(b));

  await a.pressControl('Mark verified');
  await a.restartPhone();
  await a.openRoute('SafetyNumber', {peerId: b.phone.id});

  expect(a.getByText('Verified')).toBeOnTheScreen();
});
