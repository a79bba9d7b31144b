import {pressTalk} from '../../voice/support/voiceHelpers';
import {renderRin} from '../chat/chatHelpers';

const renderDuringTalk = async () => {
  const app = await renderRin();
  await app.runInAct(() => pressTalk(app.aiko));
  await app.advanceTime(500);
  return app;
};

const queryStrip = app => app.queryByRole('button', {name: 'Aiko is talking'});

test.each(['Group', 'Chats', 'Settings'])(
  'shows on the %s tab',
  async tabName => {
    const app = await renderDuringTalk();

    await app.openRoute('Home', {screen: tabName});

    expect(queryStrip(app)).toBeOnTheScreen();
  },
);

test('shows on a stack screen', async () => {
  const app = await renderDuringTalk();

  await app.openRoute('Nearby');

  expect(queryStrip(app)).toBeOnTheScreen();
});

test('is absent on Walkie', async () => {
  const app = await renderDuringTalk();

  await app.openRoute('Home', {screen: 'Walkie'});

  expect(queryStrip(app)).toBeNull();
});
