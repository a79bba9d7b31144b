import {
  eraseAllData,
  readCrashLog,
  shareCrashLog,
  unlockApp,
} from '../../src/redux/appThunks';
import {setAppLock, updateSettings} from '../../src/redux/settingsThunks';
import {decodeUtf8} from '../../src/utils/bytes';
import {createSinglePhone} from '../support/createTestNetwork';

const createPhoneWithLock = async () => {
  const {network, phone} = await createSinglePhone();
  await phone.dispatch(setAppLock(true));
  return {network, phone};
};

const isLocked = phone => phone.getState().app.isLocked;

describe('app lock', () => {
  test('locks on launch', async () => {
    const {phone} = await createPhoneWithLock();

    await phone.restart();

    expect(isLocked(phone)).toBe(true);
  });

  test.each([
    [29000, false],
    [30000, true],
  ])('after %d ms away, isLocked is %s', async (awayMs, expected) => {
    const {network, phone} = await createPhoneWithLock();
    phone.fakes.system.setForeground(false);
    await network.advanceTime(awayMs);

    phone.fakes.system.setForeground(true);
    await network.advanceTime(5000);

    expect(isLocked(phone)).toBe(expected);
  });

  test('stays locked when authentication fails', async () => {
    const {phone} = await createPhoneWithLock();
    await phone.restart();
    phone.fakes.biometrics.isAccepted = false;

    await phone.dispatch(unlockApp());

    expect(isLocked(phone)).toBe(true);
  });

  test('cannot be switched on without a screen lock', async () => {
    const {phone} = await createSinglePhone();
    phone.fakes.biometrics.hasScreenLock = false;

    await expect(phone.dispatch(setAppLock(true))).rejects.toMatchObject({
      code: 'NO_SCREEN_LOCK',
    });
  });
});

test('hides the app in recents when asked', async () => {
  const {phone} = await createSinglePhone();

  await phone.dispatch(updateSettings({hideRecents: true}));

  expect(phone.fakes.system.isRecentsHidden).toBe(true);
});

describe('erase everything', () => {
  const createErasedPhone = async () => {
    const {network, phone} = await createSinglePhone({passphrase: 'owl'});
    const previousId = phone.id;
    await phone.fakes.files.appendBytes('/documents/photo', Uint8Array.of(1));
    await phone.dispatch(eraseAllData());
    await network.advanceTime(1000);
    return {phone, previousId};
  };

  test('returns to onboarding with a new identity', async () => {
    const {phone, previousId} = await createErasedPhone();

    expect(phone.getState().settings.isOnboarded).toBe(false);
    expect(phone.id).not.toBe(previousId);
  });

  test('works on a full disk', async () => {
    const {network, phone} = await createSinglePhone();
    const {keyValueStore} = phone.fakes;
    keyValueStore.isFull = true;

    await phone.dispatch(eraseAllData());
    keyValueStore.isFull = false;
    await network.advanceTime(1000);

    expect(phone.getState().settings.isOnboarded).toBe(false);
  });

  test('leaves no name, passphrase or file', async () => {
    const {keyValueStore, keychain, files} = (await createErasedPhone()).phone
      .fakes;

    expect(
      [...keyValueStore.entries.values(), ...keychain.secrets.values()].join(),
    ).not.toMatch(/"(Rin|owl)"/);
    expect(files.contents.size).toBe(0);
  });
});

describe('keychain error', () => {
  const createBrokenPhone = async () => {
    const {phone} = await createSinglePhone();
    const previousId = phone.id;
    phone.fakes.keychain.isBroken = true;
    await phone.restart();
    return {phone, previousId};
  };

  test('stops the launch with its own code', async () => {
    const {phone} = await createBrokenPhone();

    expect(phone.getState().app).toMatchObject({
      launchStatus: 'error',
      launchErrorCode: 'KEYCHAIN_UNREADABLE',
    });
  });

  test('keeps the identity for the next launch', async () => {
    const {phone, previousId} = await createBrokenPhone();
    phone.fakes.keychain.isBroken = false;

    await phone.restart();

    expect(phone.id).toBe(previousId);
  });
});

describe('crash log', () => {
  const createCrashedPhone = async () => {
    const {network, phone} = await createSinglePhone();
    phone.fakes.system.emit(
      'uncaughtError',
      new TypeError('meet me\n at the hut'),
    );
    await network.advanceTime(0);
    return phone;
  };

  test('keeps an uncaught error across a restart', async () => {
    const phone = await createCrashedPhone();

    await phone.restart();

    expect(await phone.dispatch(readCrashLog())).toMatchObject([
      {scope: 'uncaught', name: 'TypeError'},
    ]);
  });

  test('shares stack frames without the message of an error', async () => {
    const phone = await createCrashedPhone();

    await phone.dispatch(shareCrashLog());

    const [{path}] = phone.fakes.sharing.sharedFiles;
    const text = decodeUtf8(phone.fakes.files.contents.get(path));
    expect(text).toContain('createCrashedPhone');
    expect(text).not.toMatch(/meet me|the hut/);
  });
});
