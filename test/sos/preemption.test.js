import {pickFile} from '../../src/redux/mediaThunks';
import {getConversationId, getStatus} from '../messaging/messagingHelpers';
import {createChain} from '../support/createTestNetwork';
import {getAlarmCount} from './sosHelpers';

const FILE_BYTES = 5e6;

test('an SOS crosses a relay within a second during a file transfer', async () => {
  const {network, phones} = await createChain([
    {name: 'A', premium: true},
    'B',
    'C',
  ]);
  const [sender, , recipient] = phones;
  sender.fakes.pickers.nextFile = {
    bytes: new Uint8Array(FILE_BYTES),
    name: 'map.zip',
  };
  const message = await sender.dispatch(
    pickFile(getConversationId(sender, recipient)),
  );
  await network.advanceTime(2000);

  sender.runtime.context.sos.sendSos();
  await network.advanceTime(1000);

  expect(getAlarmCount(recipient)).toBe(1);
  expect(await getStatus(sender, message)).toBe('sent');
});
