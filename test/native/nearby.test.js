import {FrameType} from '../../src/mesh/packetTypes';
import {encodeBase64} from '../../src/utils/bytes';
import {startServices} from './support/installAndroid';

test('sends only the bytes of a view, in base64', async () => {
  const {nearby, native} = await startServices();

  await nearby.sendPayload('AB12', Uint8Array.of(9, 1, 2, 3).subarray(1));

  expect(native.EarshotNearby.sendPayload).toHaveBeenCalledWith('AB12', 'AQID');
});

test('requests a connection with the low-power flag', async () => {
  const {nearby, native} = await startServices();

  await nearby.requestConnection('AB12', Uint8Array.of(1), {isLowPower: true});

  expect(native.EarshotNearby.requestConnection.mock.calls).toEqual([
    ['AB12', 'AQ==', true],
  ]);
});

test('decodes the byte fields of an event', async () => {
  const {nearby, emitEvent} = await startServices();
  const listener = jest.fn();
  nearby.on('connectionInitiated', listener);

  emitEvent('EarshotNearby.connectionInitiated', {
    endpointId: 'AB12',
    endpointInfo: 'AQ==',
    authenticationToken: 'Ag==',
    eventNumber: 1,
    isIncoming: true,
  });

  expect(listener).toHaveBeenCalledWith({
    endpointId: 'AB12',
    endpointInfo: Uint8Array.of(1),
    authenticationToken: Uint8Array.of(2),
    isIncoming: true,
  });
});

test('reports a radio change once, however often Android broadcasts', async () => {
  const {nearby, emitEvent} = await startServices();
  const listener = jest.fn();
  const state = {isBluetoothOn: false, isWifiOn: true};
  nearby.on('radioStateChanged', listener);

  emitEvent('EarshotRadio.stateChanged', state);
  emitEvent('EarshotRadio.stateChanged', {...state});

  expect(listener.mock.calls).toEqual([[state]]);
});

describe('wake lock', () => {
  const receivePayload = async bytes => {
    const phone = await startServices();
    phone.emitEvent('EarshotNearby.payloadReceived', {
      endpointId: 'AB12',
      bytes: encodeBase64(bytes),
      eventNumber: 7,
    });
    return phone;
  };

  test('ends as soon as a heartbeat is handled', async () => {
    const {native} = await receivePayload(Uint8Array.of(FrameType.HEARTBEAT));

    expect(native.EarshotClock.finishEvent).toHaveBeenCalledWith(7);
    expect(native.EarshotClock.setWakeLockHeld).not.toHaveBeenCalled();
  });

  test('is taken and released again after any other frame', async () => {
    const {native, advanceTime} = await receivePayload(
      Uint8Array.of(FrameType.STORE_SYNC),
    );

    await advanceTime(200);

    expect(native.EarshotClock.setWakeLockHeld.mock.calls).toEqual([
      [true],
      [false],
    ]);
  });
});

test('runs a timer that deep sleep delayed at the next event', async () => {
  const {clock, native, emitEvent, advanceTime} = await startServices();
  const callback = jest.fn();
  native.EarshotClock.scheduleWakeUp.mockImplementation(() => {});
  clock.startTimer(10, callback);
  await advanceTime(20);

  emitEvent('EarshotNearby.endpointLost', {endpointId: 'AB12', eventNumber: 1});

  expect(callback).toHaveBeenCalledTimes(1);
});
