import {createPhotoFile} from '../../media/support/photoFiles';
import {
  createDataFile,
  createPremiumChain,
  sendFile,
  sendPhoto,
} from '../../media/support/transferHelpers';
import {renderPhones} from '../../support/renderPhones';

/** Renders the group chat of a phone that `sendMedia` sends `file` to. */
const receiveInGroup = async (
  sendMedia,
  file,
  {passphrase = 'owl', freeBytes = 8e9} = {},
) => {
  const {network, phones} = await createPremiumChain(['A', 'B'], {passphrase});
  phones[1].fakes.files.freeBytes = freeBytes;
  await sendMedia(phones[0], null, file);
  await network.advanceTime(1000);
  const {screens} = await renderPhones({network, phones: [phones[1]]});
  return screens[0];
};

const openViewer = async () => {
  const screen = await receiveInGroup(sendPhoto, createPhotoFile());
  await screen.pressControl('Photo');
  return screen;
};

const createTouchEvent = (timestamp, ...pageXs) => ({
  nativeEvent: {
    timestamp,
    pageX: pageXs[0],
    pageY: 0,
    locationX: pageXs[0],
    locationY: 0,
    touches: pageXs.map(pageX => ({pageX, pageY: 0})),
  },
});

const performGesture = async (screen, steps) => {
  const frame = screen.getByRole('img', {name: 'Photo'});
  for (const [eventName, ...values] of steps) {
    await screen.fireOn(frame, eventName, createTouchEvent(...values));
  }
};

test("an unknown sender's photo on a public channel is not decoded until tapped", async () => {
  const screen = await receiveInGroup(sendPhoto, createPhotoFile(), {
    passphrase: null,
  });
  const photoBeforeTap = screen.queryByTestId('photo');

  await screen.pressControl('Tap to view');

  expect(photoBeforeTap).toBeNull();
  expect(screen.getByTestId('photo')).toBeTruthy();
});

test('a photo that Android cannot decode says so', async () => {
  const screen = await receiveInGroup(sendPhoto, createPhotoFile());

  await screen.fireOn(screen.getByTestId('photo'), 'error');

  expect(screen.getByText("This photo can't be opened.")).toBeTruthy();
});

test('the viewer shares the photo', async () => {
  const screen = await openViewer();

  await screen.pressControl('Share');

  expect(screen.phone.fakes.sharing.sharedFiles).toMatchObject([
    {mimeType: 'image/jpeg'},
  ]);
});

test.each([
  [
    'a pinch',
    [
      ['responderGrant', 0, 10],
      ['responderMove', 10, 10, 30],
      ['responderMove', 20, 0, 60],
    ],
  ],
  [
    'a double tap',
    [
      ['responderGrant', 0, 10],
      ['responderRelease', 50],
      ['responderGrant', 150, 10],
      ['responderRelease', 200],
    ],
  ],
])('%s zooms the viewer', async (_, steps) => {
  const screen = await openViewer();

  await performGesture(screen, steps);

  expect(screen.getControl('Zoom out')).toBeTruthy();
});

test('a file shows its progress while it arrives', async () => {
  const screen = await receiveInGroup(sendFile, createDataFile(300000));

  expect(screen.getByText(/^\d+ kB of 300 kB$/)).toBeTruthy();
});

test('a cancelled file can be downloaded again', async () => {
  const screen = await receiveInGroup(sendFile, createDataFile(100000));
  await screen.pressControl('Cancel');

  await screen.pressControl('Try again');
  await screen.waitForText('100 kB');

  expect(screen.getControl('Save')).toBeTruthy();
});

test('a file over the quota downloads on a tap', async () => {
  const screen = await receiveInGroup(sendFile, createDataFile(9000), {
    freeBytes: 100e6,
  });

  await screen.pressText('Tap to download');
  await screen.waitForText('9 kB');

  expect(screen.getControl('Save')).toBeTruthy();
});

test("a received file opens in the system's apps", async () => {
  const screen = await receiveInGroup(sendFile, createDataFile(9000));

  await screen.pressText('trail-map.pdf');

  expect(screen.phone.fakes.sharing.openedFiles).toMatchObject([
    {name: 'trail-map.pdf', mimeType: 'application/pdf'},
  ]);
});

test('a file that no app opens says so', async () => {
  const screen = await receiveInGroup(sendFile, createDataFile(9000));
  screen.phone.fakes.sharing.hasAppForFiles = false;

  await screen.pressText('trail-map.pdf');

  expect(
    screen.getByText('No app on this phone opens this file.'),
  ).toBeTruthy();
});
