import {installAndroid} from './support/installAndroid';

const renderCamera = async () => {
  const {hybridObjects} = installAndroid();
  const createBarcodeScannerOutput = jest.fn(() => ({}));
  hybridObjects.BarcodeScannerFactory = () => ({createBarcodeScannerOutput});
  const {renderAsync} = require('@testing-library/react-native/pure');
  const {createElement} = require('react');
  const QrCamera = require('../../src/native/QrCamera').default;
  const props = {onCode: jest.fn(), onError: jest.fn()};
  await renderAsync(createElement(QrCamera, props));
  return {...props, scanner: createBarcodeScannerOutput.mock.lastCall[0]};
};

test('reports the text of a QR code, and nothing for an empty frame', async () => {
  const {scanner, onCode} = await renderCamera();

  scanner.onBarcodeScanned([]);
  scanner.onBarcodeScanned([{rawValue: 'invite'}]);

  expect(onCode.mock.calls).toEqual([['invite']]);
});

test('reports a camera that does not open instead of throwing', async () => {
  const {onError} = await renderCamera();

  expect(onError).toHaveBeenCalledWith(new Error('No camera'));
});
