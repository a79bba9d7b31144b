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
