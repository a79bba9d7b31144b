import {NativeModules} from 'react-native';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';

const {EarshotOpus} = NativeModules;

const createByteView = ({buffer, byteOffset, byteLength}) =>
  new Uint8Array(buffer, byteOffset, byteLength);

/** The `opus` service. */
export const createOpus = () => ({
  encodeFrame: async (pcmFrame, bitsPerSecond) =>
    toByteArray(
      await EarshotOpus.encodeFrame(
        fromByteArray(createByteView(pcmFrame)),
        bitsPerSecond,
      ),
    ),
  resetEncoder: () => EarshotOpus.resetEncoder(),
});
