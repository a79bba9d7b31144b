import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {getHeardFrames} from '../../voice/support/voiceHelpers';

test('acceptance 7: a press while B talks shows "Waiting for B" and sends no audio until B releases', async () => {
  const {
    screens: [a, b],
    advanceTime,
  } = await renderPhones(await createChain(['A', 'B']));
  await a.pressControl('Walkie');
  await b.pressControl('Walkie');
  await b.fireOn(b.getControl(/Hold to talk/), 'pressIn');
  await advanceTime(500);

  await a.fireOn(a.getControl(/Hold to talk/), 'pressIn');
  await advanceTime(2000);

  expect(a.getByText('Waiting for B')).toBeOnTheScreen();
  expect(a.getByText('B is talking')).toBeOnTheScreen();
  expect(a.phone.fakes.microphone.isOpen).toBe(false);
  expect(getHeardFrames(b.phone, a.phone)).toEqual([]);

  await b.fireOn(b.getControl('Release to finish'), 'pressOut');
  await advanceTime(1500);

  expect(a.getByText('Talking to everyone')).toBeOnTheScreen();
  expect(b.getByText('A is talking')).toBeOnTheScreen();
  expect(getHeardFrames(b.phone, a.phone).length).toBeGreaterThan(10);
});
