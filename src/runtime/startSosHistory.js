import {createRateLimiter} from '../mesh/createRateLimiter';
import {selectGroupConversationId} from '../redux/conversationsSlice';
import {getMessagePosition} from '../sos/sosPayloads';

export const MAX_HISTORY_LINES_PER_HOUR = 30;
const LINE_RATE = {
  burstCount: MAX_HISTORY_LINES_PER_HOUR,
  countPerSecond: MAX_HISTORY_LINES_PER_HOUR / 3600,
};

/** Leaves a line in the group chat for each SOS. The line itself is not sent. */
export const startSosHistory = (
  {services: {clock}, store, messaging, identity, logger},
  {sender, receiver},
) => {
  const takeLineToken = createRateLimiter(clock, LINE_RATE);

  const addLine = async (senderId, {sosId, fix}) => {
    if (takeLineToken('all')) {
      await messaging.addLocalMessage({
        conversationId: selectGroupConversationId(store.getState()),
        senderId,
        wireId: sosId,
        kind: 'sos',
        ...(fix && getMessagePosition(fix, clock.getWallClockMs())),
      });
    }
  };

  const logFailure = logger.logErrorIn('sos');
  sender.on('started', own => addLine(identity.id, own).catch(logFailure));
  receiver.on('alarmed', alert =>
    addLine(alert.senderId, alert).catch(logFailure),
  );
};
