import {deliverText} from '../../messaging/messagingHelpers';
import {renderRin} from './chatHelpers';

const pressMessageNotification = app => {
  const {notifier} = app.rin.fakes;
  const notification = notifier.calls.findLast(({kind}) => kind === 'message');
  return app.runInAct(() => notifier.pressNotification(notification));
};

test('a direct message notification opens its chat', async () => {
  const app = await renderRin();
  await app.runInAct(() => deliverText(app.network, app.aiko, app.rin, 'Hi'));

  await pressMessageNotification(app);

  expect(app.getByRole('heading', {name: 'Aiko'})).toBeOnTheScreen();
  expect(app.getByText('Hi')).toBeOnTheScreen();
});

test('a group message notification opens the Group tab', async () => {
  const app = await renderRin();
  await app.pressControl('Settings');
  await app.runInAct(() => deliverText(app.network, app.aiko, null, 'Hi'));

  await pressMessageNotification(app);

  expect(app.getByRole('tab', {name: 'Group'})).toBeSelected();
  expect(app.getByText('Hi')).toBeOnTheScreen();
});
