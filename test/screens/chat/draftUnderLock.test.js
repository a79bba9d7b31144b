import {updateSettings} from '../../../src/redux/settingsThunks';
import {getFieldText, renderDirectChat} from './chatHelpers';

test('a draft survives a minute in another app under app lock', async () => {
  const app = await renderDirectChat();
  const {biometrics, system} = app.rin.fakes;
  await app.dispatch(updateSettings({lock: true}));
  await app.typeText('Message', 'Look at this');

  biometrics.isAccepted = false;
  await app.runInAct(() => system.setForeground(false));
  await app.advanceTime(60000);
  await app.runInAct(() => system.setForeground(true));
  biometrics.isAccepted = true;
  await app.pressControl('Unlock');

  expect(getFieldText(app)).toBe('Look at this');
});
