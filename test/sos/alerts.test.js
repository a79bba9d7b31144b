import {updatePeer} from '../../src/redux/peerThunks';
import {selectPeerById} from '../../src/redux/peersSlice';
import {selectVisibleAlerts} from '../../src/redux/sosSlice';
import {
  blockSosSender,
  closeAlert,
  dismissAlerts,
  endSos,
  silenceAlarm,
} from '../../src/redux/sosThunks';
import {MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {
  deliverSos,
  getAlarmCount,
  getAlarmState,
  getAlert,
  getOwnSos,
  FIRST_POSITION,
  RINGING,
  SILENT,
} from './sosHelpers';

let network, sender, receiver, other;

const getVisibleNames = phone =>
  selectVisibleAlerts(phone.getState()).map(({name}) => name);

const getOpenSenderId = phone => phone.getState().sos.openSenderId;

beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver, other],
  } = await createChain(['Jonas', 'Rin', 'Aiko']));
});

describe('a blocked sender', () => {
  test('raises no alarm and gets no receipt', async () => {
    await receiver.dispatch(updatePeer(sender.id, {blocked: true}));

    await deliverSos(network, sender);

    expect(getAlarmCount(receiver)).toBe(0);
    expect(getOwnSos(sender).receivers).toEqual([]);
  });

  test('alarms within a minute of being unblocked', async () => {
    await receiver.dispatch(updatePeer(sender.id, {blocked: true}));
    await deliverSos(network, sender);

    await receiver.dispatch(updatePeer(sender.id, {blocked: false}));
    await network.advanceTime(MINUTE_MS);

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('loses the alert that was showing', async () => {
    await deliverSos(network, sender);

    await receiver.dispatch(blockSosSender(sender.id));

    expect(getAlert(receiver, sender)).toBeUndefined();
    expect(getOpenSenderId(receiver)).toBeNull();
  });
});

describe('an alert', () => {
  beforeEach(() => deliverSos(network, sender));

  test('stays on Home when closed, across a restart too', async () => {
    await receiver.dispatch(closeAlert());
    await network.advanceTime(0);

    await receiver.restart();

    expect(getVisibleNames(receiver)).toEqual(['Jonas']);
  });

  test('stays away through updates once dismissed', async () => {
    await receiver.dispatch(dismissAlerts([sender.id]));

    await network.advanceTime(2 * MINUTE_MS);

    expect(getVisibleNames(receiver)).toEqual([]);
  });

  test('is dismissed on that phone only', async () => {
    await receiver.dispatch(dismissAlerts([sender.id]));

    await network.advanceTime(1000);

    expect(getVisibleNames(other)).toEqual(['Jonas']);
  });

  test('gives the compass its target', async () => {
    sender.fakes.location.position = FIRST_POSITION;
    await network.advanceTime(3000);

    const peer = selectPeerById(receiver.getState(), sender.id);

    expect(peer.lastLocation).toMatchObject(FIRST_POSITION);
  });

  test('that nobody has seen stays in front of a later one', async () => {
    await deliverSos(network, other);

    expect(getVisibleNames(receiver)).toEqual(['Jonas', 'Aiko']);
    expect(getOpenSenderId(receiver)).toBe(sender.id);
  });

  test('that was seen gives way to a new one', async () => {
    receiver.dispatch(silenceAlarm());

    await deliverSos(network, other);

    expect(getOpenSenderId(receiver)).toBe(other.id);
    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test('that ends does not silence another', async () => {
    await deliverSos(network, other);

    await sender.dispatch(endSos());
    await network.advanceTime(1000);

    expect(getOpenSenderId(receiver)).toBe(other.id);
    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test('that arrives while the user unlocks the phone stays open', async () => {
    const {system} = receiver.fakes;
    system.requestUnlock = () => deliverSos(network, other).then(() => true);

    await receiver.dispatch(closeAlert());

    expect(getOpenSenderId(receiver)).toBe(other.id);
  });
});

describe("over the phone's lock screen", () => {
  beforeEach(() => deliverSos(network, sender));

  test.each([
    ['Close', () => closeAlert()],
    ['Message', () => closeAlert({name: 'DirectChat'})],
    ['Dismiss', () => dismissAlerts([sender.id])],
    ['Block', () => blockSosSender(sender.id)],
  ])('%s keeps chats covered until it is unlocked', async (title, getThunk) => {
    receiver.fakes.system.requestUnlock = async () => false;

    await receiver.dispatch(getThunk());

    expect(getOpenSenderId(receiver)).toBe(sender.id);
    expect(getAlarmState(receiver)).toEqual(SILENT);
  });

  test('the app shows only while an alert is open', async () => {
    expect(receiver.fakes.system.isShownOverLockScreen).toBe(true);

    await receiver.dispatch(closeAlert());

    expect(receiver.fakes.system.isShownOverLockScreen).toBe(false);
  });
});
