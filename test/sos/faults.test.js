import {goOffline} from '../../src/redux/connectionThunks';
import {endSos, silenceAlarm} from '../../src/redux/sosThunks';
import {MAX_HISTORY_LINES_PER_HOUR} from '../../src/runtime/startSosHistory';
import {
  ALARM_WINDOW_MS,
  MAX_ALARMS_PER_WINDOW,
  MAX_ALERT_COUNT,
} from '../../src/sos/alertRules';
import {createUuid} from '../../src/utils/createUuid';
import {MINUTE_MS} from '../../src/utils/time';
import {readAllMessages} from '../messaging/messagingHelpers';
import {createChain} from '../support/createTestNetwork';
import {
  createRawSos,
  deliverSos,
  floodPacket,
  getAlarmCount,
  getAlert,
  getOwnSos,
  pressSos,
  waitForAlert,
} from './sosHelpers';

let network, sender, receiver;

beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver],
  } = await createChain(['Jonas', 'Rin']));
});

const fillDisk = phone => {
  phone.fakes.keyValueStore.isFull = true;
};

describe('with a full disk', () => {
  test('the sender still sends', async () => {
    fillDisk(sender);

    await deliverSos(network, sender);

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('an offline sender still goes online and sends', async () => {
    await sender.dispatch(goOffline());
    fillDisk(sender);
    await sender.restart();

    await pressSos(network, sender);
    await waitForAlert(network, receiver, sender);

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('the receiver still alarms and acknowledges', async () => {
    fillDisk(receiver);

    await deliverSos(network, sender);

    expect(getAlarmCount(receiver)).toBe(1);
    expect(getOwnSos(sender).receivers).toHaveLength(1);
  });

  test('the SOS is stored once there is space', async () => {
    fillDisk(sender);
    await deliverSos(network, sender);

    sender.fakes.keyValueStore.isFull = false;
    await network.advanceTime(30000);
    await sender.restart();

    expect(getOwnSos(sender)).not.toBeNull();
  });

  test('a new SOS alarms after a restart lost the earlier one', async () => {
    fillDisk(sender);
    await deliverSos(network, sender);
    await network.advanceTime(3 * MINUTE_MS);
    receiver.dispatch(silenceAlarm());
    await sender.restart();

    await pressSos(network, sender);
    await network.advanceTime(MINUTE_MS);

    expect(getAlarmCount(receiver)).toBe(2);
  });

  test('an SOS that a restart lost is not ended by an earlier "I\'m safe"', async () => {
    await deliverSos(network, sender);
    await sender.dispatch(endSos());
    await network.advanceTime(1000);
    fillDisk(sender);
    await deliverSos(network, sender);
    sender.kill();
    await network.advanceTime(5 * MINUTE_MS);

    await sender.launch();
    await network.advanceTime(2 * MINUTE_MS);

    expect(getAlert(receiver, sender).isActive).toBe(true);
  });
});

test.each(['sos:own', 'sos:alerts'])(
  'SOS works both ways with a corrupt "%s" record',
  async key => {
    sender.fakes.keyValueStore.entries.set(key, '{"broken');
    await sender.restart();

    await pressSos(network, sender);
    await pressSos(network, receiver);
    await network.advanceTime(MINUTE_MS);

    expect([sender, receiver].map(getAlarmCount)).toEqual([1, 1]);
  },
);

test.each([1, 2, 3, 4, 5])(
  'a receiver killed at its write number %d alarms after the restart',
  async writeNumber => {
    const {keyValueStore} = receiver.fakes;
    const {setMany} = keyValueStore;
    let writeCount = 0;
    keyValueStore.setMany = values => {
      writeCount += 1;
      if (writeCount !== writeNumber) {
        return setMany(values);
      }
      receiver.kill();
      return new Promise(() => {});
    };
    await deliverSos(network, sender);
    keyValueStore.setMany = setMany;

    await receiver.restart();
    await network.advanceTime(MINUTE_MS);

    expect(receiver.fakes.sounds.isAlarmOn).toBe(true);
  },
);

describe('a faulty phone', () => {
  const sendNewSosBurst = async count => {
    for (let version = 1; version <= count; version++) {
      await floodPacket(network, sender, createRawSos(sender, version));
      receiver.dispatch(silenceAlarm());
    }
  };

  test('raises no alarm with a malformed SOS', async () => {
    await floodPacket(network, sender, createRawSos(sender, 1, {sosId: 7}));

    expect(getAlarmCount(receiver)).toBe(0);
  });

  test('holds one alert, and raises a limited number of alarms', async () => {
    await sendNewSosBurst(40);

    expect(receiver.getState().sos.alerts).toHaveLength(1);
    expect(getAlarmCount(receiver)).toBe(MAX_ALARMS_PER_WINDOW);
  });

  test('has an SOS over the limit alarm later, not never', async () => {
    const sosId = createUuid(sender.fakes.random);
    await sendNewSosBurst(MAX_ALARMS_PER_WINDOW);
    await floodPacket(network, sender, createRawSos(sender, 98, {sosId}));
    await network.advanceTime(ALARM_WINDOW_MS);

    await floodPacket(network, sender, createRawSos(sender, 99, {sosId}));

    expect(getAlarmCount(receiver)).toBe(MAX_ALARMS_PER_WINDOW + 1);
  });

  test("does not use up other people's alarms", async () => {
    await sendNewSosBurst(40);
    const other = await network.addPhone({name: 'Aiko', x: 80});

    await pressSos(network, other);
    await waitForAlert(network, receiver, other);

    expect(receiver.fakes.sounds.isAlarmOn).toBe(true);
  });

  test('with endless identities fills neither screen nor disk', async () => {
    await deliverSos(network, sender);
    const faulty = await network.addPhone({name: 'Faulty', x: 9000});

    for (let index = 0; index < MAX_ALERT_COUNT + 10; index++) {
      faulty.fakes.keychain.secrets.delete('identity');
      await faulty.restart();
      await network.advanceTime(0);
      const packet = createRawSos(faulty, 1);
      await receiver.runtime.context.mesh.deliverStoredPacket(packet);
    }
    await network.advanceTime(0);

    expect(receiver.getState().sos.alerts).toHaveLength(MAX_ALERT_COUNT);
    expect(getAlert(receiver, sender).isActive).toBe(true);
    expect(receiver.fakes.notifier.visible.size).toBe(1);
    expect(await readAllMessages(receiver)).toHaveLength(
      MAX_HISTORY_LINES_PER_HOUR,
    );
  });
});
