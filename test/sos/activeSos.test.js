import {goOffline, goOnline} from '../../src/redux/connectionThunks';
import {answerSos, endSos} from '../../src/redux/sosThunks';
import {MINUTE_MS} from '../../src/utils/time';
import {readAllMessages} from '../messaging/messagingHelpers';
import {createChain} from '../support/createTestNetwork';
import {
  deliverSos,
  getAlert,
  getNotificationTitles,
  getOwnSos,
  SECOND_POSITION,
  pressSos,
} from './sosHelpers';

let network, sender, receiver;

beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver],
  } = await createChain(['Jonas', 'Rin']));
  await deliverSos(network, sender);
});

describe('replies', () => {
  test('list who received the SOS', () => {
    expect(getOwnSos(sender).receivers).toMatchObject([
      {name: 'Rin', isOnWay: false},
    ]);
  });

  test('notify of someone on the way', async () => {
    await receiver.dispatch(answerSos(sender.id, true));
    await network.advanceTime(1000);

    expect(getNotificationTitles(sender)).toEqual(['Rin is on the way']);
  });

  test('notify of someone who cannot come after all', async () => {
    await receiver.dispatch(answerSos(sender.id, true));
    await network.advanceTime(1000);

    await receiver.dispatch(answerSos(sender.id, false));
    await network.advanceTime(1000);

    expect(getNotificationTitles(sender)).toEqual(["Rin can't come after all"]);
  });

  test('deliver an answer that was given offline', async () => {
    await receiver.dispatch(goOffline());

    await receiver.dispatch(answerSos(sender.id, true));
    await network.advanceTime(20000);

    expect(getOwnSos(sender).receivers[0].isOnWay).toBe(true);
  });

  test('to an earlier SOS do not count for a new one', async () => {
    await receiver.dispatch(answerSos(sender.id, true));
    await sender.dispatch(endSos());

    await deliverSos(network, sender);

    expect(getOwnSos(sender).receivers).toMatchObject([{isOnWay: false}]);
  });
});

describe('an active SOS', () => {
  test('survives a restart with its receivers', async () => {
    const {sosId, receivers} = getOwnSos(sender);

    await sender.restart();

    expect(getOwnSos(sender)).toMatchObject({sosId, receivers});
  });

  test('keeps updating after a restart, without a second alarm', async () => {
    await sender.restart();

    sender.fakes.location.position = SECOND_POSITION;
    await network.waitUntil(() => getAlert(receiver, sender).fix, 120000);

    expect(receiver.fakes.notifier.calls).toHaveLength(1);
  });

  test('is opened by the SOS button, not sent again', async () => {
    const {sosId} = getOwnSos(sender);

    await pressSos(network, sender);

    expect(sender.getState().sos).toMatchObject({
      own: {sosId},
      isStatusOpen: true,
    });
  });

  test('warns by notification when the user goes offline', async () => {
    await sender.dispatch(goOffline());
    await network.advanceTime(0);

    expect(getNotificationTitles(sender)).toContain(
      'Your SOS is not being sent',
    );
  });

  test('withdraws that warning when the user goes online again', async () => {
    await sender.dispatch(goOffline());

    await sender.dispatch(goOnline());
    await network.advanceTime(0);

    expect(getNotificationTitles(sender)).toEqual(['Rin received your SOS']);
  });

  test('leaves one line in the group chat of both phones', async () => {
    await network.advanceTime(3 * MINUTE_MS);

    for (const phone of [sender, receiver]) {
      expect(await readAllMessages(phone)).toMatchObject([
        {kind: 'sos', senderId: sender.id},
      ]);
    }
  });

  test('ends everywhere, also if the sender is offline at the time', async () => {
    sender.fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    await network.advanceTime(1000);
    await sender.dispatch(endSos());
    await sender.restart();

    sender.fakes.nearby.setRadioState({isBluetoothOn: true});
    await network.advanceTime(MINUTE_MS);

    expect(getAlert(receiver, sender).isActive).toBe(false);
  });
});
