import {loadIdentity} from '../crypto/identity';
import {createI18n} from '../locales/createI18n';
import {createMesh} from '../mesh/createMesh';
import {openStreams} from '../mesh/streams/openStreams';
import {launchFailed, launchSucceeded} from '../redux/appSlice';
import {createStore} from '../redux/createStore';
import {loadProfile} from '../redux/profileThunks';
import {loadSettings} from '../redux/settingsThunks';
import {createLogger} from '../storage/createLogger';
import {eraseIfRequested} from '../storage/eraseStorage';
import {openDatabase} from '../storage/openDatabase';
import {AppError} from '../utils/AppError';
import {createTaskQueue} from '../utils/createTaskQueue';
import {startAppLock} from './startAppLock';
import {startChannels} from './startChannels';
import {startChecks} from './startChecks';
import {startConnection} from './startConnection';
import {startLanguage} from './startLanguage';
import {startMessaging} from './startMessaging';
import {startPacketStore} from './startPacketStore';
import {startPeers} from './startPeers';
import {startPremium} from './startPremium';
import {startShortcuts} from './startShortcuts';
import {startSos} from './startSos';
import {startTransfers} from './startTransfers';
import {startVoice} from './startVoice';

const loadSession = async context => {
  const {services, store} = context;
  try {
    await eraseIfRequested(services);
    context.database = await openDatabase(context);
    await store.dispatch(loadSettings());
  } finally {
    // Without settings, the launch error is shown in the system's language.
    await startLanguage(context);
  }
  context.identity = await loadIdentity(services);
  await store.dispatch(loadProfile());
  context.channels = await startChannels(context);
};

const startParts = async context => {
  startAppLock(context);
  await startChecks(context);
  context.mesh = createMesh(context);
  context.connection = startConnection(context);
  context.packetStore = await startPacketStore(context);
  context.streams = await openStreams(context);
  context.peers = await startPeers(context);
  context.messaging = await startMessaging(context);
  context.transfers = await startTransfers(context);
  context.voice = await startVoice(context);
  context.sos = await startSos(context);
  startPremium(context);
};

const launchRuntime = async context => {
  try {
    await loadSession(context);
    await startParts(context);
    context.store.dispatch(launchSucceeded());
    context.connection.resumeConnection();
    startShortcuts(context);
  } catch (error) {
    context.logger.logError('launch', error);
    context.store.dispatch(
      launchFailed(error instanceof AppError ? error.code : 'UNKNOWN'),
    );
  }
};

/**
 * Starts one phone's store, with the mesh running behind it. `started`
 * resolves once `state.app.launchStatus` is `ready` or `error`.
 * @param services See docs/services.md.
 */
export const createRuntime = services => {
  const context = {
    services,
    logger: createLogger(services),
    i18n: createI18n(),
    runSettingsTask: createTaskQueue(),
  };
  context.store = createStore(context);
  return {store: context.store, context, started: launchRuntime(context)};
};
