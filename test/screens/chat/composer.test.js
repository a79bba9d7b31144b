import {fireEvent} from '@testing-library/react-native';

import {savePhrase} from '../../../src/redux/phraseThunks';
import {createPhotoFile} from '../../media/support/photoFiles';
import {deliverText, readBodies} from '../../messaging/messagingHelpers';
import {
  getFieldText,
  openMessageMenu,
  renderDirectChat,
  submitText,
} from './chatHelpers';

test('clears the field after sending', async () => {
  const app = await renderDirectChat();

  await submitText(app, 'On our way');

  expect(app.getByText('On our way')).toBeOnTheScreen();
  expect(getFieldText(app)).toBe('');
});

test('sends once for a double tap', async () => {
  const app = await renderDirectChat();
  await app.typeText('Message', 'On our way');

  fireEvent.press(app.getControl('Send'));
  await app.pressControl('Send');

  expect(await readBodies(app.rin, app.aiko)).toEqual(['On our way']);
});

test('offers no send button for spaces', async () => {
  const app = await renderDirectChat();

  await app.typeText('Message', '  \n ');

  expect(app.queryByLabelText('Send')).toBeNull();
});

test('refuses 4,001 characters and keeps them in the field', async () => {
  const app = await renderDirectChat();
  const text = 'a'.repeat(4001);

  await submitText(app, text);

  expect(app.getByText(/The limit is 4,000 characters/)).toBeOnTheScreen();
  expect(getFieldText(app)).toBe(text);
  expect(await readBodies(app.rin, app.aiko)).toEqual([]);
});

test('keeps the text and says why when the disk is full', async () => {
  const app = await renderDirectChat();
  app.rin.fakes.keyValueStore.isFull = true;

  await submitText(app, 'On our way');

  expect(app.getByText(/Free up space/)).toBeOnTheScreen();
  expect(getFieldText(app)).toBe('On our way');
});

test('keeps a draft in its own chat when the chat is left at once', async () => {
  const app = await renderDirectChat();
  await app.typeText('Message', 'Half a thought');

  await app.pressControl('Back');
  expect(getFieldText(app, 'Message everyone')).toBe('');
  await app.openRoute('DirectChat', {peerId: app.aiko.id});

  expect(getFieldText(app)).toBe('Half a thought');
});

test('keeps a draft when the app is killed in the background', async () => {
  const app = await renderDirectChat();
  await app.typeText('Message', 'Half a thought');

  await app.runInAct(() => app.rin.fakes.system.setForeground(false));
  await app.restartPhone();
  await app.openRoute('DirectChat', {peerId: app.aiko.id});

  expect(getFieldText(app)).toBe('Half a thought');
});

test('quotes the message that is replied to', async () => {
  const app = await renderDirectChat({
    prepare: ({network, rin, aiko}) =>
      deliverText(network, aiko, rin, 'Left or right?'),
  });

  await openMessageMenu(app, 'Left or right?');
  await app.pressControl('Reply');
  await submitText(app, 'Left');

  expect(app.queryByLabelText('Cancel reply')).toBeNull();
  expect(app.getAllByText('Left or right?')).toHaveLength(2);
});

test('sends a photo as a reply', async () => {
  const app = await renderDirectChat({
    prepare: ({network, rin, aiko}) =>
      deliverText(network, aiko, rin, 'Which sign?'),
  });
  app.rin.fakes.pickers.nextFile = createPhotoFile();
  await openMessageMenu(app, 'Which sign?');
  await app.pressControl('Reply');

  await app.pressControl('Camera');
  await app.waitUntil(() => app.queryByLabelText('Photo'));

  expect(app.queryByLabelText('Cancel reply')).toBeNull();
  expect(app.getAllByText('Which sign?')).toHaveLength(2);
});

test('sends a phrase with one tap', async () => {
  const app = await renderDirectChat({premium: true});
  await app.dispatch(savePhrase({text: 'All good here'}));

  await app.pressControl('Attach');
  await app.pressControl(/Phrases/);
  await app.pressControl('All good here');

  expect(await readBodies(app.rin, app.aiko)).toEqual(['All good here']);
});

test('opens Premium when a free user picks phrases', async () => {
  const app = await renderDirectChat();

  await app.pressControl('Attach');
  await app.pressControl(/Phrases/);

  expect(app.getControl(/Restore/)).toBeOnTheScreen();
});
