import {createNanoEvents} from 'nanoevents';

import {PacketType} from '../mesh/packetTypes';
import {decodeJson} from '../utils/json';
import {
  applySosPacket,
  findAlertToEvict,
  MAX_ALERT_COUNT,
  raiseDueAlarm,
} from './alertRules';
import {createSosReplier} from './createSosReplier';
import {SOS_PAYLOAD_SCHEMA, SOS_SUBTYPE} from './sosPayloads';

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
  const events = createNanoEvents();
  const alerts = new Map(storedAlerts.map(alert => [alert.senderId, alert]));
  const replier = createSosReplier(context, getSenderDetails);

  const reportChange = () => events.emit('changed', [...alerts.values()]);

  const deleteAlert = senderId => {
    alerts.delete(senderId);
    replier.forgetSender(senderId);
  };

  const setAlert = alert => {
    if (!alerts.has(alert.senderId) && alerts.size >= MAX_ALERT_COUNT) {
      deleteAlert(findAlertToEvict([...alerts.values()]).senderId);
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
      replier.sendReply(current, {isUrgent: isNew});
    }
  };

  const handleSos = async ({packet, payload, publicKey, ageMs = 0}) => {
    const sos = decodeJson(SOS_PAYLOAD_SCHEMA, payload);
    if (!sos || !packet.storage) {
      return;
    }
    const nowMs = services.clock.getWallClockMs();
    const previous = alerts.get(packet.srcId);
    const updated = applySosPacket(previous, {
      senderId: packet.srcId,
      version: packet.storage.version,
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

  const offerHelp = senderId => {
    if (alerts.get(senderId)?.isActive) {
      updateAlerts([senderId], {isOnWay: true});
      replier.sendReply(alerts.get(senderId), {isUrgent: true});
    }
  };

  const dismissAlerts = senderIds =>
    updateAlerts(senderIds, {
      isDismissed: true,
      isUnseen: false,
      hasAlarmed: true,
    });

  mesh.onPacket(PacketType.SOS, SOS_SUBTYPE, handleSos);
  // An offer may have been made while this phone was offline.
  mesh.on('started', () =>
    [...alerts.values()]
      .filter(({isOnWay, isDismissed}) => isOnWay && !isDismissed)
      .forEach(alert => replier.sendReply(alert, {isUrgent: true})),
  );
  peers.on('blocked', peerId => {
    deleteAlert(peerId);
    reportChange();
  });

  return {markAllSeen, offerHelp, dismissAlerts, on: events.on.bind(events)};
};
