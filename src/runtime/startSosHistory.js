import {selectGroupConversationId} from '../redux/conversationsSlice';
import {getAgeMs} from '../sos/sosPayloads';
import {HOUR_MS} from '../utils/time';

export const MAX_HISTORY_LINES_PER_HOUR = 30;

/** Leaves a line in the group chat for each SOS. The line itself is not sent. */
export const startSosHistory = (
  {services: {clock}, store, messaging, identity, logger},
  {sender, receiver},
) => {
  let recentTimesMs = [];

  const getPositionFields = ({measuredAtMs, ...position}) => ({
    ...position,
    fixAgeMs: getAgeMs(measuredAtMs, clock.getWallClockMs()),
  });

  const addLine = async (senderId, fix) => {
    const nowMs = clock.getMonotonicMs();
    recentTimesMs = recentTimesMs.filter(timeMs => nowMs - timeMs < HOUR_MS);
    if (recentTimesMs.length < MAX_HISTORY_LINES_PER_HOUR) {
      recentTimesMs.push(nowMs);
      await messaging.addLocalMessage({
        conversationId: selectGroupConversationId(store.getState()),
        senderId,
        kind: 'sos',
        ...(fix && getPositionFields(fix)),
      });
    }
  };

  const logFailure = logger.logErrorIn('sos');
  sender.on('started', ({fix}) => addLine(identity.id, fix).catch(logFailure));
  receiver.on('alarmed', ({senderId, fix}) =>
    addLine(senderId, fix).catch(logFailure),
  );
};
