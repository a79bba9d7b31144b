import {DAY_MS} from '../../../src/utils/time';
import {deliverText, showConversation} from '../../messaging/messagingHelpers';
import {renderDirectChat, renderRin, submitText} from './chatHelpers';

test('each message takes the direction of its own text', async () => {
  const app = await renderRin({
    prepare: async ({network, aiko}) => {
      await deliverText(network, aiko, null, 'مرحبا Rin!');
      await deliverText(network, aiko, null, 'Hello نور!');
    },
  });

  expect(app.getByText('مرحبا Rin!')).toHaveStyle({direction: 'rtl'});
  expect(app.getByText('Hello نور!')).toHaveStyle({direction: 'ltr'});
});

test('the messages of each day have a separator', async () => {
  const app = await renderRin({
    prepare: async ({network, rin}) => {
      await deliverText(network, rin, null, 'Good night');
      rin.fakes.clock.shiftWallClock(DAY_MS);
      await deliverText(network, rin, null, 'Good morning');
    },
  });

  expect(app.getByText('Yesterday')).toBeOnTheScreen();
  expect(app.getByText('Today')).toBeOnTheScreen();
});

test('a direct message shows "Sent" until its receipt arrives', async () => {
  const app = await renderDirectChat();
  // A phone acknowledges only what it has stored.
  app.aiko.fakes.keyValueStore.isFull = true;

  await submitText(app, 'On my way');
  await app.advanceTime(1000);

  expect(app.getByText('Sent')).toBeOnTheScreen();
});

test('a direct message shows "Read" once its recipient has seen it', async () => {
  const app = await renderDirectChat();
  showConversation(app.aiko, app.rin);

  await submitText(app, 'On my way');
  await app.advanceTime(1000);

  expect(app.getByText('Read')).toBeOnTheScreen();
});
