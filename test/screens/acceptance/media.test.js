import {decodeJpeg} from '../../fakes/jpegImages';
import {
  containsText,
  createPhotoFile,
  GPS_TEXT,
} from '../../media/support/photoFiles';
import {listMediaFiles} from '../../media/support/transferHelpers';
import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {readAllMessages} from '../../support/readConversations';

const attachFile = async (screen, optionLabel, file) => {
  screen.phone.fakes.pickers.nextFile = file;
  await screen.pressControl('Attach');
  await screen.pressControl(optionLabel);
};

test('acceptance 9: a 4000x3000 photo with GPS data arrives at 1280x960 without it', async () => {
  const photo = createPhotoFile({width: 4000, height: 3000});
  const chain = await createChain([
    {name: 'A', passphrase: 'owl'},
    {name: 'B', passphrase: 'owl'},
  ]);
  const {
    screens: [sender, receiver],
    waitUntil,
  } = await renderPhones(chain);

  await attachFile(sender, 'Photo', photo);
  await waitUntil(() => receiver.queryByTestId('photo'));
  await receiver.pressControl('Photo');
  await receiver.pressControl('Save');

  const {files, sharing} = receiver.phone.fakes;
  const bytes = files.contents.get(sharing.savedFiles[0].path);
  const {width, height, exifBuffer} = decodeJpeg(bytes);
  expect(containsText(photo.bytes, GPS_TEXT)).toBe(true);
  expect({width, height}).toEqual({width: 1280, height: 960});
  expect(exifBuffer).toBeUndefined();
  expect(containsText(bytes, GPS_TEXT)).toBe(false);
});

test('acceptance 10: a 25 MB file is refused with "File over 20 MB"', async () => {
  const chain = await createChain([{name: 'A', premium: true}, 'B']);
  const {
    screens: [sender],
    runInAct,
  } = await renderPhones(chain);

  await attachFile(sender, /^File/, {
    bytes: new Uint8Array(25e6),
    name: 'hike.zip',
  });

  const {phone} = sender;
  expect(sender.getByText('File over 20 MB')).toBeTruthy();
  expect(await runInAct(() => readAllMessages(phone))).toEqual([]);
  expect(listMediaFiles(phone)).toEqual([]);
});
