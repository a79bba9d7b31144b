import {MAX_PEER_COUNT} from '../../src/messaging/peerRules';
import {changeChannel} from '../../src/redux/connectionThunks';
import {selectDirectConversations} from '../../src/redux/conversationsSlice';
import {
  selectAllPeers,
  selectKeyChange,
  selectNearbyPeers,
  selectPeerById,
  selectPeerLabel,
} from '../../src/redux/peersSlice';
import {
  confirmKeyChange,
  dismissKeyChange,
  getSafetyNumber,
  updatePeer,
  verifyScannedCode,
} from '../../src/redux/peerThunks';
import {saveProfile} from '../../src/redux/profileThunks';
import {createChain} from '../support/createTestNetwork';
import {canReach} from '../support/reachability';
import {
  createPair,
  deliverText,
  getStatus,
  moveOutOfRange,
  readBodies,
  sendTextTo,
} from './messagingHelpers';

const getPeer = (phone, other) => selectPeerById(phone.getState(), other.id);

const listNearby = phone =>
  selectNearbyPeers(phone.getState()).map(({name, hops, isReachable}) =>
    isReachable ? [name, hops] : [name, 'out of range'],
  );

describe('the nearby list', () => {
  test('is ordered by hops', async () => {
    const {phones} = await createChain(['Ana', 'Zoe', 'Ben']);

    expect(listNearby(phones[0])).toEqual([
      ['Zoe', 0],
      ['Ben', 1],
    ]);
  });

  test('shows a peer that left as out of range within 45 s', async () => {
    const {network, ana, ben} = await createPair();

    ben.moveTo(1000, 0);
    await network.advanceTime(45000);

    expect(listNearby(ana)).toEqual([['Ben', 'out of range']]);
  });

  test('leaves out the people of another channel', async () => {
    const {ana} = await createPair();

    await ana.dispatch(changeChannel({number: 9, passphrase: null}));

    expect(listNearby(ana)).toEqual([]);
  });

  test('follows a change of name', async () => {
    const {network, ana, ben} = await createPair();

    await ben.dispatch(saveProfile({name: 'Benno', color: 1}));
    await network.advanceTime(15000);

    expect(listNearby(ana)).toEqual([['Benno', 0]]);
  });

  test('tells apart people whose names look alike', async () => {
    const {phones} = await createChain(['Ana', 'Zoë', 'zoe']);
    const [ana, first, second] = phones;

    const labels = [first, second].map(({id}) =>
      selectPeerLabel(ana.getState(), id),
    );

    expect(labels).toEqual([
      `Zoë #${first.id.slice(0, 4)}`,
      `zoe #${second.id.slice(0, 4)}`,
    ]);
  });

  test('a full table forgets untrusted peers, never a blocked peer', async () => {
    const {network, ana, ben} = await createPair();
    await ana.dispatch(updatePeer(ben.id, {blocked: true}));
    await moveOutOfRange(network, ben);
    const {peers, identity} = ana.runtime.context;

    for (let index = 0; index < MAX_PEER_COUNT + 5; index += 1) {
      const {publicKey} = identity;
      await peers.recordPeer({
        id: `id${index}`,
        name: `N${index}`,
        color: 0,
        publicKey,
      });
    }
    await ana.restart();

    expect(selectAllPeers(ana.getState())).toHaveLength(MAX_PEER_COUNT);
    expect(getPeer(ana, ben).blocked).toBe(true);
  });
});

describe('the safety number', () => {
  test('has the same 30 digits on both phones', async () => {
    const {ana, ben} = await createPair();

    const {digits} = ana.dispatch(getSafetyNumber(ben.id));

    expect(digits).toMatch(/^\d{30}$/);
    expect(ben.dispatch(getSafetyNumber(ana.id)).digits).toBe(digits);
  });

  test('a matching code verifies the peer permanently', async () => {
    const {ana, ben} = await createPair();
    const {qrText} = ben.dispatch(getSafetyNumber(ana.id));

    expect(await ana.dispatch(verifyScannedCode(ben.id, qrText))).toBe('match');

    await ana.restart();
    expect(getPeer(ana, ben).verified).toBe(true);
  });

  test.each([
    ['mismatch', `earshot-safety:1:${'0'.repeat(64)}`],
    ['foreign', 'WIFI:S:hut;;'],
  ])('a %s code verifies nobody', async (expectedResult, text) => {
    const {ana, ben} = await createPair();

    expect(await ana.dispatch(verifyScannedCode(ben.id, text))).toBe(
      expectedResult,
    );

    expect(getPeer(ana, ben).verified).toBe(false);
  });
});

describe('a known name with a new key', () => {
  const reinstallPhone = async () => {
    const {network, ana, ben: oldBen} = await createPair();
    await deliverText(network, oldBen, ana, 'earlier');
    await ana.dispatch(updatePeer(oldBen.id, {verified: true}));
    await moveOutOfRange(network, oldBen);
    const waiting = await sendTextTo(ana, oldBen, 'waiting');
    const newBen = await network.addPhone({name: 'Ben', x: 40});
    await network.waitUntil(() => canReach(ana, newBen));
    await network.advanceTime(5000);
    const keyChange = {oldPeerId: oldBen.id, newPeerId: newBen.id};
    return {network, ana, oldBen, newBen, waiting, keyChange};
  };

  test('warns in both chats', async () => {
    const {ana, oldBen, newBen, keyChange} = await reinstallPhone();

    expect(selectKeyChange(ana.getState(), oldBen.id)).toEqual(keyChange);
    expect(selectKeyChange(ana.getState(), newBen.id)).toEqual(keyChange);
  });

  test('gets neither trust nor messages until the user confirms', async () => {
    const {ana, oldBen, newBen, waiting} = await reinstallPhone();

    expect([oldBen, newBen].map(p => getPeer(ana, p).verified)).toEqual([
      true,
      false,
    ]);
    expect(await getStatus(ana, waiting)).toBe('queued');
    expect(await readBodies(newBen, ana)).toEqual([]);
  });

  test('confirming moves the chat and delivers what was waiting', async () => {
    const {network, ana, newBen, keyChange} = await reinstallPhone();

    await ana.dispatch(confirmKeyChange(keyChange));
    await network.advanceTime(1000);

    expect(await readBodies(ana, newBen)).toEqual(['earlier', 'waiting']);
    expect(await readBodies(newBen, ana)).toEqual(['waiting']);
    expect(selectDirectConversations(ana.getState())).toMatchObject([
      {peerId: newBen.id, waitingCount: 0, unreadCount: 1},
    ]);
  });

  test('confirming leaves one unverified person and no warning', async () => {
    const {ana, newBen, keyChange} = await reinstallPhone();

    await ana.dispatch(confirmKeyChange(keyChange));

    expect(selectNearbyPeers(ana.getState())).toMatchObject([
      {id: newBen.id, verified: false},
    ]);
    expect(selectKeyChange(ana.getState(), newBen.id)).toBeNull();
  });

  test('a dismissed warning stays away after a restart', async () => {
    const {network, ana, newBen, keyChange} = await reinstallPhone();

    await ana.dispatch(dismissKeyChange(keyChange));
    await ana.restart();
    await network.waitUntil(() => canReach(ana, newBen));

    expect(selectKeyChange(ana.getState(), newBen.id)).toBeNull();
  });
});
