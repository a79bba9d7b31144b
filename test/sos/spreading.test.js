import {answerSos, endSos, silenceAlarm} from '../../src/redux/sosThunks';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/time';
import {moveOutOfRange} from '../messaging/messagingHelpers';
import {createChain} from '../support/createTestNetwork';
import {OUT_OF_RANGE_M} from '../support/reachability';
import {
  deliverSos,
  FIRST_POSITION,
  getAlarmCount,
  getAlert,
  getOwnSos,
  pressSos,
  recordSosPackets,
  switchChannel,
  waitForAlert,
} from './sosHelpers';

test('crosses 6 relays, and every phone acknowledges it', async () => {
  const {network, phones} = await createChain([...'ABCDEFGH']);

  await deliverSos(network, phones[0]);

  expect(phones.slice(1).map(getAlarmCount)).toEqual([1, 1, 1, 1, 1, 1, 1]);
  expect(getOwnSos(phones[0]).receivers).toHaveLength(7);
});

test('repeats a receipt that was lost on its way', async () => {
  const {network, phones} = await createChain([...'ABC']);
  const [sender, , receiver] = phones;
  receiver.runtime.context.sos.onAlarm(() =>
    receiver.moveTo(OUT_OF_RANGE_M, 0),
  );
  await deliverSos(network, sender);
  expect(getOwnSos(sender).receivers).toHaveLength(1);

  receiver.moveTo(80, 0);
  await network.advanceTime(MINUTE_MS + 1000);

  expect(getOwnSos(sender).receivers).toHaveLength(2);
});

test('alarms once when it arrives by several paths', async () => {
  const {network, phones} = await createChain(
    [...'ABCD'].map(name => ({name, x: 0})),
  );

  await deliverSos(network, phones[0]);
  await network.advanceTime(MINUTE_MS);

  const notifiers = phones.slice(1).map(phone => phone.fakes.notifier);
  expect(notifiers.map(({calls}) => calls.length)).toEqual([1, 1, 1]);
});

test('reaches someone who comes into range, before the next update', async () => {
  const {network, phones} = await createChain(['Jonas']);
  await pressSos(network, phones[0]);

  const joiningPhone = await network.addPhone({name: 'Rin', x: 40});
  await network.advanceTime(20000);

  expect(getAlarmCount(joiningPhone)).toBe(1);
});

test('arrives after an outage too short to close the link', async () => {
  const {network, phones} = await createChain(['Jonas', 'Rin']);
  phones[1].moveTo(OUT_OF_RANGE_M, 0);
  await deliverSos(network, phones[0]);

  phones[1].moveTo(40, 0);
  await network.advanceTime(20000);

  expect(getAlarmCount(phones[1])).toBe(1);
});

describe('carried by another phone', () => {
  let network, sender, carrier, remotePhone;

  const moveCarrierToRemotePhone = () => carrier.moveTo(OUT_OF_RANGE_M - 40, 0);

  beforeEach(async () => {
    ({
      network,
      phones: [sender, carrier],
    } = await createChain([
      {name: 'Jonas', clockOffsetMs: -9 * HOUR_MS},
      'Rin',
    ]));
    remotePhone = await network.addPhone({name: 'Aiko', x: OUT_OF_RANGE_M});
    sender.fakes.location.position = FIRST_POSITION;
    await deliverSos(network, sender);
  });

  test("alarms a remote phone after the sender's battery died", async () => {
    sender.kill();

    moveCarrierToRemotePhone();
    await waitForAlert(network, remotePhone, sender);

    expect(getAlert(remotePhone, sender)).toMatchObject({
      name: 'Jonas',
      fix: FIRST_POSITION,
    });
    expect(getAlarmCount(remotePhone)).toBe(1);
  });

  test("shows its true age, whatever the sender's clock says", async () => {
    sender.kill();
    await network.advanceTime(20 * MINUTE_MS);

    moveCarrierToRemotePhone();
    await waitForAlert(network, remotePhone, sender);

    const {measuredAtMs} = getAlert(remotePhone, sender).fix;
    const ageMs = remotePhone.fakes.clock.getWallClockMs() - measuredAtMs;
    expect(ageMs).toBeGreaterThan(20 * MINUTE_MS);
    expect(ageMs).toBeLessThan(22 * MINUTE_MS);
  });

  test("survives the carrier's restart", async () => {
    sender.kill();
    await carrier.restart();

    moveCarrierToRemotePhone();
    await waitForAlert(network, remotePhone, sender);

    expect(getAlarmCount(remotePhone)).toBe(1);
  });

  test("brings the remote phone's answer back", async () => {
    moveCarrierToRemotePhone();
    await waitForAlert(network, remotePhone, sender);
    await remotePhone.dispatch(answerSos(sender.id, true));
    await network.advanceTime(2000);

    carrier.moveTo(40, 0);
    await network.advanceTime(2 * MINUTE_MS);

    expect(getOwnSos(sender).receivers[0]).toMatchObject({
      name: 'Aiko',
      isOnWay: true,
    });
  });

  test('raises no alarm once it has ended', async () => {
    await sender.dispatch(endSos());
    await network.advanceTime(1000);

    moveCarrierToRemotePhone();
    await waitForAlert(network, remotePhone, sender);

    expect(remotePhone.fakes.notifier.calls).toEqual([]);
  });

  test('does not alarm someone who already knows that it ended', async () => {
    await moveOutOfRange(network, carrier, -OUT_OF_RANGE_M);
    await sender.dispatch(endSos());
    remotePhone.moveTo(40, 0);
    await waitForAlert(network, remotePhone, sender);
    sender.kill();

    carrier.moveTo(80, 0);
    await network.waitUntil(() => !getAlert(carrier, sender).isActive, 120000);

    expect(getAlarmCount(remotePhone)).toBe(0);
  });
});

