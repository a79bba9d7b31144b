import {sendTextTo} from '../../messaging/messagingHelpers';
import {pressTalk} from '../../voice/support/voiceHelpers';
import {renderRin} from '../chat/chatHelpers';

const renderActiveSos = async () => {
  const app = await renderRin();
  await app.pressControl('SOS');
  await app.advanceTime(5000);
  return app;
};

test("opens a message's chat in front of the own SOS", async () => {
  const app = await renderActiveSos();
  const {notifier} = app.rin.fakes;
  await app.runInAct(() => sendTextTo(app.aiko, app.rin, 'Where are you'));
  await app.advanceTime(2000);

  await app.runInAct(() =>
    notifier.pressNotification(
      notifier.calls.find(({kind}) => kind === 'message'),
    ),
  );
  await app.advanceTime(500);

  expect(app.getByText('Where are you')).toBeOnTheScreen();
});

test('names the speaker on the own SOS screen', async () => {
  const app = await renderActiveSos();

  await app.runInAct(async () => {
    app.aiko.runtime.context.sos.silenceAlarm();
    await pressTalk(app.aiko, app.rin);
  });
  await app.advanceTime(1000);

  expect(app.getByText('Aiko is talking to you')).toBeOnTheScreen();
});
