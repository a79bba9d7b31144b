import {endSos} from '../../src/redux/sosThunks';
import {DAY_MS, MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {
  deliverSos,
  floodPacket,
  getAlert,
  recordSosPackets,
  switchChannel,
} from './sosHelpers';

let network, sender, receiver, sosPackets;

// The SOS goes out on channel 1, and its end expires on channel 9.
beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver],
  } = await createChain([
    {name: 'Jonas', channel: 1},
    {name: 'Rin', channel: 1},
  ]));
  sosPackets = recordSosPackets(receiver);
  await deliverSos(network, sender);
  await switchChannel(sender, 9);
  await sender.dispatch(endSos());
  await network.advanceTime(1000);
  for (const phone of [sender, receiver]) {
    phone.kill();
  }
  await network.advanceTime(2 * DAY_MS);
  for (const phone of [sender, receiver]) {
    await phone.launch();
  }
  await switchChannel(sender, 1);
});

test('an alert ends when its sender is in reach again days later', async () => {
  await network.advanceTime(MINUTE_MS);

  expect(getAlert(receiver, sender).isActive).toBe(false);
});

test('a replay to a joining phone is ended by a sender in reach', async () => {
  receiver.kill();
  const replayer = await network.addPhone({name: 'Noor', x: 20, channel: 1});
  const joiningPhone = await network.addPhone({
    name: 'Aiko',
    x: 30,
    channel: 1,
  });
  await network.advanceTime(MINUTE_MS);

  await floodPacket(network, replayer, sosPackets[0]);
  await network.advanceTime(1000);

  expect(getAlert(joiningPhone, sender).isActive).toBe(false);
});
