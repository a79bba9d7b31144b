import {createFakeBilling} from '../../dev/fakes/createFakeBilling';
import {createFakeAudio} from './createFakeAudio';
import {createFakeBiometrics} from './createFakeBiometrics';
import {createFakeClock} from './createFakeClock';
import {createFakeFiles} from './createFakeFiles';
import {createFakeKeychain} from './createFakeKeychain';
import {createFakeKeyValueStore} from './createFakeKeyValueStore';
import {createFakeMedia} from './createFakeMedia';
import {createFakeNotifier} from './createFakeNotifier';
import {createFakePermissions} from './createFakePermissions';
import {createFakeSensors} from './createFakeSensors';
import {createFakeSystem} from './createFakeSystem';
import {createFakeViews} from './createFakeViews';
import {createSeededRandom} from './createSeededRandom';

/**
 * Returns a stand-in for every service of one phone. They outlive the app's
 * process. `overrides` replaces services before others are built on them.
 */
export const createFakeDevice = ({
  scheduler,
  radio,
  crypto,
  seed,
  options: {x = 0, y = 0, clockOffsetMs, premium, permissionStatus},
  onRestartRequest,
  overrides = {},
}) => {
  const {
    clock = createFakeClock({scheduler, clockOffsetMs}),
    files = createFakeFiles({crypto}),
  } = overrides;
  const permissions = createFakePermissions(permissionStatus);
  const system = createFakeSystem({onRestartRequest});
  const dependencies = {scheduler, clock, files, permissions, system};
  return {
    clock,
    crypto,
    files,
    permissions,
    system,
    random: createSeededRandom(seed),
    keyValueStore: createFakeKeyValueStore(),
    keychain: createFakeKeychain(),
    nearby: radio.addDevice({x, y}),
    notifier: createFakeNotifier(),
    biometrics: createFakeBiometrics(),
    billing: createFakeBilling({system, isOwned: premium}),
    views: createFakeViews(),
    ...createFakeAudio(dependencies),
    ...createFakeSensors(dependencies),
    ...createFakeMedia(dependencies),
    ...overrides,
  };
};
