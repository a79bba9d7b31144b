import {createNanoEvents} from 'nanoevents';

import {createComposer} from './createComposer';
import {createHistory} from './createHistory';
import {createHistoryCleaner} from './createHistoryCleaner';
import {createHistoryReader} from './createHistoryReader';
import {createInbox} from './createInbox';
import {createOutbox} from './createOutbox';
import {createReadState} from './createReadState';
import {createReceiptSender} from './createReceiptSender';
import {createTyping} from './createTyping';
import {listenForReceipts} from './listenForReceipts';
import {shareGroupCounter} from './shareGroupCounter';

const recordSharedLocation = (peers, message) => {
  const {kind, senderId, lat, lon, accuracyM, createdAt, fixAgeMs} = message;
  if (kind === 'location') {
    const measuredAtMs = createdAt - (fixAgeMs ?? 0);
    peers.recordLocation(senderId, {lat, lon, accuracyM, measuredAtMs});
  }
};

const clearSharedLocation = (peers, {senderId, lat, lon}) => {
  if (lat !== null) {
    peers.clearLocations(
      (location, peerId) =>
        peerId === senderId && location.lat === lat && location.lon === lon,
    );
  }
};

// A message that is marked failed from outside also leaves the outbox.
const getExternalChanges = changes =>
  changes.status === 'failed' ? {...changes, isWaiting: false} : changes;

/**
 * Stores, sends and receives messages; see docs/messaging.md. Subscribe first,
 * then call `startMessaging`. Events: `summariesLoaded`, `conversationChanged`,
 * `waitingChanged`, `typingChanged`, `messageReceived`, `messageFailed`,
 * `receiveFailed`, `messageDeleted`, `conversationRead` and `autoDelete`.
 * @param session `{getProfile, getChannel, listChannels, isBeingRead}`
 */
export const createMessaging = async (context, session) => {
  const {services, logger, database, identity, mesh, packetStore, peers} =
    context;
  const {clock, random, files} = services;
  const events = createNanoEvents();
  const history = createHistory({database, logger});
  const dependencies = {
    clock,
    database,
    events,
    files,
    history,
    logger,
    mesh,
    ownId: identity.id,
    packetStore,
    peers,
    random,
    session,
  };
  const receipts = await createReceiptSender(dependencies);
  const outbox = createOutbox(dependencies);
  const {deleteExpiredMessages, deleteExport, ...cleaner} =
    createHistoryCleaner({
      ...dependencies,
      onMessageDeleted: message => events.emit('messageDeleted', message),
    });

  const startMessaging = async () => {
    const {summaries, waitingMessages} = await history.loadConversations();
    events.emit('summariesLoaded', summaries);
    history.on('changed', change => events.emit('conversationChanged', change));
    events.on('messageReceived', message =>
      recordSharedLocation(peers, message),
    );
    events.on('messageDeleted', message => clearSharedLocation(peers, message));
    listenForReceipts(dependencies);
    shareGroupCounter(dependencies);
    outbox.startOutbox(waitingMessages);
    deleteExport().catch(logger.logErrorIn('export'));
  };

  /** Deletes what this phone stored before `cutoffMs`, in wall-clock time. */
  const runAutoDelete = async cutoffMs => {
    events.emit('autoDelete', cutoffMs);
    peers.clearLocations(({measuredAtMs}) => measuredAtMs < cutoffMs);
    await deleteExpiredMessages(cutoffMs);
    await deleteExport();
  };

  return {
    ...cleaner,
    ...createComposer({...dependencies, outbox}),
    ...createHistoryReader(dependencies),
    ...createInbox({...dependencies, receipts}),
    ...createReadState({...dependencies, receipts}),
    ...createTyping(dependencies),
    on: events.on.bind(events),
    getMessage: (conversationId, id) =>
      history.editConversation(conversationId, editor =>
        editor.readMessage(id),
      ),
    updateMessage: (conversationId, id, changes) =>
      history.updateMessage(conversationId, id, () =>
        getExternalChanges(changes),
      ),
    runAutoDelete,
    startMessaging,
  };
};
