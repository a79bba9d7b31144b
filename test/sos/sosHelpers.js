import {PacketType, Priority} from '../../src/mesh/packetTypes';
import {changeChannel} from '../../src/redux/connectionThunks';
import {selectAlertBySender} from '../../src/redux/sosSlice';
import {startSosCountdown} from '../../src/redux/sosThunks';
import {createSosPacket} from '../../src/sos/createSosPacket';
import {createUuid} from '../../src/utils/createUuid';

export const COUNTDOWN_MS = 3000;
export const FIRST_POSITION = {lat: 46.57712, lon: 8.00531, accuracyM: 9};
/** 860 m south-east of `FIRST_POSITION`. */
export const SECOND_POSITION = {lat: 46.57165, lon: 8.01326, accuracyM: 6};

export const getOwnSos = phone => phone.getState().sos.own;

export const getAlert = (phone, sender) =>
  selectAlertBySender(phone.getState(), sender.id);

export const getAlarmCount = phone => phone.fakes.sounds.alarmStartCount;

export const getNotificationTitles = phone =>
  [...phone.fakes.notifier.visible.values()].map(({title}) => title);

/** Presses SOS and lets the countdown run out. */
export const pressSos = async (network, phone) => {
  await phone.dispatch(startSosCountdown());
  await network.advanceTime(COUNTDOWN_MS);
};

/** Presses SOS, and leaves time for it to arrive and be acknowledged. */
export const deliverSos = async (network, phone) => {
  await pressSos(network, phone);
  await network.advanceTime(1000);
};

export const waitForAlert = (network, phone, sender) =>
  network.waitUntil(() => getAlert(phone, sender), 120000);

/** Returns a signed SOS packet with any content, as a faulty phone could make. */
export const createRawSos = (phone, version, overrides) =>
  createSosPacket(phone.runtime.context.mesh, version, {
    sosId: createUuid(phone.fakes.random),
    isActive: true,
    name: phone.name,
    color: 0,
    ageMs: 0,
    fix: null,
    batteryLevel: null,
    ...overrides,
  });

export const floodPacket = async (network, phone, packet) => {
  phone.runtime.context.mesh.sendPacket(packet, {priority: Priority.SOS});
  await network.advanceTime(300);
};

/** Returns a live list of the SOS packets that reach `phone` over the air. */
export const recordSosPackets = phone => {
  const packets = [];
  phone.runtime.context.mesh.on('storablePacket', packet => {
    if (packet.type === PacketType.SOS) {
      packets.push(packet);
    }
  });
  return packets;
};

export const RINGING = {isSounding: true, isVibrating: true};
export const SILENT = {isSounding: false, isVibrating: false};

export const getAlarmState = ({fakes}) => ({
  isSounding: fakes.sounds.isAlarmOn,
  isVibrating: fakes.vibrator.isAlarmOn,
});

export const switchChannel = (phone, number) =>
  phone.dispatch(changeChannel({number, passphrase: null}));
