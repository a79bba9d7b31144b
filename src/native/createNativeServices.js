import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import quickCrypto from 'react-native-quick-crypto';
import {createBilling} from './createBilling';
import {createBiometrics} from './createBiometrics';
import {createClock} from './createClock';
import {createCompass} from './createCompass';
import {createFiles} from './createFiles';
import {createHeadsetLink} from './createHeadsetLink';
import {createImageResizer} from './createImageResizer';
import {createKeychain} from './createKeychain';
import {createLocation} from './createLocation';
import {createMicrophone} from './createMicrophone';
import {createNearby} from './createNearby';
import {createNotifier} from './createNotifier';
import {createOpus} from './createOpus';
import {createPermissions} from './createPermissions';
import {createPickers} from './createPickers';
import {createPlayer} from './createPlayer';
import {createRandom} from './createRandom';
import {createSharing} from './createSharing';
import {createSounds} from './createSounds';
import {createSystem} from './createSystem';
import {createTalkButtons} from './createTalkButtons';
import {createVibrator} from './createVibrator';
import QrCamera from './QrCamera';

const DATABASE_NAME = 'earshot';

/** Returns the phone's implementation of every service in docs/services.md. */
export const createNativeServices = () => {
  const system = createSystem();
  const {clock, finishEvent} = createClock();
  const random = createRandom();
  const files = createFiles();
  const permissions = createPermissions();
  const headsetLink = createHeadsetLink({clock});
  return {
    system,
    clock,
    random,
    files,
    permissions,
    crypto: quickCrypto,
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    keychain: createKeychain(),
    nearby: createNearby({clock, finishEvent}),
    microphone: createMicrophone({headsetLink}),
    player: createPlayer({clock, headsetLink}),
    opus: createOpus(),
    sounds: createSounds(),
    vibrator: createVibrator({clock}),
    talkButtons: createTalkButtons({headsetLink}),
    notifier: createNotifier({clock, permissions, system}),
    location: createLocation({clock, system}),
    compass: createCompass(),
    pickers: createPickers({files, permissions, random}),
    imageResizer: createImageResizer({files}),
    sharing: createSharing({clock, files, random}),
    biometrics: createBiometrics(),
    billing: createBilling({system}),
    views: {QrCamera},
  };
};
