import {createFakeClock} from '../../../test/fakes/createFakeClock';
import {createFakeFiles} from '../../../test/fakes/createFakeFiles';
import {createFakeKeychain} from '../../../test/fakes/createFakeKeychain';
import {createFakeKeyValueStore} from '../../../test/fakes/createFakeKeyValueStore';
import {browserRandom} from './browserRandom';
import {createBrowserMedia} from './createBrowserMedia';
import {createBrowserMicrophone} from './createBrowserMicrophone';
import {createBrowserPlayer} from './createBrowserPlayer';
import {createBrowserSounds} from './createBrowserSounds';
import {nobleCrypto} from './nobleCrypto';
import {createOpusEncoder} from './opusCodec';

// A file is saved whole, and a transfer changes it many times a second.
const FILE_SAVE_DELAY_MS = 500;

/**
 * Returns the services of phone `name` that the browser provides. The rest are
 * the fakes that the tests use.
 */
export const createBrowserServices = async (
  {database, scheduler, hardware},
  name,
  isGranted,
) => {
  const files = createFakeFiles({
    crypto: nobleCrypto,
    contents: await database.openMap(`${name}/files`, FILE_SAVE_DELAY_MS),
  });
  const startWallClockMs = Date.now() - scheduler.getNowMs();
  return {
    files,
    clock: createFakeClock({scheduler, startWallClockMs}),
    random: browserRandom,
    keyValueStore: createFakeKeyValueStore(
      await database.openMap(`${name}/records`),
    ),
    keychain: createFakeKeychain(await database.openMap(`${name}/keychain`)),
    microphone: createBrowserMicrophone({
      hardware,
      scheduler,
      isAllowed: () => isGranted('microphone'),
    }),
    opus: createOpusEncoder(),
    player: createBrowserPlayer(hardware),
    sounds: createBrowserSounds(),
    ...createBrowserMedia(files, () => isGranted('camera')),
  };
};