test('a new SOS alarms someone who missed the end of the one before', async () => {
  const {network, phones} = await createChain(['Jonas', 'Rin']);
  const [sender, receiver] = phones;
  await deliverSos(network, sender);
  receiver.dispatch(silenceAlarm());
  await moveOutOfRange(network, receiver);
  await sender.dispatch(endSos());
  await deliverSos(network, sender);

  receiver.moveTo(40, 0);
  await network.advanceTime(2 * MINUTE_MS);

  expect(getAlarmCount(receiver)).toBe(2);
});

describe('after a channel change', () => {
  let network, sender, receiver, otherChannelPhone;

  beforeEach(async () => {
    ({
      network,
      phones: [sender, receiver],
    } = await createChain(['Jonas', 'Rin']));
    otherChannelPhone = await network.addPhone({
      name: 'Aiko',
      x: 20,
      channel: 9,
    });
    await deliverSos(network, sender);
  });

  test('the SOS follows its sender', async () => {
    await switchChannel(sender, 9);
    await network.advanceTime(20000);

    expect(getAlarmCount(otherChannelPhone)).toBe(1);
  });

  test('a receiver keeps the alert, and does not pass it on there', async () => {
    await switchChannel(receiver, 9);
    await network.advanceTime(MINUTE_MS);

    expect(getAlert(receiver, sender).isActive).toBe(true);
    expect(getAlarmCount(otherChannelPhone)).toBe(0);
  });

  test('a receiver that follows is not alarmed twice', async () => {
    receiver.dispatch(silenceAlarm());

    await switchChannel(sender, 9);
    await switchChannel(receiver, 9);
    await network.advanceTime(2 * MINUTE_MS);

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('the end reaches the first channel when the sender returns', async () => {
    await switchChannel(sender, 9);
    await sender.dispatch(endSos());

    await switchChannel(sender, 5);
    await network.advanceTime(MINUTE_MS);

    expect(getAlert(receiver, sender).isActive).toBe(false);
  });
});

describe('a replayed packet', () => {
  let network, sender, receiver, packet;

  // A restart empties the seen-id cache, which would drop the replay first.
  const replayAfterRestart = async () => {
    await network.advanceTime(1000);
    await receiver.restart();
    await network.advanceTime(1000);
    await receiver.runtime.context.mesh.deliverStoredPacket(packet);
  };

  beforeEach(async () => {
    ({
      network,
      phones: [sender, receiver],
    } = await createChain(['Jonas', 'Rin']));
    const packets = recordSosPackets(receiver);
    await deliverSos(network, sender);
    [packet] = packets;
    receiver.dispatch(silenceAlarm());
  });

  test('does not alarm again', async () => {
    await replayAfterRestart();

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('does not revive an SOS that ended', async () => {
    await sender.dispatch(endSos());

    await replayAfterRestart();

    expect(getAlert(receiver, sender).isActive).toBe(false);
  });
});
