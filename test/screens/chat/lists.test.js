import {changeChannel} from '../../../src/redux/connectionThunks';
import {MINUTE_MS} from '../../../src/utils/time';
import {
  deliverText,
  moveOutOfRange,
  readBodies,
  sendTextTo,
} from '../../messaging/messagingHelpers';
import {renderRin, submitText} from './chatHelpers';

const queueText = async ({network, rin, aiko}) => {
  await moveOutOfRange(network, aiko);
  await sendTextTo(rin, aiko, 'Still there?');
};

describe('Group', () => {
  test('leads from an empty group to talking with everyone', async () => {
    const app = await renderRin();

    await app.pressControl('Talk to everyone');

    expect(app.getByText('1 person will hear you')).toBeOnTheScreen();
  });

  test('lists who received a message', async () => {
    const app = await renderRin({otherNames: ['Jonas']});
    await submitText(app, 'Lunch', 'Message everyone');
    await app.waitForText('Received by 2');

    await app.pressControl('Received by 2');

    expect(app.getByText('Aiko')).toBeOnTheScreen();
    expect(app.getByText('Jonas')).toBeOnTheScreen();
  });

  test('queues a failed message again on retry', async () => {
    const app = await renderRin({
      prepare: async ({network, rin, aiko}) => {
        await moveOutOfRange(network, aiko);
        await sendTextTo(rin, null, 'Anyone here?');
        await network.advanceTime(16 * MINUTE_MS);
      },
    });
    expect(app.getByText('Not sent')).toBeOnTheScreen();

    await app.pressControl('Try again');

    expect(app.getByText('Queued')).toBeOnTheScreen();
  });

  test('shows only the messages of the current channel', async () => {
    const app = await renderRin();
    await submitText(app, 'Lunch', 'Message everyone');

    await app.dispatch(changeChannel({number: 6, passphrase: null}));

    expect(app.queryByText('Lunch')).toBeNull();
  });
});

describe('Chats', () => {
  test('points to Nearby while there are no chats', async () => {
    const app = await renderRin();

    await app.pressControl(/Chats/);

    expect(
      app.getByText('No chats yet — tap a person in Nearby'),
    ).toBeOnTheScreen();
  });

  test('clears the unread count once the chat was opened', async () => {
    const app = await renderRin({
      prepare: ({network, rin, aiko}) =>
        deliverText(network, aiko, rin, 'Hello Rin'),
    });
    await app.pressControl(/Chats/);
    expect(app.getByLabelText('1 unread')).toBeOnTheScreen();

    await app.pressText('Hello Rin');
    await app.pressControl('Back');

    expect(app.queryByLabelText('1 unread')).toBeNull();
  });

  test('marks a chat with a waiting message', async () => {
    const app = await renderRin({prepare: queueText});

    await app.pressControl(/Chats/);

    expect(app.getByText('1 message waiting')).toBeOnTheScreen();
  });
});

describe('Outbox', () => {
  test('never delivers a cancelled message', async () => {
    const app = await renderRin({prepare: queueText});
    await app.pressControl(/Chats/);
    await app.pressControl(/Outbox/);

    await app.pressControl('Cancel sending');
    await app.pressControl('Delete');
    await app.runInAct(() => app.aiko.moveTo(10, 0));
    await app.advanceTime(MINUTE_MS);

    expect(app.getByText('Nothing is waiting')).toBeOnTheScreen();
    expect(await readBodies(app.aiko, app.rin)).toEqual([]);
  });

  test('counts the messages carried for others', async () => {
    const app = await renderRin({
      otherNames: ['Jonas'],
      prepare: async ({network, aiko}) => {
        const jonas = network.phones.at(-1);
        await moveOutOfRange(network, jonas);
        await sendTextTo(aiko, jonas, 'Come back');
        await network.advanceTime(MINUTE_MS);
      },
    });

    await app.openRoute('Outbox');

    expect(app.getByText('Carrying 1 message for others')).toBeOnTheScreen();
  });
});
