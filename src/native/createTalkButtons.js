import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';

const {EarshotTalkButtons} = NativeModules;

/** Headsets rarely report how long a button is held, so their buttons toggle. */
const getButtonAction = ({isVolumeKey, isDown, repeatCount}) => {
  if (!isDown) {
    return isVolumeKey ? 'release' : null;
  }
  if (repeatCount > 0) {
    return null;
  }
  return isVolumeKey ? 'press' : 'toggle';
};

/** The `talkButtons` service. */
export const createTalkButtons = ({headsetLink}) => {
  const events = createNanoEvents();
  DeviceEventEmitter.addListener('EarshotTalkButtons.key', keyEvent => {
    const action = getButtonAction(keyEvent);
    if (action) {
      events.emit('button', {action});
    }
  });
  headsetLink.on('hungUp', () => events.emit('button', {action: 'hangUp'}));
  return {
    on: events.on.bind(events),
    setEnabled: isEnabled => EarshotTalkButtons.setEnabled(isEnabled),
  };
};
