// The values of Android's AudioDeviceInfo.TYPE_* constants.
const BLUETOOTH_SCO = 7;
const BLUETOOTH_A2DP = 8;
const BLE_HEADSET = 26;
const WIRED_TYPES = Object.values({headset: 3, headphones: 4, usbHeadset: 22});

const hasAnyType = (outputTypes, types) =>
  types.some(type => outputTypes.includes(type));

/** Returns `wired`, `bluetooth` or `speaker`. */
export const getRoute = outputTypes => {
  if (hasAnyType(outputTypes, WIRED_TYPES)) {
    return 'wired';
  }
  return hasAnyType(outputTypes, [BLUETOOTH_SCO, BLUETOOTH_A2DP, BLE_HEADSET])
    ? 'bluetooth'
    : 'speaker';
};

/** Returns the directions of audio that need a Bluetooth headset's voice link. */
export const getHeadsetLinkUses = outputTypes => {
  const isForInput =
    getRoute(outputTypes) === 'bluetooth' &&
    hasAnyType(outputTypes, [BLUETOOTH_SCO, BLE_HEADSET]);
  const playsMedia = hasAnyType(outputTypes, [BLUETOOTH_A2DP, BLE_HEADSET]);
  return {isForInput, isForOutput: isForInput && !playsMedia};
};
