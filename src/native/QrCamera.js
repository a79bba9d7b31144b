import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['qr-code'];

const useIsAppActive = () => {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'active';
};

// The library's CodeScanner throws while the camera list is still loading.
const QrCamera = ({onCode, onError, style}) => {
  const isActive = useIsAppActive();
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      const text = barcodes[0]?.rawValue;
      if (text) {
        onCode(text);
      }
    },
    onError,
  });
  return (
    <Camera
      device="back"
      isActive={isActive}
      onError={onError}
      outputs={[scannerOutput]}
      style={style}
    />
  );
};

export default QrCamera;
