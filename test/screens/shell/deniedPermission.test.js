import {readBodies} from '../../messaging/messagingHelpers';
import {renderRin, submitText} from '../chat/chatHelpers';

test('chat works with every permission but Nearby devices refused', async () => {
  const app = await renderRin({
    prepare: async ({rin}) => {
      Object.assign(rin.fakes.permissions.statuses, {
        camera: 'blocked',
        location: 'blocked',
        microphone: 'blocked',
        notifications: 'blocked',
      });
      await rin.restart();
    },
  });
  await app.waitForText('1 nearby');

  await submitText(app, 'Made it', 'Message everyone');
  await app.waitForText('Received by 1');

  expect(await readBodies(app.aiko)).toEqual(['Made it']);
});
