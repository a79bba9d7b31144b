import {PacketType} from '../mesh/packetTypes';
import {decodeJson} from '../utils/json';
import {
  applySosPacket,
  findAlertToEvict,
  isAlertStale,
  MAX_ALERT_COUNT,
  raiseDueAlarm,
} from './alertRules';
import {createGuardedEvents} from './createGuardedEvents';
import {createSosReplier} from './createSosReplier';
import {SOS_PAYLOAD_SCHEMA, SOS_SUBTYPE} from './sosPayloads';
import {getNextVersion} from './versions';

/**
 * Keeps one alert per sender. Events: `changed(alerts)`, and for a packet
 * `alarmed(alert)`, `located(alert)` and `ended(alert)`.
 * @param flushStorage Resolves when the changes so far were written, or failed.
 */
export const createSosReceiver = (
  context,
  {storedAlerts, getSenderDetails, flushStorage},
) => {
  const {services, logger, mesh, peers} = context;
  const events = createGuardedEvents(logger);
  const alerts = new Map(storedAlerts.map(alert => [alert.senderId, alert]));
  const replier = createSosReplier(context, getSenderDetails);

  const reportChange = () => events.emit('changed', [...alerts.values()]);

  const setAlert = alert => {
    if (!alerts.has(alert.senderId) && alerts.size >= MAX_ALERT_COUNT) {
      alerts.delete(findAlertToEvict([...alerts.values()]).senderId);
    }
    alerts.set(alert.senderId, alert);
    reportChange();
  };

  const updateAlerts = (senderIds, changes) => {
    for (const senderId of senderIds.filter(id => alerts.has(id))) {
      alerts.set(senderId, {...alerts.get(senderId), ...changes});
    }
    reportChange();
  };

  const recordSender = async ({senderId, name, color}, publicKey) => {
    try {
      await peers.recordPeer({id: senderId, name, color, publicKey});
    } catch (error) {
      logger.logError('sos', error);
    }
  };

  const confirmReceipt = async (alert, publicKey, isNew) => {
    await Promise.all([recordSender(alert, publicKey), flushStorage()]);
    const current = alerts.get(alert.senderId);
    if (current?.fix) {
      events.emit('located', current);
    }
    if (current?.isActive) {
      replier.sendReceipt(current, isNew);
    }
  };

  const handleSos = async ({packet, payload, publicKey, ageMs}) => {
    const sos = decodeJson(SOS_PAYLOAD_SCHEMA, payload);
    if (!sos || !packet.storage) {
      return;
    }
    const nowMs = services.clock.getWallClockMs();
    const previous = alerts.get(packet.srcId);
    const {version} = packet.storage;
    if (version < previous?.version) {
      // A sender that lost its stored version learns it from the receipt.
      replier.sendReceipt(previous, false);
    }
    const updated = applySosPacket(previous, {
      senderId: packet.srcId,
      version,
      sos,
      sentAtMs: nowMs - ageMs,
    });
    if (!updated) {
      return;
    }
    const alert = raiseDueAlarm(updated, nowMs);
    const isNew = alert !== updated;
    setAlert(alert);
    if (isNew) {
      events.emit('alarmed', alert);
    } else if (previous?.isActive && previous.hasAlarmed && !alert.isActive) {
      events.emit('ended', alert);
    }
    await confirmReceipt(alert, publicKey, isNew);
  };

  const markAllSeen = () => updateAlerts([...alerts.keys()], {isUnseen: false});

  const answerSos = (senderId, isOnWay) => {
    const alert = alerts.get(senderId);
    if (alert?.isActive) {
      const nowMs = services.clock.getWallClockMs();
      const answerVersion = getNextVersion(alert.answerVersion, nowMs);
      updateAlerts([senderId], {isOnWay, answerVersion});
      replier.sendAnswer(alerts.get(senderId));
    }
  };

  const dismissAlerts = senderIds =>
    updateAlerts(senderIds, {
      isDismissed: true,
      isUnseen: false,
      hasAlarmed: true,
    });

  // A sender that has ended its SOS answers a receipt with the end.
  const querySendersOfStaleAlerts = () => {
    const nowMs = services.clock.getWallClockMs();
    [...alerts.values()]
      .filter(
        alert => isAlertStale(alert, nowMs) && mesh.getRoute(alert.senderId),
      )
      .forEach(alert => replier.sendReceipt(alert, false));
  };

  mesh.onPacket(PacketType.SOS, SOS_SUBTYPE, handleSos);
  mesh.on('peersChanged', querySendersOfStaleAlerts);
  // An answer may have been made while this phone was offline.
  mesh.on('started', () =>
    [...alerts.values()]
      .filter(alert => alert.answerVersion > 0 && !alert.isDismissed)
      .forEach(replier.sendAnswer),
  );
  peers.on('blocked', peerId => {
    alerts.delete(peerId);
    reportChange();
  });

  return {markAllSeen, answerSos, dismissAlerts, on: events.on};
};
